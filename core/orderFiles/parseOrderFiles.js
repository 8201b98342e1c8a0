import { groupByKey } from '../collections/index.js';
import { extractCsvEntries, isArchive } from './archive.js';
import { buildOrders } from './buildOrders.js';
import { buildFailure, OrderFileError } from './failures.js';
import { UBER_EATS_RESTAURANT_NAMES } from './formats.js';
import { readTable } from './readTable.js';
import { parseName } from './textCells.js';
import { createLocalTimeConverter } from './timestampCells.js';

// An archive also holds files about the account, rides and support requests.
const UNRELATED_ENTRY_CODES = ['unknown_format', 'empty_file'];

/** Keeps the first item of each key. */
function deduplicateItems(items, getKey) {
  return [...groupByKey(items, getKey).values()].map((group) => group[0]);
}

/** Converts an OrderFileError to the result of a file that has no table. Rethrows any other error. */
function buildFailedResult(fileName, error) {
  if (!(error instanceof OrderFileError)) throw error;
  return { table: null, failures: [buildFailure(fileName, error)] };
}

function readArchive({ name, bytes }) {
  return extractCsvEntries(bytes).flatMap((entry) => {
    const fileName = `${name}/${entry.path}`;
    try {
      return [readTable(fileName, entry.bytes)];
    } catch (error) {
      return UNRELATED_ENTRY_CODES.includes(error.code) ? [] : [buildFailedResult(fileName, error)];
    }
  });
}

/** Returns `{table, failures}` for a CSV file, or for each relevant entry of an archive. */
function readFile(file) {
  try {
    const results = isArchive(file.bytes) ? readArchive(file) : [readTable(file.name, file.bytes)];
    const hasContent = results.some(({ table, failures }) => failures.length > 0 || table.rows.length > 0);
    if (!hasContent) throw new OrderFileError('no_orders');
    return results;
  } catch (error) {
    return [buildFailedResult(file.name, error)];
  }
}

function indexRestaurantNames(nameTables) {
  const rows = nameTables.flatMap((table) => table.rows).filter((row) => row.restaurantId && row.restaurant);
  const uniqueRows = deduplicateItems(rows, (row) => row.restaurantId);
  return new Map(uniqueRows.map((row) => [row.restaurantId, parseName(row.restaurant)]));
}

/**
 * Reads order history exports, each a CSV file or a ZIP archive. An order that several files of one format
 * hold is returned once. No file content makes it throw: what cannot be read is reported in `failures`.
 *
 * @param {{name: string, bytes: Uint8Array}[]} files
 * @param {object} options
 * @param {string} options.currency The profile currency, assumed for files that name none.
 * @param {string} options.locale Decides between day-first and month-first where a file's dates do not.
 * @param {string} options.timeZone The IANA time zone that UTC timestamps are converted to.
 * @returns {{orders: object[], failures: import('./failures.js').Failure[]}} Extracted orders, with the
 *   additional fields `format`, `file_instant`, `source` and `id`. `image_index` is an index into `files`.
 */
export function parseOrderFiles(files, { currency, locale, timeZone }) {
  const fileResults = files.map(readFile);
  const tables = fileResults.flatMap((results, fileIndex) =>
    results.filter(({ table }) => table).map(({ table }) => ({ ...table, fileIndex })),
  );
  const nameTables = tables.filter(({ format }) => format === UBER_EATS_RESTAURANT_NAMES);
  const orderTables = tables.filter(({ format }) => format !== UBER_EATS_RESTAURANT_NAMES);

  const restaurantNames = indexRestaurantNames(nameTables);
  const convertToLocalTime = createLocalTimeConverter(timeZone);
  const tableResults = orderTables.map((table) =>
    buildOrders(table, { currency, locale, convertToLocalTime, restaurantNames }),
  );

  const unusedNameTables = orderTables.length === 0 ? nameTables : [];
  const failures = [
    ...[...fileResults.flat(), ...tableResults].flatMap((result) => result.failures),
    ...unusedNameTables.map(({ fileName }) => buildFailure(fileName, { code: 'missing_order_details' })),
  ];
  const keyedOrders = tableResults.flatMap((result) => result.keyedOrders);
  return {
    orders: deduplicateItems(keyedOrders, ({ key }) => key).map(({ order }) => order),
    failures: deduplicateItems(
      failures,
      (failure) => `${failure.code}:${failure.line_number}:${failure.file_name}`,
    ),
  };
}
