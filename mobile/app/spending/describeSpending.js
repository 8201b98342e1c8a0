/** Sentences that the Reveal and Your spending share. */
import { formatDate, formatDateNear } from '@doughkeep/core/dates';
import { formatCount } from '@doughkeep/core/text';

function describeDateRange({ firstDate, lastDate }) {
  const lastDateText = formatDate(lastDate, 'shortWithYear');
  if (firstDate === lastDate) return lastDateText;
  return `${formatDateNear(firstDate, lastDate, 'short')} to ${lastDateText}`;
}

export function describeOrders({ orderCount, dateRange }) {
  const countText = formatCount(orderCount, 'order');
  return dateRange === null ? countText : `${countText}\n${describeDateRange(dateRange)}`;
}

/** Says what the total of a TotalSummary consists of. */
export function describeTotal(summary, { formatAmount, formatRoundedAmount }) {
  const { orderTotal, orderCount, estimated } = summary;
  if (estimated === null) return describeOrders(summary);
  if (orderCount === 0) return `An estimate, from about ${formatCount(estimated.orderCount, 'order')}`;
  const estimateText = formatRoundedAmount(estimated.total);
  return `${formatAmount(orderTotal)} logged, plus about ${estimateText} estimated before you started`;
}

/** States the share among itemized orders, for a FeeSummary that is a lower bound. */
export function describeItemizedShare({ itemizedPercent, itemizedCount }) {
  return `It’s ${itemizedPercent}% on the ${formatCount(itemizedCount, 'order')} with a breakdown.`;
}
