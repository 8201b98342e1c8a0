import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readFields } from './parseScreenText.js';

describe('parseScreenshot on list rows at the edge of the screen', () => {
  test('flags a row whose name is above the screen', () => {
    const screen = `
      Dec 9 · $21.50

      *Saffron
      Dec 2 · $18.00 · 1 item`;
    assert.deepEqual(readFields(screen, ['restaurant', 'warnings']), [
      [null, ['cut_off', 'missing_restaurant']],
      ['Saffron', []],
    ]);
  });

  test('does not give the status of a cut-off row to the next row', () => {
    const screen = `
      Cancelled

      *Blue Door
      Dec 9 · $21.50 · 2 items

      *Saffron
      Dec 2 · $18.00 · 1 item`;
    assert.deepEqual(readFields(screen, ['status']), [['completed'], ['completed']]);
  });

  test('flags a last row whose status line may be below the screen', () => {
    const screen = `
      *Blue Door
      Dec 9 · $21.50 · 2 items
      Cancelled

      *Saffron
      Dec 2 · $18.00 · 1 item`;
    assert.deepEqual(readFields(screen, ['warnings']), [[[]], [['cut_off']]]);
  });

  test('does not take an item price for a total that is below the screen', () => {
    const screen = `
      *Blue Door            Dec 9
      Lemonade              $3.00
      *Order total          *$21.50

      *Saffron              Dec 2
      Lamb Korma            $15.00`;
    assert.deepEqual(readFields(screen, ['total']), [[2150], [null]]);
  });

  test('keeps a misread cut-off date from shifting the year of later rows', () => {
    const screen = `
      ~Jan 28 · $21.50

      *Saffron
      Dec 2 · $18.00 · 1 item`;
    assert.deepEqual(readFields(screen, ['date']), [['2026-01-28'], ['2026-12-02']]);
  });

  test('flags a last row with no room for a status line when no row has a status', () => {
    const screen = `${'\n'.repeat(39)}
      *Blue Door
      Dec 9 · $21.50

      *Saffron
      Dec 2 · $18.00`;
    assert.deepEqual(readFields(screen, ['warnings']), [[[]], [['cut_off']]]);
  });
});
