import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertOrderAmounts } from '../../orders/index.js';
import { buildReview } from '../../review/index.js';
import { confirmDrafts, createDrafts, createStoredOrder, listExclusions } from './support.js';

const RECEIPT = { time: '19:45', food_amount: 2400, fees: 445, tips: 300 };
const NEXT_DATE = '2026-12-23';

function createFileRow(time, date = '2026-12-22') {
  return { source: 'file', date, time };
}

const DUPLICATE_CASES = [
  ['equal restaurant, date and total', {}, {}],
  ['names that differ in case, accents and branch', {}, { restaurant: 'GÖLDEN WOK (High St)' }],
  ['a time on one side only', {}, { time: '19:45' }],
  ['equal restaurant, date and time with different totals', { time: '19:45' }, { time: '19:45', total: 900 }],
  ['a screenshot and a file with different totals', {}, { source: 'file', total: 2400 }],
  ['a screenshot and a file with different times', { time: '19:45' }, { source: 'file', time: '19:02' }],
  ['a manual entry and a file with different totals', { source: 'manual' }, { source: 'file', total: 2400 }],
  [
    'a file order before midnight and a list row after it',
    createFileRow('23:41'),
    { date: NEXT_DATE, total: 4100 },
  ],
  ['a list row before midnight and a file order after it', {}, createFileRow('00:10', NEXT_DATE)],
  [
    'two files with the order time and the delivery time',
    createFileRow('23:41'),
    createFileRow('00:10', NEXT_DATE),
  ],
  ['a missing date on one side', { date: null }, {}],
  ['a missing restaurant on one side', {}, { restaurant: null }],
  ['a missing total on one side', { total: null }, {}],
  ['only a total on one side', {}, { restaurant: null, date: null }],
  ['a name with an ellipsis', { restaurant: 'Golden W…' }, {}],
  ['a name that is cut off', {}, { restaurant: 'Wok', warnings: ['cut_off'] }],
  ['equal amounts in a currency without a rate', { currency: 'EGP' }, { currency: 'EGP' }],
];

for (const [description, firstRow, secondRow] of DUPLICATE_CASES) {
  test(`buildReview flags a duplicate across documents for ${description}`, () => {
    assert.equal(listExclusions(createDrafts([firstRow], [secondRow]))[1], 'duplicate');
  });
}

const DISTINCT_CASES = [
  ['different totals', {}, { total: 3346 }],
  ['different dates', {}, { date: '2026-12-21' }],
  ['different restaurants', {}, { restaurant: 'Thai Basil' }],
  ['conflicting times', { time: '12:10' }, { time: '19:45' }],
  ['an undated row of another restaurant', {}, { restaurant: 'Thai Basil', date: null }],
  ['two files with different totals', { source: 'file' }, { source: 'file', total: 2400 }],
  ['an evening file order and a list row of the next day', createFileRow('19:45'), { date: NEXT_DATE }],
  [
    'a late file order and a receipt of the next noon',
    createFileRow('23:41'),
    { date: NEXT_DATE, time: '12:10' },
  ],
  ['equal file orders a day apart', createFileRow('12:10'), createFileRow('12:10', NEXT_DATE)],
];

for (const [description, firstRow, secondRow] of DISTINCT_CASES) {
  test(`buildReview counts both rows for ${description}`, () => {
    assert.deepEqual(listExclusions(createDrafts([firstRow], [secondRow])), [null, null]);
  });
}

test('buildReview keeps foreign orders with different printed totals apart', () => {
  const drafts = createDrafts([{ currency: 'AED' }], [{ currency: 'AED', total: 9000 }]);
  assert.deepEqual(listExclusions(drafts), ['foreign_currency', 'foreign_currency']);
});

test('buildReview counts two equal rows of one image as two orders', () => {
  assert.deepEqual(listExclusions(createDrafts([{}, {}])), [null, null]);
});

test('buildReview matches one known order with only one of two equal rows', () => {
  assert.deepEqual(listExclusions(createDrafts([{}], [{}, {}])), [null, 'duplicate', null]);
});

test('buildReview matches one order with its copy in each further image', () => {
  assert.deepEqual(listExclusions(createDrafts([{}], [{}], [{}])), [null, 'duplicate', 'duplicate']);
});

