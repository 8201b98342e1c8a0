import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertOrderAmounts } from '../../orders/index.js';
import { buildReview, createOrderFormSchema, editRow, toOrderFormValues } from '../../review/index.js';
import { DOORDASH_LINES, parseLines } from '../orderFiles/fixtures.js';
import { confirmDrafts, createDrafts, createStoredOrder, listExclusions } from './support.js';

const FORM_CHANGES = { restaurant: 'Wok Inn', date: '2026-11-02', total: '50' };

function submitForm(order, changes) {
  return createOrderFormSchema(order, 'USD').parse({ ...toOrderFormValues(order, 'USD'), ...changes });
}

function editOrder(order, changes = FORM_CHANGES) {
  return { ...order, ...submitForm(order, changes) };
}

test('a UTC export imported again in another time zone changes nothing', () => {
  const readDrafts = (timeZone) => createDrafts(parseLines(DOORDASH_LINES, { timeZone }).orders);
  const storedOrders = confirmDrafts(readDrafts('America/Los_Angeles'));
  assert.deepEqual(confirmDrafts(readDrafts('Australia/Sydney'), storedOrders), storedOrders);
});

test('a row matches its stored order after two edits', () => {
  const storedOrder = editOrder(editOrder(createStoredOrder()), { total: '60' });
  assert.deepEqual(listExclusions(createDrafts([{}]), [storedOrder]), ['already_saved']);
});

test('a row matches its stored order after an edit in Review', () => {
  const drafts = createDrafts([{}]);
  const review = buildReview(drafts, []);
  const editedDrafts = editRow(drafts, review, review.rows[0], submitForm(drafts[0], FORM_CHANGES));
  assert.deepEqual(listExclusions(createDrafts([{}]), confirmDrafts(editedDrafts)), ['already_saved']);
});

test('a row matches its edited order after a change of currency', () => {
  const storedOrder = convertOrderAmounts(editOrder(createStoredOrder()), (amount) => amount && amount * 2);
  assert.deepEqual(listExclusions(createDrafts([{ total: 6690 }]), [storedOrder]), ['already_saved']);
});

test('an edited order matches only one row of a document', () => {
  const storedOrder = editOrder(createStoredOrder(), { total: '50' });
  assert.deepEqual(listExclusions(createDrafts([{}, { total: 5000 }]), [storedOrder]), [
    null,
    'already_saved',
  ]);
});

test('an order whose missing date was entered does not match an equal order of another date', () => {
  const storedOrder = editOrder(createStoredOrder({ date: null }), { date: '2026-11-02' });
  assert.deepEqual(listExclusions(createDrafts([{}]), [storedOrder]), [null]);
});
