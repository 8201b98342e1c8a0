import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildReview, convertDraftAmounts, getRowFlag, groupReviewRows } from '../../review/index.js';
import { createCheckInOrder, createDrafts, createImageDrafts, listExclusions } from './support.js';

test('a failed payment beside its delivered retry gives 1 order of ₹300', () => {
  const drafts = createImageDrafts([{ total: 30000 }, { total: 30000, status: 'cancelled' }], 'INR');
  const { summary } = buildReview(drafts, []);
  assert.deepEqual([summary.orderCount, summary.total, summary.cancelledCount], [1, 30000, 1]);
});

test('a delivered order is not a duplicate of a failed payment in another image', () => {
  assert.deepEqual(listExclusions(createDrafts([{ status: 'cancelled' }], [{}])), ['cancelled', null]);
});

test('a cancelled order in two images is one cancelled order', () => {
  const drafts = createDrafts([{ status: 'cancelled' }], [{ status: 'cancelled' }]);
  assert.deepEqual(listExclusions(drafts), ['cancelled', 'duplicate']);
});

test('an AED order is flagged and leaves an INR total at ₹650', () => {
  const rows = [{ total: 25000 }, { total: 40000 }, { total: 4500, currency: 'AED' }];
  const review = buildReview(createImageDrafts(rows, 'INR'), []);
  assert.equal(review.summary.total, 65000);
  assert.deepEqual(review.rows.map(getRowFlag), [null, null, 'foreign_currency']);
});

test('a foreign order holds converted amounts beside the printed total', () => {
  const [draft] = createDrafts([{ total: 4500, fees: 500, currency: 'AED' }]);
  assert.deepEqual([draft.total, draft.fees], [1225, 136]);
  assert.deepEqual(draft.foreign_amount, { currency: 'AED', total: 4500 });
});

for (const currency of ['EGP', 'USD', null]) {
  test(`a foreign_currency order with currency ${currency} has no total in a USD profile`, () => {
    const [row] = buildReview(createDrafts([{ currency, warnings: ['foreign_currency'] }]), []).rows;
    assert.deepEqual([row.exclusion, row.order.total], ['foreign_currency', null]);
  });
}

test('a foreign total whose conversion exceeds MAX_AMOUNT becomes unknown', () => {
  assert.equal(createImageDrafts([{ currency: 'USD', total: 10 ** 13 }], 'IDR')[0].total, null);
});

test('convertDraftAmounts restores the printed total when the profile takes the currency of the order', () => {
  const [draft] = createDrafts([{ total: 4500, fees: 900, currency: 'AED' }]);
  const {
    total,
    fees,
    foreign_amount: foreignAmount,
  } = convertDraftAmounts(draft, (amount) => amount, 'AED');
  assert.deepEqual([total, fees, foreignAmount], [4500, 900, null]);
});

test('an order without a currency is in the profile currency', () => {
  assert.equal(buildReview(createDrafts([{ currency: null, total: 15000 }]), []).summary.total, 15000);
});

test('an order without a date is counted and flagged', () => {
  const { rows, summary } = buildReview(createDrafts([{ date: null }]), []);
  assert.deepEqual([getRowFlag(rows[0]), summary.total], ['missing_date', 3345]);
});

for (const total of [null, -500]) {
  test(`an order with total ${total} is excluded as missing_total`, () => {
    assert.deepEqual(listExclusions(createDrafts([{ total }])), ['missing_total']);
  });
}

test('one check-in order is replaced by only one imported order of its date', () => {
  const checkInOrder = createCheckInOrder();
  const drafts = createDrafts([{ date: '2026-12-23' }, {}, { restaurant: 'Thai Basil' }]);
  const { rows } = buildReview(drafts, [checkInOrder]);
  assert.deepEqual(
    rows.map((row) => row.replacedOrder),
    [null, checkInOrder, null],
  );
});

test('an excluded order replaces no check-in order', () => {
  const { rows } = buildReview(createDrafts([{ status: 'cancelled' }]), [createCheckInOrder()]);
  assert.equal(rows[0].replacedOrder, null);
});

test('a check-in order with an equal total is replaced and is not an original', () => {
  const { rows } = buildReview(createDrafts([{}]), [createCheckInOrder({ total: 3345 })]);
  assert.equal(getRowFlag(rows[0]), 'replaces_check_in');
});

test('groupReviewRows separates flagged rows from left-out rows', () => {
  const drafts = createDrafts([{}, { total: null }, { status: 'cancelled' }]);
  const { flaggedRows, leftOutRows } = groupReviewRows(buildReview(drafts, []).rows);
  assert.deepEqual(
    [flaggedRows.map(getRowFlag), leftOutRows.map(getRowFlag)],
    [['missing_total'], ['cancelled']],
  );
});

test('acceptableRows omits rows without a total and check-in replacements', () => {
  const drafts = createDrafts([{}, { total: null }, { currency: 'AED' }]);
  const { acceptableRows } = groupReviewRows(buildReview(drafts, [createCheckInOrder()]).rows);
  assert.deepEqual(acceptableRows.map(getRowFlag), ['foreign_currency']);
});

test('groupReviewRows lists months newest first with their totals', () => {
  const drafts = createDrafts([
    { date: '2026-11-02', total: 100 },
    { date: '2027-01-05', total: 200 },
    { date: '2026-11-30', total: 400 },
  ]);
  const { months } = groupReviewRows(buildReview(drafts, []).rows);
  assert.deepEqual(
    months.map(({ month, total }) => `${month}: ${total}`),
    ['2027-01: 200', '2026-11: 500'],
  );
});
