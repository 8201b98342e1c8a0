import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestDatabase } from '../support/testServer.js';
import { BLANK_IMAGE, createTestVisionReader, READ_OPTIONS } from '../support/testVisionReader.js';
import { respondWithOutput } from '../support/visionServer.js';

const testDatabase = await setUpTestDatabase();

const PRINTED_ORDER = {
  restaurant: 'Golden Wok',
  date_text: 'Dec 22 at 11:41 PM',
  total_text: '$33.45',
  subtotal_text: null,
  fee_texts: [],
  tip_text: null,
  item_names: [],
  is_cancelled: false,
  is_cut_off: false,
};

async function createReader(testContext, output) {
  const handleResponse = respondWithOutput(output);
  const { reader } = await createTestVisionReader(testContext, testDatabase, { handleResponse });
  return reader;
}

async function readOrder(testContext, overrides) {
  const reader = await createReader(testContext, { orders: [{ ...PRINTED_ORDER, ...overrides }] });
  const { orders } = await reader.readOrders(BLANK_IMAGE, READ_OPTIONS);
  return orders[0];
}

test('readOrders converts printed text to an extracted order', async (t) => {
  assert.deepEqual(await readOrder(t), {
    restaurant: 'Golden Wok',
    cuisine: 'Chinese',
    date: '2026-12-22',
    time: '23:41',
    is_year_inferred: true,
    currency: 'USD',
    total: 3345,
    food_amount: null,
    fees: null,
    tips: null,
    status: 'completed',
    warnings: [],
  });
});

test('readOrders sums fee_texts into fees', async (t) => {
  const order = await readOrder(t, { fee_texts: ['$2.99', '$1.50', 'Free'] });
  assert.equal(order.fees, 449);
});

test('readOrders returns status cancelled when is_cancelled is true', async (t) => {
  const order = await readOrder(t, { is_cancelled: true });
  assert.equal(order.status, 'cancelled');
});

const WARNING_CASES = [
  [{ date_text: null }, 'missing_date'],
  [{ total_text: null }, 'missing_total'],
  [{ restaurant: ' ' }, 'missing_restaurant'],
  [{ total_text: 'AED 45.00' }, 'foreign_currency'],
  [{ is_cut_off: true }, 'cut_off'],
];

for (const [overrides, expectedWarning] of WARNING_CASES) {
  test(`readOrders returns the warning ${expectedWarning} for ${JSON.stringify(overrides)}`, async (t) => {
    const order = await readOrder(t, overrides);
    assert.deepEqual(order.warnings, [expectedWarning]);
  });
}

test('readOrders returns null amounts for a currency without an exchange rate', async (t) => {
  const order = await readOrder(t, { total_text: 'QAR 45.00', fee_texts: ['5.00'] });
  assert.deepEqual([order.total, order.fees], [null, null]);
});

test('readOrders omits an order with neither a restaurant nor a total', async (t) => {
  assert.equal(await readOrder(t, { restaurant: null, total_text: null }), undefined);
});

test('readOrders returns failureCode not_orders for an empty orders array', async (t) => {
  const reader = await createReader(t, { orders: [] });
  assert.deepEqual(await reader.readOrders(BLANK_IMAGE, READ_OPTIONS), {
    orders: [],
    failureCode: 'not_orders',
  });
});

test('readOrders returns failureCode unreadable for an empty file', async (t) => {
  const reader = await createReader(t, { orders: [PRINTED_ORDER] });
  assert.deepEqual(await reader.readOrders(Buffer.alloc(0), READ_OPTIONS), {
    orders: [],
    failureCode: 'unreadable',
  });
});

test('readIngredients maps names to unique ingredient ids', async (t) => {
  const reader = await createReader(t, { ingredients: ['Eggs', 'courgette', 'brown eggs'] });
  const { ingredients } = await reader.readIngredients(BLANK_IMAGE, READ_OPTIONS);
  assert.deepEqual(ingredients, ['egg', 'zucchini']);
});

test('readIngredients omits names outside the ingredient table', async (t) => {
  const reader = await createReader(t, { ingredients: ['orange juice', 'almond milk', 'kale'] });
  const { ingredients } = await reader.readIngredients(BLANK_IMAGE, READ_OPTIONS);
  assert.deepEqual(ingredients, []);
});
