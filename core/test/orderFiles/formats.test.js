import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createFile,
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

test('Uber Eats item rows become one order whose repeated total counts once', () => {
  assert.deepEqual(parseLines(UBER_LINES.slice(0, 3)), {
    orders: [
      {
        id: null,
        source: 'file',
        format: 'uber_eats',
        image_index: 0,
        restaurant: 'Lantern Pizza',
        cuisine: 'Pizza',
        date: '2026-03-14',
        time: '23:41',
        file_instant: null,
        is_year_inferred: false,
        currency: 'USD',
        total: 2780,
        food_amount: null,
        fees: null,
        tips: null,
        status: 'completed',
        warnings: [],
      },
    ],
    failures: [],
  });
});

test('Request_Time_Local is not converted despite its Z suffix', () => {
  const { orders } = parseUberRows([{}], { timeZone: 'Asia/Tokyo' });
  assert.deepEqual(selectFields(orders, 'date', 'time'), [['2026-03-14', '23:41']]);
});

test('an order whose rows span two shards counts once', () => {
  const shards = [UBER_LINES.slice(0, 2), [UBER_HEADER, ...UBER_LINES.slice(2)]];
  const { orders } = parseFiles(shards.map((lines) => createFile(lines)));
  assert.deepEqual(selectFields(orders, 'image_index', 'total'), [
    [0, 2780],
    [1, 101905],
  ]);
});

test('equal orders placed seconds apart stay two orders', () => {
  const { orders } = parseUberRows([{}, { orderedAt: '2026-03-14T23:41:50.000Z' }]);
  assert.equal(orders.length, 2);
});

test('the rows of an order need not be adjacent', () => {
  const { orders } = parseLines([0, 1, 3, 2].map((index) => DOORDASH_LINES[index]));
  assert.deepEqual(selectFields(orders, 'total'), [[1760], [600]]);
});

test('the older Uber Eats export takes names from the restaurant file', () => {
  const { orders } = parseFiles([createFile(UBER_DETAILS_LINES), createFile(UBER_NAMES_LINES)]);
  assert.deepEqual(selectFields(orders, 'restaurant', 'total'), [
    ['Jade Wok', 2140],
    ['Taco Norte', 1200],
  ]);
});

test('the older Uber Eats export without the restaurant file warns missing_restaurant', () => {
  const [order] = parseLines(UBER_DETAILS_LINES).orders;
  assert.deepEqual([order.restaurant, order.total, order.warnings], [null, 2140, ['missing_restaurant']]);
});

test('UTC timestamps are converted with the offset in force on their date', () => {
  const { orders } = parseLines(UBER_DETAILS_LINES);
  assert.deepEqual(selectFields(orders, 'date', 'time'), [
    ['2020-12-31', '21:30'],
    ['2021-06-30', '22:30'],
  ]);
});

test('a UTC timestamp in the first local hour has hour 00', () => {
  const [order] = parseLines(UBER_DETAILS_LINES, { timeZone: 'America/Noronha' }).orders;
  assert.deepEqual([order.date, order.time], ['2021-01-01', '00:30']);
});

test('DoorDash line amounts are summed per delivery, with unknown fees', () => {
  const { orders } = parseLines(DOORDASH_LINES);
  assert.deepEqual(selectFields(orders, 'date', 'time', 'total', 'food_amount', 'fees'), [
    ['2026-06-19', '21:15', 1760, 1760, null],
    ['2026-05-02', '12:00', 600, 600, null],
  ]);
});

test('DoorDash orders take the profile currency', () => {
  const [order] = parseLines(DOORDASH_LINES, { currency: 'AUD' }).orders;
  assert.deepEqual([order.currency, order.warnings], ['AUD', []]);
});

for (const deliveryCell of ['', '"\\N"']) {
  test(`DoorDash rows with DELIVERY_TIME [${deliveryCell}] are separate cancelled orders`, () => {
    const { orders } = parseLines([
      ...DOORDASH_LINES,
      `Single,Harbor Burgers,6,1,6,2026-05-02 15:30:00,${deliveryCell},`,
      `Double,Harbor Burgers,7,1,7,2026-04-09 16:00:00,${deliveryCell},`,
    ]);
    assert.deepEqual(selectFields(orders.slice(2), 'status', 'total'), [
      ['cancelled', 600],
      ['cancelled', 700],
    ]);
  });
}

test('a DoorDash file without any delivery time has completed orders, grouped by creation time', () => {
  const { orders } = parseLines([
    DOORDASH_LINES[0],
    'Single,Harbor Burgers,6,1,6,2026-05-02 16:00:00,,',
    'Double,Harbor Burgers,7,1,7,2026-05-09 16:00:00,,',
  ]);
  assert.deepEqual(selectFields(orders, 'status', 'total'), [
    ['completed', 600],
    ['completed', 700],
  ]);
});

test('a negative DoorDash line reduces its order', () => {
  const { orders } = parseLines(DOORDASH_LINES.map((line) => line.replace(',1,3.1,', ',1,-3.1,')));
  assert.equal(orders[0].total, 1140);
});

test('cuisine is inferred from items when the name gives none', () => {
  assert.equal(parseUberRows([{ restaurant: 'Number Nine' }]).orders[0].cuisine, 'Pizza');
});

for (const status of ['canceled', 'CANCELLED', 'unfulfilled', 'failed', 'refunded']) {
  test(`status ${status} gives a cancelled order that needs no total`, () => {
    const { orders } = parseUberRows([{ status, total: '' }]);
    assert.deepEqual(selectFields(orders, 'status', 'warnings'), [['cancelled', []]]);
  });
}

test('a completed order without a price has a null total and warns missing_total', () => {
  const { orders, failures } = parseUberRows([{ total: '' }]);
  assert.deepEqual(selectFields(orders, 'total', 'warnings'), [[null, ['missing_total']]]);
  assert.deepEqual(failures, []);
});

test('rows of one order with different totals warn ambiguous_total', () => {
  const { orders } = parseUberRows([{}, { total: '31.00' }]);
  assert.deepEqual(selectFields(orders, 'total', 'warnings'), [[2780, ['ambiguous_total']]]);
});

test('a foreign order keeps its own minor units and warns foreign_currency', () => {
  const { orders } = parseUberRows([{ total: '2400.0', currency: 'JPY' }]);
  assert.deepEqual(selectFields(orders, 'currency', 'total', 'warnings'), [
    ['JPY', 2400, ['foreign_currency']],
  ]);
});

test('a blank currency cell takes the only currency of the file', () => {
  const { orders } = parseUberRows([{ currency: 'GBP' }, { restaurant: 'Jade Wok', currency: '' }]);
  assert.equal(orders[1].currency, 'GBP');
});

test('a file passed twice gives its orders and failures once', () => {
  const file = createFile([...DOORDASH_LINES, 'Fries,Harbor']);
  const { orders, failures } = parseFiles([file, file]);
  assert.deepEqual(selectFields(orders, 'total'), [[1760], [600]]);
  assert.equal(failures.length, 1);
});
