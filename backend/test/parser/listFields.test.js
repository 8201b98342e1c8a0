import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readFields } from './parseScreenText.js';

describe('parseScreenshot on the names and amounts of list rows', () => {
  test('prefers the text that starts each row for the name', () => {
    const screen = `
      Past orders

                                    Blue Door
      Cobb Salad
      Dec 9 · $21.50

                                    Green Gate
      Steak Frites
      Dec 2 · $18.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door'], ['Green Gate']]);
  });

  test('prefers a labeled name to heavier text', () => {
    const screen = `
      Restaurant: Blue Door
      *Cobb Salad
      Dec 9 · $21.50 · Delivered

      Restaurant: Green Gate
      *Steak Frites
      Dec 2 · $18.00 · Delivered`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door'], ['Green Gate']]);
  });

  test('keeps a label word that starts only one name', () => {
    const screen = `
      *From The Ashes
      Dec 9 · $21.50 · Delivered

      *Green Gate
      Dec 2 · $18.00 · Delivered`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['From The Ashes'], ['Green Gate']]);
  });

  test('ignores the sum beside a month heading', () => {
    const screen = `
      *December 2026        2 orders · $50.00
      *Blue Door            $21.50
      Dec 9 · Delivered`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[2150, []]]);
  });

  test('reads fee and tip fields', () => {
    const screen = `
      *Blue Door            $21.50
      Dec 9 · Delivered
      Fees $3.09 · Tip $2.00

      *Green Gate           $18.00
      Dec 2 · Delivered
      $0 delivery fee

      *Taco Loco            $9.25
      Dec 1 · Delivered
      Fees $1.50`;
    assert.deepEqual(readFields(screen, ['fees', 'tips']), [
      [309, 200],
      [null, null],
      [150, null],
    ]);
  });

  test('reads a total beside the order type "Delivery"', () => {
    const screen = `
      *Blue Door
      Dec 9 · Delivery      $21.50`;
    assert.deepEqual(readFields(screen, ['total']), [[2150]]);
  });

  test('separates fields that dashes join', () => {
    const screen = `
      Past orders

      12/9/2026 - Blue Door - $21.50`;
    assert.deepEqual(readFields(screen, ['date', 'restaurant', 'total']), [
      ['2026-12-09', 'Blue Door', 2150],
    ]);
  });

  test('takes the year from a year heading', () => {
    const screen = `
      *2024

      *Blue Door            $21.50
      Dec 9 · Delivered`;
    assert.deepEqual(readFields(screen, ['date']), [['2024-12-09']]);
  });

  test('flags a last card whose labeled total is below the screen', () => {
    const screen = `
      *Blue Door
      Dec 9 · Delivered
      Food                  $20.00
      Total                 $21.50

      *Green Gate
      Dec 2 · Delivered
      Food                  $18.00`;
    assert.deepEqual(readFields(screen, ['warnings']), [[[]], [['cut_off']]]);
  });
});
