import { memoizeFunction } from '../collections/index.js';
import { isSupportedCurrency } from '../money/index.js';
import { findDecimalSeparator, parseAmountCell } from './amountCells.js';
import { buildFailure } from './failures.js';
import { parseName, parseStatus, toComparisonKey } from './textCells.js';
import { createTimestampParser, parseTime } from './timestampCells.js';

function parseCurrency(text) {
  const code = toComparisonKey(text).toUpperCase();
  return isSupportedCurrency(code) ? code : null;
}

/** Returns the currency of all `rows` that name one, or null when they name none or several. */
function findOnlyCurrency(rows) {
  const texts = [...new Set(rows.map((row) => row.currency))].filter(Boolean);
  return texts.length === 1 ? parseCurrency(texts[0]) : null;
}

/**
 * Creates the functions that read values from the rows of one order in `table`. Each returns null for a
 * value that is blank or unreadable in every row, and adds every unreadable cell to `failures`.
 */
export function createCellReader(table, { currency: profileCurrency, locale, convertToLocalTime }) {
  const failures = [];
  const defaultCurrency = findOnlyCurrency(table.rows) ?? profileCurrency;
  const decimalSeparator = findDecimalSeparator(table.rows);
  const hasDeliveryTimes = table.rows.some((row) => row.deliveredAt);
  const parseTimestampOnce = memoizeFunction(createTimestampParser(table, { locale, convertToLocalTime }));
  const parseCurrencyOnce = memoizeFunction(parseCurrency);
  const parseStatusOnce = memoizeFunction(parseStatus);
  const parseNameOnce = memoizeFunction(parseName);

  function reportCell(row, field, code) {
    const details = { code, lineNumber: row.lineNumber, column: table.format.columns[field] };
    failures.push(buildFailure(table.fileName, { ...details, value: row[field] }));
  }

  function readValues(rows, field, parseCell, failureCode) {
    const values = [];
    for (const row of rows) {
      if (!row[field]) continue;
      const value = parseCell(row[field]);
      if (value === null) reportCell(row, field, failureCode);
      else values.push(value);
    }
    return values;
  }

  /** Returns `{amount, isAmbiguous}` for each readable cell. Only a line amount may be negative. */
  function readAmounts(rows, field, currency) {
    const parseCell = memoizeFunction((text) => {
      const value = parseAmountCell(text, currency, decimalSeparator);
      return value?.amount < 0 && field !== 'lineAmount' ? null : value;
    });
    return readValues(rows, field, parseCell, 'invalid_amount');
  }

  function readCurrency(rows) {
    if (!rows.some((row) => row.currency)) return defaultCurrency;
    return readValues(rows, 'currency', parseCurrencyOnce, 'unsupported_currency')[0] ?? null;
  }

  function readRestaurant(rows) {
    return parseNameOnce(rows.find((row) => row.restaurant)?.restaurant ?? '');
  }

  /** Without a status column, a cancelled order shows only by its blank delivery time. */
  function readStatus(rows) {
    if (!table.format.columns.status)
      return hasDeliveryTimes && !rows[0].deliveredAt ? 'cancelled' : 'completed';
    const status = parseStatusOnce(rows[0].status);
    if (status === null) rows.forEach((row) => reportCell(row, 'status', 'unknown_status'));
    return status;
  }

  function readTimestamp(rows, field) {
    return readValues(rows, field, parseTimestampOnce, 'invalid_date')[0] ?? null;
  }

  function readTime(rows) {
    return readValues(rows, 'time', parseTime, 'invalid_date')[0]?.time ?? null;
  }

  return { failures, readAmounts, readCurrency, readRestaurant, readStatus, readTime, readTimestamp };
}
