import { formatDate } from '@doughkeep/core/dates';

const COLLAPSED_ROW_COUNTS = { flagged: 3, leftOut: 1 };

function buildRowItems(type, rows) {
  return rows.map((row) => ({ type, key: row.order.id, row }));
}

/** Thirty overlapping screenshots leave dozens of duplicates, which would bury the orders that count. */
function buildCollapsibleItems(type, rows, expandedTypes) {
  const collapsedCount = COLLAPSED_ROW_COUNTS[type];
  const hiddenCount = rows.length - collapsedCount;
  if (hiddenCount <= 1) return buildRowItems(type, rows);

  const isExpanded = expandedTypes.includes(type);
  // The toggle stays above the rows that it reveals, so that a long section can be closed again.
  return [
    ...buildRowItems(type, rows.slice(0, collapsedCount)),
    { type: 'toggle', key: `toggle-${type}`, rowType: type, hiddenCount, isExpanded },
    ...buildRowItems(type, isExpanded ? rows.slice(collapsedCount) : []),
  ];
}

function buildMonthItems({ month, rows, total }, monthIndex) {
  const title = month === null ? 'No date' : formatDate(month, 'month');
  return [
    { type: 'monthHeading', key: title, title, total, isFirst: monthIndex === 0 },
    ...buildRowItems('order', rows),
  ];
}

/** Flattens the result of groupReviewRows into the items of one virtualized list. */
export function buildListItems({ flaggedRows, leftOutRows, months }, expandedTypes) {
  const hasFlags = flaggedRows.length + leftOutRows.length > 0;
  return [
    ...(hasFlags ? [{ type: 'flagHeading', key: 'flagHeading' }] : []),
    ...buildCollapsibleItems('flagged', flaggedRows, expandedTypes),
    ...buildCollapsibleItems('leftOut', leftOutRows, expandedTypes),
    ...months.flatMap(buildMonthItems),
  ];
}
