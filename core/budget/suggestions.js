import { toMajorUnits, toMinorUnits } from '../money/index.js';

const USUAL_SPEND_FRACTIONS = [0.25, 0.5, 0.75];

/** Lists one-tap budgets below `usualWeeklySpend`, as whole major units of at most two significant digits. */
export function listBudgetSuggestions(usualWeeklySpend, currency) {
  const amounts = USUAL_SPEND_FRACTIONS.map((fraction) => {
    const majorUnits = Math.round(toMajorUnits(usualWeeklySpend, currency) * fraction);
    return toMinorUnits(Number(majorUnits.toPrecision(2)), currency);
  });
  return [...new Set(amounts)].filter((amount) => amount > 0);
}