test('buildReview flags a draft that repeats a stored order', () => {
  assert.deepEqual(listExclusions(createDrafts([{}]), [createStoredOrder()]), ['already_saved']);
});

test('buildReview prefers the equal total among file rows of one restaurant and date', () => {
  const drafts = createDrafts([{ source: 'file', total: 1200 }, { source: 'file' }]);
  assert.deepEqual(listExclusions(drafts, [createStoredOrder()]), [null, 'already_saved']);
});

test('buildReview matches an exported row by id after the stored order was edited', () => {
  const storedOrder = createStoredOrder({ id: 'a', restaurant: 'Renamed', date: '2025-01-01', total: 1 });
  assert.deepEqual(listExclusions(createDrafts([{ id: 'a' }]), [storedOrder]), ['already_saved']);
});

test('buildReview matches a dollar screenshot after its stored order was converted to another dollar', () => {
  const storedOrder = convertOrderAmounts(createStoredOrder(), (amount) => amount && amount * 2);
  assert.deepEqual(listExclusions(createDrafts([{}]), [storedOrder]), ['already_saved']);
});

test('buildReview matches a foreign order whose stored conversion was edited', () => {
  const drafts = createDrafts([{ currency: 'AED', total: 4500 }]);
  assert.deepEqual(listExclusions(drafts, [createStoredOrder({ total: 1300 })]), ['already_saved']);
});

test('a receipt adds its fees, tips and time to a list row', () => {
  const [order] = confirmDrafts(createDrafts([{}], [RECEIPT]));
  assert.deepEqual([order.total, order.fees, order.tips, order.time], [3345, 445, 300, '19:45']);
});

test('a receipt adds its fees, tips and time to a stored order', () => {
  const storedOrder = createStoredOrder();
  assert.deepEqual(confirmDrafts(createDrafts([RECEIPT]), [storedOrder]), [{ ...storedOrder, ...RECEIPT }]);
});

test('only a duplicate that fills in a field has addsDetails', () => {
  const { rows } = buildReview(createDrafts([{}], [{}], [RECEIPT]), []);
  assert.deepEqual(
    rows.map((row) => row.addsDetails),
    [false, false, true],
  );
});

test('a receipt does not overwrite the known fees of a stored order', () => {
  assert.equal(confirmDrafts(createDrafts([RECEIPT]), [createStoredOrder({ fees: 100 })])[0].fees, 100);
});

test('a whole row completes its cut-off copy and clears the warnings', () => {
  const drafts = createDrafts([{ date: null, warnings: ['cut_off'] }], [{}]);
  const { order } = buildReview(drafts, []).rows[0];
  assert.deepEqual([order.date, order.warnings], ['2026-12-22', []]);
});

test('a foreign row that completes a row without a total stays excluded', () => {
  const drafts = createDrafts([{ total: null }], [{ currency: 'AED' }]);
  assert.deepEqual(listExclusions(drafts), ['foreign_currency', 'duplicate']);
});

test('the charged total of a screenshot replaces the lower total of a file in either order', () => {
  const fileRows = [{ source: 'file', total: 2400 }];
  assert.equal(buildReview(createDrafts(fileRows, [{}]), []).summary.total, 3345);
  assert.equal(buildReview(createDrafts([{}], fileRows), []).summary.total, 3345);
});

test('the summary reports the amount that a screenshot adds to a stored file order', () => {
  const { summary } = buildReview(createDrafts([{}]), [createStoredOrder({ source: 'file', total: 2400 })]);
  assert.deepEqual([summary.orderCount, summary.updatedCount, summary.updatedAmount], [0, 1, 945]);
});

test('a screenshot with a warning leaves the total of a stored file order unchanged', () => {
  const drafts = createDrafts([{ warnings: ['low_confidence'] }]);
  assert.equal(confirmDrafts(drafts, [createStoredOrder({ source: 'file', total: 2400 })])[0].total, 2400);
});

test('a receipt matches a list row that took a different time from a file', () => {
  const storedOrders = confirmDrafts(createDrafts([{}], [{ source: 'file', time: '19:02', total: 2400 }]));
  assert.deepEqual(listExclusions(createDrafts([RECEIPT]), storedOrders), ['already_saved']);
});
