import Papa from 'papaparse';
import { OrderFileError } from './failures.js';
import { FORMATS } from './formats.js';
import { toComparisonKey } from './textCells.js';

// Papa Parse's own delimiter guess is misled by title rows and decimal commas.
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 30;

const FORMAT_KEYS = FORMATS.map((format) => ({
  format,
  columnKeys: Object.entries(format.columns).map(([field, name]) => ({ field, key: toComparisonKey(name) })),
}));

/** Returns the format with the most columns in `line`, among those that have over half of theirs there. */
function matchFormat(line, delimiter) {
  const cellKeys = Papa.parse(line, { delimiter }).data[0].map(toComparisonKey);
  let bestMatch = null;
  for (const { format, columnKeys } of FORMAT_KEYS) {
    const columns = columnKeys
      .map(({ field, key }) => ({ field, index: cellKeys.indexOf(key) }))
      .filter(({ index }) => index !== -1);
    if (columns.length > Math.max(columnKeys.length / 2, bestMatch?.columns.length ?? 0)) {
      bestMatch = { format, columns, delimiter, cellCount: cellKeys.length };
    }
  }
  return bestMatch;
}

function assertRequiredColumns({ format, columns }) {
  const missingField = Object.keys(format.columns).find(
    (field) => !format.optionalFields.includes(field) && !columns.some((column) => column.field === field),
  );
  if (missingField) throw new OrderFileError('missing_column', format.columns[missingField]);
}

/**
 * Finds the first line of `text` that is the header of a known format, below any title rows.
 *
 * @returns {{format: object, columns: {field: string, index: number}[], delimiter: string,
 *   cellCount: number, line: string, lineNumber: number, endIndex: number}}
 *   `endIndex` is the index in `text` of the next line.
 * @throws {OrderFileError}
 */
export function findHeader(text) {
  if (text.trim() === '') throw new OrderFileError('empty_file');
  let endIndex = 0;
  for (const [lineIndex, line] of text.split('\n', MAX_HEADER_LINE_NUMBER).entries()) {
    endIndex += line.length + 1;
    const match = DELIMITERS.filter((delimiter) => line.includes(delimiter))
      .map((delimiter) => matchFormat(line, delimiter))
      .find(Boolean);
    if (match) {
      assertRequiredColumns(match);
      return { ...match, line, lineNumber: lineIndex + 1, endIndex };
    }
  }
  throw new OrderFileError('unknown_format');
}
