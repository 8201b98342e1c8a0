import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readFields } from './parseScreenText.js';

describe('parseScreenshot on the dates of list rows', () => {
  test('applies a day heading to every row below it', () => {
    const screen = `
      *Yesterday
      *Blue Door            $21.50
      2 items

      *Saffron              $18.00
      1 item


      *Monday
      *Taco Loco            $9.25
      1 item`;
    assert.deepEqual(readFields(screen, ['restaurant', 'date']), [
      ['Blue Door', '2027-01-07'],
      ['Saffron', '2027-01-07'],
      ['Taco Loco', '2027-01-04'],
    ]);
  });

  test('takes the year from a month heading', () => {
    const screen = `
      *March 2024

      *Taco Loco            $9.25
      Mar 3 · Delivered`;
    assert.deepEqual(readFields(screen, ['date', 'is_year_inferred']), [['2024-03-03', false]]);
  });

  test('joins a time that wraps before its PM', () => {
    const screen = `
      *Blue Door
      2 items for $21.50 · Dec 9 at 8:37
      PM · View receipt`;
    assert.deepEqual(readFields(screen, ['time']), [['20:37']]);
  });

  test('joins the month and the day of a calendar tile', () => {
    const screen = `
      DEC     *Blue Door      $21.50
      *19     Delivered`;
    assert.deepEqual(readFields(screen, ['date']), [['2026-12-19']]);
  });

  test('reads rows that print their date twice', () => {
    const screen = `
      *Blue Door          Delivered on Dec 9
      $21.50
      Ordered on Dec 9

      *Saffron            Delivered on Dec 2
      $18.00
      Ordered on Dec 2`;
    assert.deepEqual(readFields(screen, ['date', 'total', 'warnings']), [
      ['2026-12-09', 2150, []],
      ['2026-12-02', 1800, []],
    ]);
  });

  test('separates a name from a date cell in the same text box', () => {
    const screen = `
      *Orders
      12/9/2026  Blue Door     $21.50
      12/2/2026  Saffron       $18.00
      11/28/2026 Willow        $9.25`;
    assert.deepEqual(readFields(screen, ['restaurant', 'date']), [
      ['Blue Door', '2026-12-09'],
      ['Saffron', '2026-12-02'],
      ['Willow', '2026-11-28'],
    ]);
  });

  test('keeps a row whose yearless date runs into its name', () => {
    const screen = `
      *Orders
      Dec 9  Blue Door     $21.50
      Dec 2  Saffron       $18.00
      Nov 28 Willow        $9.25`;
    assert.deepEqual(readFields(screen, ['total']), [[2150], [1800], [925]]);
  });
});
