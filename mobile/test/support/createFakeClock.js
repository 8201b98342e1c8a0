import { TZDate } from '@date-fns/tz';
import { add } from 'date-fns/add';
import { createEmitter } from '@/dev/fakes/createEmitter';

/** A stopped clock whose dates answer `getHours` and the like in `timeZone`, as a phone's would. */
export function createFakeClock({ now, timeZone }) {
  const ticks = createEmitter();
  let currentDate = new TZDate(now, timeZone);

  function setCurrentDate(date) {
    currentDate = date;
    ticks.emit();
  }

  return {
    getNow: () => currentDate,
    subscribeToTicks: ticks.subscribe,
    setNow: (instant) => setCurrentDate(new TZDate(instant, currentDate.timeZone)),
    setTimeZone: (zone) => setCurrentDate(currentDate.withTimeZone(zone)),
    advanceClock: (duration) => setCurrentDate(add(currentDate, duration)),
  };
}
