import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_ORDER_FILE_BYTES } from '../../orderFiles/index.js';
import {
  createArchive,
  createFile,
  DOORDASH_LINES,
  parseFiles,
  selectFields,
  UBER_DETAILS_LINES,
  UBER_LINES,
  UBER_NAMES_LINES,
} from './fixtures.js';

function assertRejected(file, expectedCode) {
  const { orders, failures } = parseFiles([file]);
  assert.deepEqual(orders, []);
  assert.deepEqual(selectFields(failures, 'file_name', 'code'), [[file.name, expectedCode]]);
}

test('nested entries are recognized by their headers and joined', () => {
  const archive = createArchive({
    'Data/Eats/a.CSV': UBER_DETAILS_LINES,
    'Data/Eats/b.csv': UBER_NAMES_LINES,
  });
  assert.deepEqual(selectFields(parseFiles([archive]).orders, 'restaurant'), [['Jade Wok'], ['Taco Norte']]);
});

test('unrelated entries and macOS metadata are ignored', () => {
  const { orders, failures } = parseFiles([
    createArchive({
      'Data/orders.csv': DOORDASH_LINES,
      'Data/trips.csv': ['City,Request Time,Fare Amount', 'Boston,2026-01-02,14.20'],
      'Data/empty.csv': [],
      'Data/readme.html': ['<p>Your data</p>'],
      '__MACOSX/Data/._orders.csv': UBER_LINES,
    }),
  ]);
  assert.deepEqual(selectFields(orders, 'total'), [[1760], [600]]);
  assert.deepEqual(failures, []);
});

test('a CSV file beside the archive that holds it counts once', () => {
  const { orders } = parseFiles([
    createArchive({ 'orders.csv': DOORDASH_LINES }),
    createFile(DOORDASH_LINES),
  ]);
  assert.deepEqual(selectFields(orders, 'total'), [[1760], [600]]);
});

test('a row failure names the archive and the entry', () => {
  const { failures } = parseFiles([createArchive({ 'Data/orders.csv': [...UBER_LINES, 'Jade Wok'] })]);
  assert.deepEqual(selectFields(failures, 'file_name', 'line_number'), [['export.zip/Data/orders.csv', 5]]);
});

test('a rejected file keeps the orders of the other files', () => {
  const { orders, failures } = parseFiles([createArchive({}), createFile(UBER_LINES)]);
  assert.deepEqual([orders.length, failures.length], [2, 1]);
});

test('an archive without an order file fails with no_orders', () => {
  assertRejected(createArchive({ 'profile.csv': ['Name,Email'] }), 'no_orders');
});

test('an Excel workbook fails with spreadsheet_file', () => {
  assertRejected(createArchive({ 'xl/workbook.xml': ['<workbook/>'] }), 'spreadsheet_file');
});

test('a truncated archive fails with corrupt_archive', () => {
  const { name, bytes } = createArchive({ 'orders.csv': UBER_LINES });
  assertRejected({ name, bytes: bytes.subarray(0, -30) }, 'corrupt_archive');
});

test('an entry with a checksum mismatch fails with corrupt_archive', () => {
  const archive = createArchive({ 'orders.csv': UBER_LINES }, { level: 0 });
  archive.bytes[Buffer.from(archive.bytes).indexOf('1019.05')] += 1;
  assertRejected(archive, 'corrupt_archive');
});

test('an entry with the encryption flag fails with encrypted_archive', () => {
  const archive = createArchive({ 'orders.csv': UBER_LINES });
  const flagsIndex = Buffer.from(archive.bytes).lastIndexOf('PK\x01\x02') + 8;
  archive.bytes[flagsIndex] |= 1;
  assertRejected(archive, 'encrypted_archive');
});

test('entries that together exceed MAX_ORDER_FILE_BYTES fail with file_too_large', () => {
  const lines = [' '.repeat(MAX_ORDER_FILE_BYTES / 2 + 1)];
  assertRejected(createArchive({ 'a.csv': lines, 'b.csv': lines }, { level: 1 }), 'file_too_large');
});

test('a CSV file over MAX_ORDER_FILE_BYTES fails with file_too_large', () => {
  assertRejected({ name: 'orders.csv', bytes: new Uint8Array(MAX_ORDER_FILE_BYTES + 1) }, 'file_too_large');
});
