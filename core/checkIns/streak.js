/** Streaks are never stored: they are replayed from the check-ins, so a late answer cannot skew them. */
import { addDaysToDate } from '../dates/index.js';
import { sumCreditedAmounts } from './checkInList.js';

/** @typedef {{started_on: string|null, clean_days: number, money_kept: number}} Streak */

const EMPTY_STREAK = { started_on: null, clean_days: 0, money_kept: 0 };

// Westward travel can leave a check-in dated tomorrow. A later date can only come from a wrong clock.
function listCountedCheckIns(checkIns, today) {
  const tomorrow = addDaysToDate(today, 1);
  return checkIns.filter(({ date }) => date <= tomorrow);
}

function applyCheckIn(streak, checkIn) {
  if (checkIn.ordered) return EMPTY_STREAK;
  return {
    started_on: streak.started_on ?? checkIn.date,
    clean_days: streak.clean_days + 1,
    money_kept: streak.money_kept + checkIn.credited_amount,
  };
}

/** @returns {Streak} The "No" answers since the latest "Yes". A missed day neither adds nor resets. */
export function calculateStreak(checkIns, today) {
  return listCountedCheckIns(checkIns, today).reduce(applyCheckIn, EMPTY_STREAK);
}

/** @returns {Streak} The streak with the most clean days; the earliest one in a tie. */
export function calculateBestStreak(checkIns, today) {
  let streak = EMPTY_STREAK;
  let bestStreak = EMPTY_STREAK;
  for (const checkIn of listCountedCheckIns(checkIns, today)) {
    streak = applyCheckIn(streak, checkIn);
    if (streak.clean_days > bestStreak.clean_days) bestStreak = streak;
  }
  return bestStreak;
}

/** Returns the money kept over all streaks. */
export function calculateLifetimeMoneyKept(checkIns, today) {
  return sumCreditedAmounts(listCountedCheckIns(checkIns, today));
}
