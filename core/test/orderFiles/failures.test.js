import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DOORDASH_LINES,
  parseFiles,
  parseLines,
  parseUberRows,
  selectFields,
  UBER_DETAILS_LINES,
  UBER_HEADER,
  UBER_LINES,
  UBER_NAMES_LINES,
} from './fixtures.js';

const FILE_CASES = [
  ['a blank file', [' ', ''], 'empty_file'],
  ['a bank statement', ['Date,Payee,Total,Currency', '2026-01-02,Rent,900,USD'], 'unknown_format'],
  ['a header without rows', [UBER_HEADER], 'no_orders'],
  ['the restaurant file alone', UBER_NAMES_LINES, 'missing_order_details'],
];

for (const [description, lines, code] of FILE_CASES) {
  test(`${description} fails with ${code}`, () => {
    assert.deepEqual(parseLines(lines), {
      orders: [],
      failures: [{ file_name: 'orders.csv', code, line_number: null, column: null, value: null }],
    });
  });
}

test('missing_column names the required column', () => {
  const { failures } = parseLines([UBER_HEADER.replace('Order_Price', 'Notes'), UBER_LINES[1]]);
  assert.deepEqual(selectFields(failures, 'code', 'column'), [['missing_column', 'Order_Price']]);
});

const CELL_CASES = [
  ['total', '#VALUE!', 'invalid_amount', 'Order_Price', ['missing_total']],
  ['total', '-4.00', 'invalid_amount', 'Order_Price', ['missing_total']],
  ['orderedAt', '2026-02-30 10:00', 'invalid_date', 'Request_Time_Local', ['missing_date']],
  ['orderedAt', '2026-02-03 25:00', 'invalid_date', 'Request_Time_Local', ['missing_date']],
  ['orderedAt', '9999-12-31 23:59', 'invalid_date', 'Request_Time_Local', ['missing_date']],
  ['orderedAt', '41:05.0', 'invalid_date', 'Request_Time_Local', ['missing_date']],
  ['currency', 'CLP', 'unsupported_currency', 'Currency', ['missing_total', 'foreign_currency']],
  ['status', 'scheduled', 'unknown_status', 'Order_Status', ['low_confidence']],
];

for (const [field, value, code, column, expectedWarnings] of CELL_CASES) {
  test(`${column} "${value}" is reported as ${code} and its order is kept with a warning`, () => {
    const { orders, failures } = parseUberRows([{ [field]: value }]);
    assert.deepEqual(failures, [{ file_name: 'orders.csv', code, line_number: 2, column, value }]);
    assert.deepEqual(selectFields(orders, 'warnings'), [[expectedWarnings]]);
  });
}

test('an order with an unknown status is not counted as completed', () => {
  assert.equal(parseUberRows([{ status: 'scheduled' }]).orders[0].status, 'cancelled');
});

test('a DoorDash order with an unreadable line warns ambiguous_total', () => {
  const [order] = parseLines(DOORDASH_LINES.map((line) => line.replace(',14.5,', ',n/a,'))).orders;
  assert.deepEqual([order.total, order.warnings], [310, ['ambiguous_total']]);
});

test('an order without a readable order time takes its delivery time and warns ambiguous_date', () => {
  const [order] = parseLines([
    DOORDASH_LINES[0],
    'Single,Harbor Burgers,6,1,6,###,2026-05-02 16:31:12,',
  ]).orders;
  assert.deepEqual([order.date, order.time, order.warnings], ['2026-05-02', '12:31', ['ambiguous_date']]);
});

const ROW_CASES = [
  ['a truncated row', 'Jade Wok,2026-01-20T19:00:00.000Z,,completed,Rice,3,1'],
  ['a row with an unquoted delimiter', 'Jade Wok,2026-01-20T19:00:00.000Z,,completed,Rice,3,12,50,USD'],
  ['a row with an unbalanced quote', 'Jade Wok,2026-01-20T19:00:00.000Z,,completed,"Rice,3,12,USD'],
  ['a totals row', 'Total,,,,,969.5,1074.65,'],
  ['a units row', ',,,,,$,$,'],
];

for (const [description, line] of ROW_CASES) {
  test(`${description} is reported as invalid_row and the other rows are read`, () => {
    const { orders, failures } = parseLines([UBER_HEADER, line, UBER_LINES[1], UBER_LINES[3]]);
    assert.deepEqual(selectFields(failures, 'code', 'line_number', 'value'), [['invalid_row', 2, line]]);
    assert.deepEqual(selectFields(orders, 'total'), [[2780], [101905]]);
  });
}

test('line_number counts title rows, blank lines and line breaks inside cells', () => {
  const { failures } = parseLines(['My orders', ...UBER_DETAILS_LINES, '', '7,r-3']);
  assert.deepEqual(selectFields(failures, 'line_number'), [[8]]);
});

test('a name with bytes that are not UTF-8 warns low_confidence', () => {
  const { orders } = parseFiles([
    { name: 'orders.csv', bytes: Buffer.from(UBER_LINES.join('\n'), 'latin1') },
  ]);
  assert.deepEqual(selectFields(orders, 'total', 'warnings'), [
    [2780, []],
    [101905, ['low_confidence']],
  ]);
});
