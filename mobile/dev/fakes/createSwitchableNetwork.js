import { createEmitter } from './createEmitter';

/** Wraps `network` so that the dev menu can report the device as offline. */
export function createSwitchableNetwork(network) {
  const changes = createEmitter();
  let isSwitchedOn = true;
  network.subscribeToChanges(changes.emit);

  return {
    isOnline: () => isSwitchedOn && network.isOnline(),
    subscribeToChanges: changes.subscribe,
    setOnline(isOnline) {
      isSwitchedOn = isOnline;
      changes.emit();
    },
  };
}
