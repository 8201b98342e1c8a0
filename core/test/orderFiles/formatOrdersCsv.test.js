import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { CURRENCY_CODES, MAX_AMOUNT } from '../../money/index.js';
import { formatOrdersCsv } from '../../orderFiles/index.js';
import { buildOrder, orderSchema } from '../../orders/index.js';
import { parseLines, selectFields } from './fixtures.js';

function createOrder(fields) {
  return buildOrder({ id: 'order-1', total: 2780, source: 'manual', ...fields });
}

function assertRoundTrip(storedOrders, currency = 'USD') {
  const { orders, failures } = parseLines([formatOrdersCsv(storedOrders, currency)], { currency });
  assert.deepEqual(failures, []);
  assert.deepEqual(
    orders.map((order) => orderSchema.parse(buildOrder(order))),
    storedOrders,
  );
}

test('formatOrdersCsv writes a byte order mark, a header and a row per order', () => {
  const order = createOrder({
    restaurant: 'Salt, Lime',
    date: '2026-03-14',
    time: '23:41',
    fees: 0,
    tips: 350,
  });
  assert.equal(
    formatOrdersCsv([order], 'USD'),
    '\ufeffDate,Time,Restaurant,Cuisine,Total,Food,Fees,Tips,Currency,Source,Doughkeep ID\r\n' +
      '2026-03-14,23:41,"Salt, Lime",,27.80,,0.00,3.50,USD,manual,order-1\r\n',
  );
});

for (const restaurant of [
  '=1+1',
  '+39 Pizza',
  '-18 Gelato',
  '@Home',
  '\t=1',
  '=1\n+1',
  "'Tis Pie",
  "'=1",
  '\\N',
]) {
  test(`restaurant ${JSON.stringify(restaurant)} is exported after an apostrophe that import removes`, () => {
    const orders = [createOrder({ restaurant })];
    const [record] = Papa.parse(formatOrdersCsv(orders, 'USD'), { header: true }).data;
    assert.equal(record.Restaurant, `'${restaurant}`);
    assertRoundTrip(orders);
  });
}

test('an order with only a total imports back unchanged', () => {
  assertRoundTrip([createOrder({ source: 'checkin' })]);
});

test('two equal orders import back as two', () => {
  assertRoundTrip([createOrder({ id: 'order-1' }), createOrder({ id: 'order-2' })]);
});

test('a null cuisine is not inferred on import', () => {
  assertRoundTrip([createOrder({ restaurant: 'Lantern Pizza' })]);
});

test('a restaurant named Total is not taken for a totals row', () => {
  assertRoundTrip([createOrder({ restaurant: 'Total' })]);
});

test('a copied row imports as a new order without an id', () => {
  const { orders } = parseLines([formatOrdersCsv([createOrder(), createOrder({ total: 900 })], 'USD')]);
  assert.deepEqual(selectFields(orders, 'id', 'total'), [
    ['order-1', 2780],
    [null, 900],
  ]);
});

test('an export in another currency warns foreign_currency', () => {
  const text = formatOrdersCsv([createOrder({ restaurant: 'Jade Wok', date: '2026-03-14' })], 'EUR');
  assert.deepEqual(selectFields(parseLines([text]).orders, 'currency', 'warnings'), [
    ['EUR', ['foreign_currency']],
  ]);
});

test('arbitrary stored orders import back unchanged', () => {
  const character = fc.oneof(
    fc.constantFrom(...'\'"=+-@,;| \t\n'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const text = fc.option(fc.string({ unit: character, minLength: 1 }));
  const amount = fc.integer({ min: 0, max: MAX_AMOUNT });
  const instant = fc
    .date({ min: new Date('2012-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const fields = fc.record({
    id: fc.uuid(),
    restaurant: text,
    cuisine: text,
    date: fc.option(instant.map((value) => value.slice(0, 10))),
    time: fc.option(instant.map((value) => value.slice(11, 16))),
    food_amount: fc.option(amount),
    fees: fc.option(amount),
    tips: fc.option(amount),
    total: amount,
    source: fc.constantFrom(...orderSchema.shape.source.options),
  });
  const orders = fc.uniqueArray(fields.map(buildOrder), { minLength: 1, selector: ({ id }) => id });
  fc.assert(fc.property(orders, fc.constantFrom(...CURRENCY_CODES), assertRoundTrip), {
    seed: 1,
    numRuns: 300,
  });
});
