import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { createOcrReader } from '../../readers/ocr/createOcrReader.js';
import { createBlankImage, renderTextImage } from '../support/renderTextImage.js';
import { runInParallel } from '../support/responses.js';

const OPTIONS = { currency: 'USD', locale: 'en-US', referenceDate: '2027-01-08' };

const pngImage = await renderTextImage(['Total $12.50']);
const reader = await createOcrReader();
after(() => reader.close());

function readFixture(fileName) {
  return readFileSync(new URL(`../fixtures/screenshots/${fileName}`, import.meta.url));
}

test('readOrders returns every row of an order list', async () => {
  const { orders } = await reader.readOrders(readFixture('us_rows_light.jpg'), OPTIONS);

  assert.deepEqual(
    orders.map(({ restaurant, date, total, status }) => [restaurant, date, total, status]),
    [
      ["McDonald's", '2026-12-21', 6930, 'completed'],
      ["Joe's Pizza & Pasta", '2026-12-13', 5164, 'completed'],
      ['Wingstop', '2026-12-09', 1893, 'cancelled'],
      ['Pho 88', '2026-12-05', 7730, 'cancelled'],
      ['Chipotle Mexican Grill', '2026-12-03', 7776, 'completed'],
      ['Taqueria El Sol', '2026-11-28', 3356, 'completed'],
      ['Thai Basil', '2026-11-26', 5534, 'completed'],
      ['Golden Wok', '2026-11-25', 6331, 'completed'],
    ],
  );
});

test('readOrders returns the total, fees and tips of a receipt with a struck-through fee', async () => {
  const { orders } = await reader.readOrders(readFixture('us_receipt_light.jpg'), OPTIONS);

  assert.deepEqual(
    orders.map(({ restaurant, total, fees, tips, warnings }) => ({
      restaurant,
      total,
      fees,
      tips,
      warnings,
    })),
    [{ restaurant: 'Chipotle Mexican Grill', total: 5704, fees: 683, tips: 600, warnings: [] }],
  );
});

test('readOrders returns not_orders for an image of other text', async () => {
  const image = await renderTextImage(['See you at the station']);

  assert.deepEqual(await reader.readOrders(image, OPTIONS), { orders: [], failureCode: 'not_orders' });
});

const UNREADABLE_FILES = {
  'an empty file': Buffer.alloc(0),
  'a text file': Buffer.from('Total $12.50'),
  'a truncated JPEG': readFixture('us_rows_light.jpg').subarray(0, 30_000),
  'a truncated PNG': pngImage.subarray(0, 1000),
  'an SVG': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"/>'),
  'a 1-pixel image': await createBlankImage(1, 1).png().toBuffer(),
};

for (const [description, file] of Object.entries(UNREADABLE_FILES)) {
  test(`readOrders returns unreadable for ${description}`, async () => {
    assert.deepEqual(await reader.readOrders(file, OPTIONS), { orders: [], failureCode: 'unreadable' });
  });
}

test('readOrders accepts 30 images at once when idle', async () => {
  await assert.doesNotReject(runInParallel(30, () => reader.readOrders(Buffer.alloc(0), OPTIONS)));
});

test('readIngredients returns only the ingredients that labels name', async () => {
  const image = await renderTextImage(['Skim milk', 'Temperature control']);

  assert.deepEqual(await reader.readIngredients(image, {}), { ingredients: ['milk'], failureCode: null });
});

test('readIngredients returns unreadable for a file that is not an image', async () => {
  const result = await reader.readIngredients(Buffer.from('milk'), {});

  assert.deepEqual(result, { ingredients: [], failureCode: 'unreadable' });
});
