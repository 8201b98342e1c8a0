import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateInsights, collapseRanking } from '../../insights/index.js';
import { createOrder, createOrders } from './fixtures.js';

test('calculateInsights returns no figure for an order that has only a total', () => {
  assert.deepEqual(calculateInsights([createOrder()]), {
    cuisines: [],
    restaurants: [],
    weekdays: [],
    busiestWeekday: null,
    fees: null,
    largestOrder: null,
    times: null,
  });
});

for (const [times, expectedTime] of [
  [['23:59', '00:00'], '00:00'],
  [['02:47', '23:30', '00:15'], '02:47'],
  [['05:00', '04:59'], '04:59'],
  [['05:00', null, '12:00'], '12:00'],
]) {
  test(`the latest-night order among ${JSON.stringify(times)} is at ${expectedTime}`, () => {
    assert.equal(calculateInsights(createOrders('time', times)).times.latestOrder.time, expectedTime);
  });
}

test('lateNightPercent counts 22:00 to 04:59 among the orders with a time', () => {
  const orders = createOrders('time', ['21:59', '22:00', '04:59', '05:00', null]);
  assert.equal(calculateInsights(orders).times.lateNightPercent, 50);
});

test('restaurants are grouped without case, accents or a branch suffix', () => {
  const orders = createOrders('restaurant', ['Café Roma (Bank St)', 'Wok', 'Café Roma', 'CAFE ROMA', null]);
  assert.deepEqual(calculateInsights(orders).restaurants, [
    { name: 'Café Roma', orderCount: 3, total: 90_00, percent: 75 },
    { name: 'Wok', orderCount: 1, total: 30_00, percent: 25 },
  ]);
});

test('cuisine shares exclude orders without a cuisine', () => {
  const { cuisines } = calculateInsights(createOrders('cuisine', ['Thai', 'Pizza', 'Pizza', null]));
  assert.deepEqual(
    cuisines.map(({ name, percent }) => `${name} ${percent}`),
    ['Pizza 67', 'Thai 33'],
  );
});

test('a tie in order count is broken by total, then by name', () => {
  const orders = [
    ...createOrders('cuisine', ['Pizza', 'Indian']),
    createOrder({ cuisine: 'Thai', total: 31_00 }),
  ];
  assert.deepEqual(
    calculateInsights(orders).cuisines.map(({ name }) => name),
    ['Thai', 'Indian', 'Pizza'],
  );
});

test('busiestWeekday is the weekday with the most orders', () => {
  const orders = createOrders('date', ['2027-01-01', '2027-01-02', '2027-01-08']);
  assert.equal(calculateInsights(orders).busiestWeekday.name, 'Friday');
});

test('busiestWeekday is null in a tie', () => {
  assert.equal(calculateInsights(createOrders('date', ['2027-01-01', '2027-01-02'])).busiestWeekday, null);
});

test('largestOrder has the highest total', () => {
  assert.equal(calculateInsights(createOrders('total', [10_00, 80_00, 20_00])).largestOrder.total, 80_00);
});

test('collapseRanking merges the tail into "Other"', () => {
  const { cuisines } = calculateInsights(
    createOrders('cuisine', ['Thai', 'Thai', 'Thai', 'Pizza', 'Indian']),
  );
  assert.deepEqual(collapseRanking(cuisines, 2), [
    { name: 'Thai', orderCount: 3, total: 90_00, percent: 60 },
    { name: 'Other', orderCount: 2, total: 60_00, percent: 40 },
  ]);
});

test('collapseRanking keeps a ranking of exactly maxLength entries', () => {
  const { cuisines } = calculateInsights(createOrders('cuisine', ['Pizza', 'Thai']));
  assert.equal(collapseRanking(cuisines, 2)[1].name, 'Thai');
});
