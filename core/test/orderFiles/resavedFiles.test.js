import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import {
  createFile,
  DOORDASH_LINES,
  parseFiles,
  parseLines,
  parseUberRows,
  selectFields,
  UBER_DETAILS_LINES,
  UBER_LINES,
} from './fixtures.js';

function replaceInCells(records, pattern, replacement) {
  return records.map((cells) => cells.map((cell) => cell.replace(pattern, replacement)));
}

const REWRITERS = {
  'semicolons and decimal commas': (records) =>
    Papa.unparse(replaceInCells(records, /^(\d+)\.(\d+)$/, '$1,$2'), { delimiter: ';' }),
  tabs: (records) => Papa.unparse(records, { delimiter: '\t' }),
  'a byte order mark and quoted cells': (records) => `\ufeff${Papa.unparse(records, { quotes: true })}`,
  'mixed line endings': (records) => Papa.unparse(records).replace('\r\n', '\r').replace('\r\n', '\n'),
  'another header spelling': ([header, ...rows]) =>
    Papa.unparse([header.map((name) => ` ${name.toLowerCase().replaceAll('_', ' ')} `), ...rows]),
  'reversed columns': (records) => Papa.unparse(records.map((cells) => cells.toReversed())),
  'an extra column': (records) => Papa.unparse(records.map((cells) => ['Note', ...cells])),
  'title rows': (records) => `sep=,\nMy orders; all years\n\n${Papa.unparse(records)}`,
  'empty rows': (records) => Papa.unparse(records.flatMap((cells) => [cells, [' '], ['', '', '']])),
  'a repeated header': (records) => Papa.unparse([records[0], ...records]),
  'dropped seconds': (records) => Papa.unparse(replaceInCells(records, /(\d\d:\d\d):\d\d.*/, '$1')),
};

for (const [description, rewriteRecords] of Object.entries(REWRITERS)) {
  test(`every service format gives the same result with ${description}`, () => {
    for (const lines of [UBER_LINES, UBER_DETAILS_LINES, DOORDASH_LINES]) {
      const records = Papa.parse(lines.join('\n')).data;
      assert.deepEqual(parseLines([rewriteRecords(records)]), parseLines(lines));
    }
  });
}

const TIMESTAMP_SPELLINGS = [
  '2026/3/14 23:41',
  '3/14/26 11:41 PM',
  '3/14/2026, 11:41:05\u202fp.m.',
  '14/03/2026 23:41:05',
  '14/03/2026 23.41.05',
  '14.03.26 23:41',
  '14-Mar-26 23:41',
  '14. März 2026 23:41',
  'Saturday, March 14, 2026 at 11:41 pm',
  '2026-03-15T05:11:05+05:30',
  '46095.98686',
];

for (const orderedAt of TIMESTAMP_SPELLINGS) {
  test(`timestamp "${orderedAt}" is 2026-03-14 23:41`, () => {
    const { orders } = parseUberRows([{ orderedAt }]);
    assert.deepEqual(selectFields(orders, 'date', 'time', 'warnings'), [['2026-03-14', '23:41', []]]);
  });
}

const DATE_COLUMN_CASES = [
  [['02/03/2026', '31/01/2026'], 'en-US', '2026-03-02', []],
  [['02/03/2026', '01/31/2026'], 'en-GB', '2026-02-03', []],
  [['02.03.2026'], 'en-US', '2026-03-02', []],
  [['14-03-26', '05-03-26'], 'en-GB', '2026-03-14', []],
  [['26-03-14', '26-03-05'], 'en-CA', '2026-03-14', []],
  [['03/03/2026'], 'en-US', '2026-03-03', []],
  [['02/03/2026'], 'en-US', '2026-02-03', ['ambiguous_date']],
  [['02/03/2026'], 'en-GB', '2026-03-02', ['ambiguous_date']],
  [['14-03-26'], 'en-GB', '2026-03-14', ['ambiguous_date']],
  [['02/03/2026', '31/01/2026', '01/31/2026'], 'en-GB', '2026-03-02', ['ambiguous_date']],
];

for (const [dates, locale, expectedDate, expectedWarnings] of DATE_COLUMN_CASES) {
  test(`column [${dates}] in ${locale} starts with ${expectedDate} and warnings [${expectedWarnings}]`, () => {
    const rows = dates.map((orderedAt) => ({ orderedAt }));
    const [order] = parseUberRows(rows, { locale }).orders;
    assert.deepEqual([order.date, order.warnings], [expectedDate, expectedWarnings]);
  });
}

const AMOUNT_COLUMN_CASES = [
  [['$1,019.05'], 101905, []],
  [['1.019,05'], 101905, []],
  [['2.78E+01'], 2780, []],
  [['27.799999999999997'], 2780, []],
  [['13.725', '9.5'], 1373, []],
  [['1.250', '9,5'], 125000, []],
  [['1.250', '9'], 125000, ['ambiguous_total']],
];

for (const [totals, expectedTotal, expectedWarnings] of AMOUNT_COLUMN_CASES) {
  test(`column [${totals.join('; ')}] starts with ${expectedTotal} and warnings [${expectedWarnings}]`, () => {
    const [order] = parseUberRows(
      totals.map((total, index) => ({ total, restaurant: `Pier ${index}` })),
    ).orders;
    assert.deepEqual([order.total, order.warnings], [expectedTotal, expectedWarnings]);
  });
}

test('a date without a time is not shifted by the time zone', () => {
  const { orders } = parseLines([DOORDASH_LINES[0], 'Single,Harbor Burgers,6,1,6,2026-05-02,2026-05-02,']);
  assert.deepEqual(selectFields(orders, 'date', 'time'), [['2026-05-02', null]]);
});

test('rows that are grouped by a date without a time warn possibly_merged', () => {
  const { orders } = parseUberRows(
    ['2026-03-14', '2026-03-14', '2026-03-15'].map((orderedAt) => ({ orderedAt })),
  );
  assert.deepEqual(selectFields(orders, 'warnings'), [[['possibly_merged']], [[]]]);
});

test('orders with equal timestamps that lack seconds are separated by total', () => {
  const { orders } = parseUberRows(['27.80', '9.00'].map((total) => ({ total, orderedAt: '3/14/26 23:41' })));
  assert.deepEqual(selectFields(orders, 'total'), [[2780], [900]]);
});

test('rows whose names differ in case, accent encoding or punctuation are one order', () => {
  const { orders } = parseUberRows([{ restaurant: "Zoe\u0301's\u00a0Deli" }, { restaurant: 'ZOÉ’S DELI' }]);
  assert.deepEqual(selectFields(orders, 'restaurant'), [["Zoé's Deli"]]);
});

test('a re-saved copy beside the original counts once', () => {
  const resavedText = REWRITERS['dropped seconds'](Papa.parse(UBER_LINES.join('\n')).data);
  assert.equal(parseFiles([createFile(UBER_LINES), createFile([resavedText])]).orders.length, 2);
});
