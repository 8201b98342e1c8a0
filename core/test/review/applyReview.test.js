import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDaysToDate } from '../../dates/index.js';
import { sumAmounts } from '../../money/index.js';
import { MAX_ORDER_COUNT } from '../../orders/index.js';
import { applyReview, buildReview } from '../../review/index.js';
import {
  confirmDrafts,
  createCheckInOrder,
  createDrafts,
  createStoredOrder,
  FORM_FIELDS,
} from './support.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function createStoredOrders(orderCount) {
  return Array.from({ length: orderCount }, () => createStoredOrder({ date: '2020-01-01', total: 1 }));
}

test('applyReview stores only the counted rows, with the fields of a stored order', () => {
  const drafts = createDrafts([{}, { status: 'cancelled' }, { total: null }, { currency: 'AED' }]);
  assert.deepEqual(applyReview(buildReview(drafts, []), [], 'import-1'), [
    {
      ...FORM_FIELDS,
      id: drafts[0].id,
      source: 'screenshot',
      import_id: 'import-1',
      file_instant: null,
      unedited_fields: null,
    },
  ]);
});

test('applyReview replaces a check-in order under the same id', () => {
  const orders = confirmDrafts(createDrafts([{}]), [createCheckInOrder({ id: 'a' })]);
  assert.deepEqual(
    orders.map(({ id, source, total }) => [id, source, total]),
    [['a', 'screenshot', 3345]],
  );
});

test('applyReview keeps the id and source of an exported row', () => {
  const [order] = confirmDrafts(createDrafts([{ id: 'a', source: 'manual' }]));
  assert.deepEqual([order.id, order.source], ['a', 'manual']);
});

test('applyReview stores two exported rows with one id as two orders', () => {
  assert.equal(confirmDrafts(createDrafts([{ id: 'a' }, { id: 'a', total: 1 }])).length, 2);
});

test('an exported check-in order is not added beside the order that replaced it', () => {
  const checkInOrder = createCheckInOrder();
  const storedOrders = confirmDrafts(createDrafts([{}]), [checkInOrder]);
  assert.deepEqual(confirmDrafts(createDrafts([checkInOrder]), storedOrders), storedOrders);
});

test('an export of the stored orders changes nothing, check-in orders included', () => {
  const storedOrders = [createCheckInOrder(), createStoredOrder()];
  assert.deepEqual(confirmDrafts(createDrafts(storedOrders), storedOrders), storedOrders);
});

test('applyReview accepts a review that reaches MAX_ORDER_COUNT', () => {
  assert.equal(confirmDrafts(createDrafts([{}]), createStoredOrders(MAX_ORDER_COUNT - 1)).length, 10_000);
});

test('applyReview rejects a review that exceeds MAX_ORDER_COUNT', () => {
  assert.throws(() => confirmDrafts(createDrafts([{}, {}, {}]), createStoredOrders(MAX_ORDER_COUNT - 1)), {
    message: 'review exceeds MAX_ORDER_COUNT (10000) by 2',
  });
});

test('replacing a check-in order is allowed past MAX_ORDER_COUNT', () => {
  const storedOrders = [...createStoredOrders(MAX_ORDER_COUNT), createCheckInOrder()];
  assert.equal(buildReview(createDrafts([{}]), storedOrders).summary.excessCount, 0);
});

test('importing any document a second time changes nothing', () => {
  // Few distinct values, so that equal and incomplete rows are common.
  const row = fc.record({
    restaurant: fc.constantFrom('Golden Wok', 'Thai Basil', null),
    date: fc.constantFrom('2026-12-21', '2026-12-22', null),
    time: fc.constantFrom('12:10', '19:45', null),
    total: fc.constantFrom(1000, 2000),
    source: fc.constantFrom('screenshot', 'file'),
  });
  const property = fc.property(fc.array(row, { maxLength: 60, size: 'max' }), (rows) => {
    const storedOrders = confirmDrafts(createDrafts(rows));
    assert.equal(storedOrders.length, rows.length);
    assert.deepEqual(confirmDrafts(createDrafts(rows), storedOrders), storedOrders);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

/** Cuts `history` into images that each end with the next image's first row, less one field. */
function captureHistory(history, cutFields) {
  return cutFields.map((cutField, imageIndex) => {
    const [first, second, third, cutRow] = history.slice(imageIndex * 3);
    return [
      first,
      second,
      third,
      ...(cutRow ? [{ ...cutRow, [cutField]: null, warnings: ['cut_off'] }] : []),
    ];
  });
}

test('overlapping screenshots in any order give the total of the history, also when imported twice', () => {
  const property = fc.property(
    fc.array(
      fc.record({
        restaurant: fc.constantFrom('Golden Wok', 'Thai Basil'),
        total: fc.constantFrom(1000, 2001),
      }),
      { minLength: 12, maxLength: 12 },
    ),
    fc.array(fc.constantFrom('restaurant', 'date', 'total', 'time'), { minLength: 4, maxLength: 4 }),
    fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    (orders, cutFields, imageIndexes) => {
      const history = orders.map((order, index) => ({ ...order, date: addDaysToDate('2026-12-22', -index) }));
      const images = imageIndexes.map((imageIndex) => captureHistory(history, cutFields)[imageIndex]);
      const storedOrders = confirmDrafts(createDrafts(...images), confirmDrafts(createDrafts(...images)));
      assert.equal(
        sumAmounts(storedOrders.map(({ total }) => total)),
        sumAmounts(history.map(({ total }) => total)),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
