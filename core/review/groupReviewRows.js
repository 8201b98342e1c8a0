import { groupByKey } from '../collections/index.js';
import { getMonth } from '../dates/index.js';
import { sumAmounts } from '../money/index.js';
import { sortNewestFirst } from '../orders/index.js';
import { getRowFlag } from './draftEdits.js';

const LEFT_OUT_EXCLUSIONS = ['duplicate', 'already_saved', 'cancelled'];

function moveToFront(rows, isImportant) {
  return [...rows.filter(isImportant), ...rows.filter((row) => !isImportant(row))];
}

/**
 * Splits the rows of a review into those that need the user's attention, those that are left out by
 * default, and the rest by month. Each group runs newest first, except that uncounted flagged rows and
 * left-out manual entries come first. The month of undated rows is null.
 * `acceptableRows` are the flagged rows that can be accepted together, without any input.
 */
export function groupReviewRows(rows) {
  const sortedRows = sortNewestFirst(rows, (row) => row.order);
  const isLeftOut = (row) => LEFT_OUT_EXCLUSIONS.includes(row.exclusion);
  const rowsByMonth = groupByKey(
    sortedRows.filter((row) => getRowFlag(row) === null),
    ({ order }) => getMonth(order.date ?? ''),
  );
  const flaggedRows = sortedRows.filter((row) => getRowFlag(row) !== null && !isLeftOut(row));
  return {
    flaggedRows: moveToFront(flaggedRows, (row) => row.exclusion !== null),
    acceptableRows: flaggedRows.filter(
      (row) => row.order.total !== null && getRowFlag(row) !== 'replaces_check_in',
    ),
    leftOutRows: moveToFront(sortedRows.filter(isLeftOut), ({ order }) => order.document_id === null),
    months: [...rowsByMonth].map(([month, monthRows]) => ({
      month: month || null,
      rows: monthRows,
      total: sumAmounts(monthRows.map((row) => row.order.total)),
    })),
  };
}
