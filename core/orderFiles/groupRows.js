import { groupByKey, memoizeFunction } from '../collections/index.js';
import { toComparisonKey } from './textCells.js';

const SECONDS_PATTERN = /:\d\d:\d\d/;

/** Splits the rows of a table into the rows of each order. An order's rows need not be adjacent. */
export function groupRowsByOrder({ format, rows }) {
  if (format.keyFields.length === 0) return rows.map((row) => [row]);
  const extendedKeyFields = [...format.keyFields, ...format.tieBreakFields];
  const getComparisonKey = memoizeFunction(toComparisonKey);

  function getKeyPart(row, field) {
    if (field === 'restaurant' || field === 'status') return getComparisonKey(row[field]);
    // Without the order time, all rows that lack an ID or a delivery time would form one order.
    return row[field] || row.orderedAt;
  }

  const rowsByKey = groupByKey(rows, (row) => {
    const fields = SECONDS_PATTERN.test(row.orderedAt) ? format.keyFields : extendedKeyFields;
    return fields.map((field) => getKeyPart(row, field)).join('\n');
  });
  return [...rowsByKey.values()];
}
