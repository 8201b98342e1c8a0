/** Transitions of Savings by a check-in. A refused transition returns its `savings` argument. */
import { canCheckIn, findCheckIn, isEditableDate, upsertCheckIn } from '../checkIns/index.js';
import { toLocalDate } from '../dates/index.js';
import { rebalanceSavings } from './allocation.js';

function saveCheckIn({ checkIns, goals }, checkIn, context) {
  return rebalanceSavings({ checkIns: upsertCheckIn(checkIns, checkIn), goals }, context);
}

/** Records a "No" for an unanswered `date` and allocates `creditedAmount`. */
export function recordCleanDay(savings, { date, creditedAmount }, context) {
  if (!canCheckIn(savings.checkIns, date, toLocalDate(context.now))) return savings;
  return saveCheckIn(savings, { date, ordered: false, credited_amount: creditedAmount }, context);
}

/** Records a "Yes" for `date`. It amends an earlier "No", whose credit is withdrawn. */
export function recordOrderDay(savings, { date }, context) {
  if (!isEditableDate(date, toLocalDate(context.now))) return savings;
  return saveCheckIn(savings, { date, ordered: true, credited_amount: 0 }, context);
}

/**
 * Reverts recordOrderDay by restoring the goals and the check-in of `date` from `previousSavings`.
 * A check-in that a notification action recorded for another date in the meantime is kept.
 */
export function revertOrderDay(savings, { date, previousSavings }, context) {
  const checkIns = savings.checkIns.filter((checkIn) => checkIn.date !== date);
  const restoredSavings = { checkIns, goals: previousSavings.goals };
  const previousCheckIn = findCheckIn(previousSavings.checkIns, date);
  if (previousCheckIn === null) return rebalanceSavings(restoredSavings, context);
  return saveCheckIn(restoredSavings, previousCheckIn, context);
}
