/** Transitions of Savings by a check-in. A refused transition returns its `savings` argument. */
import { canCheckIn, listEditableDates, upsertCheckIn } from '../checkIns/index.js';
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
  if (!listEditableDates(toLocalDate(context.now)).includes(date)) return savings;
  return saveCheckIn(savings, { date, ordered: true, credited_amount: 0 }, context);
}
