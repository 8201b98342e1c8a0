import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildOrderIndex, searchOrders } from '../../insights/index.js';
import { createOrder } from './fixtures.js';

const ORDER_INDEX = buildOrderIndex(
  [
    createOrder({ id: 'undated' }),
    createOrder({ id: 'lunch', restaurant: 'McDonald’s', date: '2026-12-05', time: '12:00', total: 12_50 }),
    createOrder({ id: 'dinner', restaurant: 'Café Roma', date: '2026-12-05', time: '19:00' }),
    createOrder({ id: 'january', restaurant: 'Café Roma', cuisine: 'Italian', date: '2027-01-02' }),
  ],
  'USD',
);

function searchOrderIds(query) {
  return searchOrders(ORDER_INDEX, query).flatMap(({ orders }) => orders.map(({ id }) => id));
}

test('an empty query lists every order newest first, with undated orders last', () => {
  assert.deepEqual(searchOrderIds('  '), ['january', 'dinner', 'lunch', 'undated']);
});

test('searchOrders returns one section per month with its total', () => {
  const sections = searchOrders(ORDER_INDEX, '').map(({ title, total }) => [title, total]);
  assert.deepEqual(sections, [
    ['January 2027', 30_00],
    ['December 2026', 42_50],
    ['No date', 30_00],
  ]);
});

for (const [query, expectedIds] of [
  ['CAFE', ['january', 'dinner']],
  ['mcdonalds', ['lunch']],
  ["McDonald's", ['lunch']],
  ['ital', ['january']],
  ['dec roma', ['dinner']],
  ['12.5', ['lunch']],
  ['$12,50', ['lunch']],
  ['.*', []],
  ['null', []],
]) {
  test(`the query "${query}" matches ${JSON.stringify(expectedIds)}`, () => {
    assert.deepEqual(searchOrderIds(query), expectedIds);
  });
}
