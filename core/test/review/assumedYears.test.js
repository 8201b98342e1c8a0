import assert from 'node:assert/strict';
import { test } from 'node:test';
import { carryYears, listAssumedYears, shiftImageYear } from '../../review/index.js';
import { confirmDrafts, createDrafts, createStoredOrder } from './support.js';

function createYearlessRows(...dates) {
  return dates.map((date) => ({ date, is_year_inferred: true }));
}

function listYears(drafts) {
  return drafts.map((draft) => Number(draft.date.slice(0, 4)));
}

// Three overlapping screenshots of one history, each read alone on 2027-01-08.
const NEWEST_IMAGE = createYearlessRows('2026-06-01', '2026-02-10', '2025-12-20');
const MIDDLE_IMAGE = createYearlessRows('2026-12-20', '2026-04-04', '2025-11-11');
const OLDEST_IMAGE = createYearlessRows('2026-11-11', '2026-09-09');

test('carryYears moves an image back to the year of the row that it shares with a newer image', () => {
  const drafts = carryYears(createDrafts(NEWEST_IMAGE, MIDDLE_IMAGE), []);
  assert.deepEqual(listYears(drafts), [2026, 2026, 2025, 2025, 2025, 2024]);
});

test('carryYears follows a chain of overlaps against the picker order', () => {
  const drafts = carryYears(createDrafts(OLDEST_IMAGE, MIDDLE_IMAGE, NEWEST_IMAGE), []);
  assert.deepEqual(listYears(drafts), [2024, 2024, 2025, 2025, 2024, 2026, 2026, 2025]);
});

test('carryYears leaves an image without an overlap unchanged', () => {
  const drafts = createDrafts(NEWEST_IMAGE, OLDEST_IMAGE);
  assert.deepEqual(carryYears(drafts, []), drafts);
});

test('carryYears takes the printed year of a matching receipt', () => {
  const drafts = carryYears(createDrafts(OLDEST_IMAGE, [{ date: '2023-09-09' }]), []);
  assert.deepEqual(listYears(drafts), [2023, 2023, 2023]);
});

test('carryYears continues from the orders of an earlier import', () => {
  const storedOrders = confirmDrafts(createDrafts(NEWEST_IMAGE));
  assert.deepEqual(listYears(carryYears(createDrafts(MIDDLE_IMAGE), storedOrders)), [2025, 2025, 2024]);
});

test('carryYears ignores one equal order a year earlier when the rows around it differ', () => {
  const storedOrders = ['2025-12-30', '2025-12-20', '2025-11-01'].map((date) => createStoredOrder({ date }));
  const drafts = createDrafts(createYearlessRows('2026-12-24', '2026-12-20', '2026-12-12'));
  assert.deepEqual(carryYears(drafts, storedOrders), drafts);
});

test('carryYears takes the year of a file that shares several rows with lower totals', () => {
  const storedOrders = ['2023-11-11', '2023-09-09'].map((date) =>
    createStoredOrder({ date, source: 'file', total: 2400 }),
  );
  assert.deepEqual(listYears(carryYears(createDrafts(OLDEST_IMAGE), storedOrders)), [2023, 2023]);
});

test('carryYears ignores a file that shares one row with a different total', () => {
  const storedOrders = [createStoredOrder({ date: '2023-11-11', source: 'file', total: 2400 })];
  assert.deepEqual(listYears(carryYears(createDrafts(OLDEST_IMAGE), storedOrders)), [2026, 2026]);
});

test('carryYears never moves an image later than the reader assumed', () => {
  const drafts = createDrafts(NEWEST_IMAGE);
  assert.deepEqual(carryYears(drafts, [createStoredOrder({ date: '2026-12-20' })]), drafts);
});

test('importing an image again after its year was changed adds nothing', () => {
  const drafts = createDrafts(OLDEST_IMAGE);
  const storedOrders = confirmDrafts(shiftImageYear(drafts, drafts[0].document_id, -2));
  assert.deepEqual(confirmDrafts(createDrafts(OLDEST_IMAGE), storedOrders), storedOrders);
});

test('shiftImageYear changes only the inferred dates of the image', () => {
  const drafts = createDrafts([{ date: '2027-01-07' }, ...OLDEST_IMAGE], NEWEST_IMAGE);
  const expectedYears = [2027, 2025, 2025, 2026, 2026, 2025];
  assert.deepEqual(listYears(shiftImageYear(drafts, drafts[0].document_id, -1)), expectedYears);
});

test('shiftImageYear moves overlapping images together', () => {
  const drafts = carryYears(createDrafts(MIDDLE_IMAGE, OLDEST_IMAGE), []);
  assert.deepEqual(
    listYears(shiftImageYear(drafts, drafts[0].document_id, -1)),
    [2025, 2025, 2024, 2024, 2024],
  );
});

test('shiftImageYear moves 29 February to 28 February in a common year', () => {
  const drafts = createDrafts(createYearlessRows('2024-02-29'));
  assert.equal(shiftImageYear(drafts, drafts[0].document_id, -1)[0].date, '2023-02-28');
});

test('listAssumedYears gives the date range of each image with inferred years', () => {
  const drafts = createDrafts(OLDEST_IMAGE, [{}]);
  assert.deepEqual(listAssumedYears(drafts, '2027-01-08'), [
    {
      documentId: drafts[0].document_id,
      startDate: '2026-09-09',
      endDate: '2026-11-11',
      canMoveLater: false,
    },
  ]);
});

test('listAssumedYears allows a later year only when no overlapping image would pass today', () => {
  const drafts = carryYears(createDrafts(NEWEST_IMAGE, MIDDLE_IMAGE, createYearlessRows('2025-03-03')), []);
  assert.deepEqual(
    listAssumedYears(drafts, '2027-01-08').map((image) => image.canMoveLater),
    [false, false, true],
  );
});
