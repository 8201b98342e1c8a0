import { sumCreditedAmounts } from '../checkIns/index.js';
import { isGoalCompleted } from './goalList.js';

/**
 * Converts Savings to another currency with `convert(amount)`. Rounding every balance separately would
 * break the money invariant, so each goal receives its former share of the converted credits instead.
 * Rounding neither completes nor reopens a goal: the target absorbs the difference.
 */
export function convertSavings(savings, convert) {
  const checkIns = savings.checkIns.map((checkIn) => ({
    ...checkIn,
    credited_amount: convert(checkIn.credited_amount),
  }));
  const sourceTotal = sumCreditedAmounts(savings.checkIns);
  const convertedTotal = sumCreditedAmounts(checkIns);
  const scaleAmount = (amount) =>
    sourceTotal === 0 ? 0 : Math.round((amount / sourceTotal) * convertedTotal);

  // Differences of rounded running totals sum to the rounded total exactly.
  let runningTotal = 0;
  const goals = savings.goals.map((goal) => {
    const saved = scaleAmount(runningTotal + goal.saved) - scaleAmount(runningTotal);
    runningTotal += goal.saved;
    const target = isGoalCompleted(goal) ? Math.max(saved, 1) : Math.max(convert(goal.target), saved + 1);
    return { ...goal, saved, target };
  });
  return { checkIns, goals };
}
