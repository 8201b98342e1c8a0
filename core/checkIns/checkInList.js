import { sumAmounts } from '../money/index.js';

export function findCheckIn(checkIns, date) {
  return checkIns.findLast((checkIn) => checkIn.date === date) ?? null;
}

/** Inserts `checkIn` in date order, replacing any check-in of the same date. */
export function upsertCheckIn(checkIns, checkIn) {
  return [
    ...checkIns.filter(({ date }) => date < checkIn.date),
    checkIn,
    ...checkIns.filter(({ date }) => date > checkIn.date),
  ];
}

export function sumCreditedAmounts(checkIns) {
  return sumAmounts(checkIns.map((checkIn) => checkIn.credited_amount));
}
