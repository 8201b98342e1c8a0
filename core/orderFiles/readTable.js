/**
 * @typedef {object} Table
 * @property {string} fileName
 * @property {import('./formats.js').Format} format
 * @property {object[]} rows Each has `lineNumber` and the text of every field whose column is present.
 */
import Papa from 'papaparse';
import { MAX_ORDER_FILE_BYTES } from './archive.js';
import { buildFailure, OrderFileError } from './failures.js';
import { findHeader } from './findHeader.js';
import { unescapeText } from './textCells.js';

// Only this much of an unrelated file is decoded.
const HEADER_SEARCH_BYTES = 16 * 1024;
// DoorDash writes a database NULL as this text.
const NULL_CELL = '\\N';
const IDENTIFYING_FIELDS = ['orderedAt', 'restaurant', 'restaurantId', 'orderId', 'source'];
const SUMMARY_LABEL_PATTERN = /^((grand |sub)?totals?|sum|summe|gesamt|jumlah):?$/i;

function decodeText(bytes) {
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

/** Calls `handleRecord(cells, line, lineNumber)` for each CSV record below the header, with its first line. */
function visitRecords(text, header, handleRecord) {
  const body = text.slice(header.endIndex);
  const options = { delimiter: header.delimiter, newline: '\n' };
  let startIndex = 0;
  let lineNumber = header.lineNumber + 1;

  function handleStep({ data, errors, meta }) {
    const lines = body.slice(startIndex, meta.cursor).split('\n');
    if (errors.length === 0) {
      handleRecord(data, lines[0], lineNumber);
    } else {
      // An unbalanced quote joins the following lines to this record, so each is parsed on its own.
      lines.forEach((line, index) => {
        handleRecord(Papa.parse(line, options).data[0] ?? [], line, lineNumber + index);
      });
    }
    startIndex = meta.cursor;
    lineNumber += lines.length - 1;
  }

  Papa.parse(body, { ...options, step: handleStep });
}

/** Rejects rows of totals or units, which have amounts or symbols but nothing that identifies an order. */
function isOrderRow(row) {
  return IDENTIFYING_FIELDS.some((field) => row[field] && !SUMMARY_LABEL_PATTERN.test(row[field]));
}

/** Returns null when `cells` are cut short, are shifted past the last column, or describe no order. */
function buildRow(cells, lineNumber, { columns, cellCount }) {
  if (cells.length > cellCount && !isBlankRecord(cells.slice(cellCount))) return null;
  const row = { lineNumber };
  for (const { field, index } of columns) {
    if (index >= cells.length) return null;
    row[field] = cells[index] === NULL_CELL ? '' : unescapeText(cells[index]);
  }
  return isOrderRow(row) ? row : null;
}

function isBlankRecord(cells) {
  return cells.every((cell) => cell.trim() === '');
}

/**
 * Reads one UTF-8 CSV file of a known format. Blank rows and repeated headers are skipped.
 *
 * @returns {{table: Table, failures: import('./failures.js').Failure[]}}
 * @throws {OrderFileError}
 */
export function readTable(fileName, bytes) {
  if (bytes.length > MAX_ORDER_FILE_BYTES) throw new OrderFileError('file_too_large');
  const header = findHeader(decodeText(bytes.subarray(0, HEADER_SEARCH_BYTES)));
  const rows = [];
  const failures = [];
  visitRecords(decodeText(bytes), header, (cells, line, lineNumber) => {
    if (isBlankRecord(cells) || line === header.line) return;
    const row = buildRow(cells, lineNumber, header);
    if (row) rows.push(row);
    else failures.push(buildFailure(fileName, { code: 'invalid_row', lineNumber, value: line }));
  });
  return { table: { fileName, format: header.format, rows }, failures };
}
