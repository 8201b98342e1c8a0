import { addDaysToDate } from '../../dates/index.js';

export function createCleanCheckIn(date, creditedAmount = 2000) {
  return { date, ordered: false, credited_amount: creditedAmount };
}

export function createOrderCheckIn(date) {
  return { date, ordered: true, credited_amount: 0 };
}

/** Creates `dayCount` consecutive "No" check-ins of 2000 each, the last one on `lastDate`. */
export function createCleanCheckIns(dayCount, lastDate) {
  return Array.from({ length: dayCount }, (_, index) =>
    createCleanCheckIn(addDaysToDate(lastDate, index + 1 - dayCount)),
  );
}
