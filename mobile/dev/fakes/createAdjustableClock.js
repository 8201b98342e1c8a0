import { createEmitter } from './createEmitter';

/** Wraps a running `clock` so that the dev menu can move it. */
export function createAdjustableClock(clock) {
  const ticks = createEmitter();
  let offsetMs = 0;
  clock.subscribeToTicks(ticks.emit);

  return {
    getNow: () => new Date(clock.getNow().getTime() + offsetMs),
    subscribeToTicks: ticks.subscribe,
    setNow(now) {
      offsetMs = new Date(now) - clock.getNow();
      ticks.emit();
    },
  };
}
