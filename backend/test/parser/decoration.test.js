import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseScreenText, readFields } from './parseScreenText.js';

describe('parseScreenshot on bars and logos', () => {
  test('ignores the Cart link in the menu of a website', () => {
    const screen = `
      Home    Cart    My orders    Sign out

      *Taco Loco
      Dec 9 · $9.25`;
    assert.deepEqual(readFields(screen, ['restaurant', 'total']), [['Taco Loco', 925]]);
  });

  test("takes no time from a desktop's taskbar", () => {
    const screen = `
      *Taco Loco
      Dec 9 · $9.25 · Delivered${'\n'.repeat(18)}${'14:05'.padStart(95)}`;
    const [order] = parseScreenText(screen, {}, { width: 1920, height: 1080 }).orders;
    assert.equal(order.time, null);
  });

  test('keeps a checkout button that shares the bottom line with a sentence', () => {
    const screen = `
      *Taco Loco
      Total                 $9.25
      Made with slow cooked pork and lime    Add    Checkout`;
    assert.equal(parseScreenText(screen, {}, { width: 1920, height: 200 }).failureCode, 'not_orders');
  });

  test('keeps a short name above indented items', () => {
    const screen = `
      *Taco Loco              Dec 9

            Nachos            $6.00

      *Uno                    Dec 2

            Calzone           $11.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Taco Loco'], ['Uno']]);
  });
});
