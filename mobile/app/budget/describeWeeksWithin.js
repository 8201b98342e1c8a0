import { formatCount } from '@doughkeep/core/text';

/** Formats the record of a result of summarizeBudget: "3 of 4 weeks within budget". */
export function describeWeeksWithin({ pastWeeks, withinWeekCount }) {
  if (pastWeeks.length === 0) return 'Your first budget week';
  return `${withinWeekCount} of ${formatCount(pastWeeks.length, 'week')} within budget`;
}
