import { milliseconds } from 'date-fns/milliseconds';

const START_INSTANT = '2027-01-08T12:00:00.000Z';

/** A clock that moves only through `advance`, which takes a duration such as `{ minutes: 10 }`. */
export function createFakeClock() {
  let timestamp = Date.parse(START_INSTANT);
  return {
    getNow: () => new Date(timestamp),
    advance(duration) {
      timestamp += milliseconds(duration);
    },
  };
}
