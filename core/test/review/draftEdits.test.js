import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  acceptRows,
  buildReview,
  createManualDraftOrder,
  deleteRow,
  editRow,
  getRowFlag,
  setRowDate,
} from '../../review/index.js';
import { createCheckInOrder, createDrafts, createStoredOrder, FORM_FIELDS } from './support.js';

function acceptRow(drafts, review, row) {
  return acceptRows(drafts, review, [row]);
}

/** Applies `changeRow` to the row at `rowIndex` and returns the new review. */
function reviewAfterChange(drafts, rowIndex, changeRow, { fields, storedOrders = [] } = {}) {
  const review = buildReview(drafts, storedOrders);
  const changedDrafts = changeRow(drafts, review, review.rows[rowIndex], { ...FORM_FIELDS, ...fields });
  return buildReview(changedDrafts, storedOrders);
}

test('acceptRows counts a duplicate', () => {
  assert.equal(reviewAfterChange(createDrafts([{}], [{}]), 1, acceptRow).summary.total, 6690);
});

test('acceptRows counts a duplicate of a stored order', () => {
  const storedOrders = [createStoredOrder()];
  assert.equal(reviewAfterChange(createDrafts([{}]), 0, acceptRow, { storedOrders }).summary.total, 3345);
});

test('acceptRows on a duplicate leaves an equal row of its image counted', () => {
  assert.equal(reviewAfterChange(createDrafts([{}], [{}, {}]), 1, acceptRow).summary.orderCount, 3);
});

test('acceptRows counts a cancelled order once when two images show it', () => {
  const drafts = createDrafts([{ status: 'cancelled' }], [{ status: 'cancelled' }]);
  const { summary } = reviewAfterChange(drafts, 0, acceptRow);
  assert.deepEqual([summary.total, summary.cancelledCount], [3345, 0]);
});

test('acceptRows counts a foreign order at its converted total', () => {
  const drafts = createDrafts([{ currency: 'AED', total: 4500 }]);
  assert.equal(reviewAfterChange(drafts, 0, acceptRow).summary.total, 1225);
});

test('acceptRows clears the warnings of a counted row', () => {
  const { rows } = reviewAfterChange(createDrafts([{ warnings: ['sum_mismatch'] }]), 0, acceptRow);
  assert.equal(getRowFlag(rows[0]), null);
});

test('acceptRows keeps the check-in order that a row would replace', () => {
  const drafts = createDrafts([{}, { restaurant: 'Thai Basil' }]);
  const { rows } = reviewAfterChange(drafts, 0, acceptRow, { storedOrders: [createCheckInOrder()] });
  assert.deepEqual(
    rows.map((row) => row.replacedOrder),
    [null, null],
  );
});

test('acceptRows settles rows with different flags in one call', () => {
  const drafts = createDrafts([{ currency: 'AED' }, { date: null }]);
  const review = buildReview(drafts, []);
  assert.deepEqual(buildReview(acceptRows(drafts, review, review.rows), []).rows.map(getRowFlag), [
    null,
    null,
  ]);
});

test('editRow counts a foreign order at the entered total', () => {
  const drafts = createDrafts([{ currency: 'EGP' }]);
  assert.equal(reviewAfterChange(drafts, 0, editRow, { fields: { total: 700 } }).summary.total, 700);
});

test('editRow keeps the duplicate of the edited row excluded', () => {
  const fields = { restaurant: 'Wok Inn', total: 5000 };
  assert.equal(reviewAfterChange(createDrafts([{}], [{}]), 0, editRow, { fields }).summary.total, 5000);
});

test('editRow marks a changed date as not inferred', () => {
  const fields = { date: '2024-12-22' };
  const { rows } = reviewAfterChange(createDrafts([{ is_year_inferred: true }]), 0, editRow, { fields });
  assert.equal(rows[0].order.is_year_inferred, false);
});

test('setRowDate keeps the warning about the total', () => {
  const drafts = createDrafts([{ date: null, warnings: ['ambiguous_total'] }]);
  const review = buildReview(drafts, []);
  const [draft] = setRowDate(drafts, review, review.rows[0], '2026-12-01');
  assert.deepEqual([draft.date, draft.warnings], ['2026-12-01', ['ambiguous_total']]);
});

test('deleteRow removes a row together with its duplicates', () => {
  assert.deepEqual(reviewAfterChange(createDrafts([{}], [{}]), 0, deleteRow).rows, []);
});

test('deleteRow on a duplicate leaves an equal row of its image counted', () => {
  assert.equal(reviewAfterChange(createDrafts([{}], [{}, {}]), 1, deleteRow).summary.orderCount, 2);
});

test('a manual order that equals a deleted row is counted', () => {
  const drafts = createDrafts([{}]);
  const review = buildReview(drafts, []);
  const changedDrafts = [
    ...deleteRow(drafts, review, review.rows[0]),
    createManualDraftOrder('a', FORM_FIELDS),
  ];
  assert.equal(buildReview(changedDrafts, []).summary.total, 3345);
});
