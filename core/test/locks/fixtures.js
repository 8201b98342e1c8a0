import { TZDate } from '@date-fns/tz';

export function createNewYorkDate(time) {
  return new TZDate(time, 'America/New_York');
}

/** 2027-01-09T00:30:00Z as an instant. */
export const NOW = createNewYorkDate('2027-01-08T19:30:00-05:00');
