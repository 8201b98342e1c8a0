import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readFields } from './parseScreenText.js';

describe('parseScreenshot warnings on lists', () => {
  test('marks a failed payment as cancelled', () => {
    const screen = `
      *Dosa Corner          ₹300
      9 Dec · Delivered

      *Dosa Corner          ₹300
      9 Dec · Payment failed`;
    assert.deepEqual(readFields(screen, ['total', 'status'], { currency: 'INR', locale: 'en-IN' }), [
      [30000, 'completed'],
      [30000, 'cancelled'],
    ]);
  });

  test('flags only the order in another currency', () => {
    const screen = `
      *Dosa Corner          ₹250
      9 Dec · Delivered

      *Saffron              ₹400
      7 Dec · Delivered

      *Blue Door            AED 45.00
      2 Dec · Delivered`;
    assert.deepEqual(
      readFields(screen, ['currency', 'total', 'warnings'], { currency: 'INR', locale: 'en-IN' }),
      [
        ['INR', 25000, []],
        ['INR', 40000, []],
        ['AED', 4500, ['foreign_currency']],
      ],
    );
  });

  test('returns no total for an unsupported currency', () => {
    const screen = `
      *Blue Door            QAR 45.00
      Dec 2 · Delivered`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [
      [null, ['missing_total', 'foreign_currency']],
    ]);
  });

  test('keeps rows without dates', () => {
    const screen = `
      *Past orders

      *Blue Door            $21.50

      *Saffron              $18.00`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [
      [2150, ['missing_date']],
      [1800, ['missing_date']],
    ]);
  });

  test('flags an amount of low confidence', () => {
    const screen = `
      *Blue Door            ?$21.50
      Dec 9 · Delivered`;
    assert.deepEqual(readFields(screen, ['warnings']), [[['low_confidence']]]);
  });

  test('flags an amount that lacks the decimals of the other rows', () => {
    const screen = `
      *Blue Door            $215
      Dec 9 · Delivered

      *Saffron              $18.00
      Dec 2 · Delivered`;
    assert.deepEqual(readFields(screen, ['warnings']), [[['low_confidence']], [[]]]);
  });

  test('flags an amount that lacks the symbol of the other rows', () => {
    const screen = `
      *Dosa Corner          3,536
      9 Dec · Delivered

      *Saffron              ₹400
      7 Dec · Delivered`;
    assert.deepEqual(readFields(screen, ['warnings'], { currency: 'INR', locale: 'en-IN' }), [
      [['low_confidence']],
      [[]],
    ]);
  });

  test('flags an implausibly large total', () => {
    const screen = `
      *Blue Door            $2150
      Dec 9 · Delivered`;
    assert.deepEqual(readFields(screen, ['warnings']), [[['ambiguous_total']]]);
  });

  test('takes the lower of two adjacent prices with a warning', () => {
    const screen = `
      *Blue Door            $26.50 $21.50
      Dec 9 · Delivered`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[2150, ['ambiguous_total']]]);
  });

  test('keeps a partly refunded order with a warning', () => {
    const screen = `
      *Blue Door            $21.50
      Dec 9 · Delivered
      Refunded $3.00`;
    assert.deepEqual(readFields(screen, ['total', 'status', 'warnings']), [
      [2150, 'completed', ['ambiguous_total']],
    ]);
  });

  test('flags a row with an unknown status among delivered rows', () => {
    const screen = `
      *Blue Door            $21.50
      Dec 9 · Delivered

      *Saffron              $18.00
      Dec 2 · Abandoned

      *Taco Loco            $9.25
      Dec 1 · Delivered`;
    assert.deepEqual(readFields(screen, ['warnings']), [[[]], [['low_confidence']], [[]]]);
  });

  test('flags a row with two different days', () => {
    const screen = `
      *Blue Door            $21.50
      Dec 9 · Delivered
      Dec 2`;
    assert.deepEqual(readFields(screen, ['warnings']), [[['low_confidence']]]);
  });

  for (const status of [
    'Payment not completed',
    "We couldn't deliver this order",
    'Full refund',
    'Refund initiated',
  ]) {
    test(`marks "${status}" as cancelled`, () => {
      const screen = `
        *Blue Door
        Dec 9 · 2 items · $21.50
        ${status}`;
      assert.deepEqual(readFields(screen, ['status']), [['cancelled']]);
    });
  }

  test('flags a row whose unknown word differs from that of the other rows', () => {
    const screen = `
      *Pizza Place          $21.50
      Dec 9 · Terminée

      *Golden Wok           $18.00
      Dec 2 · Annulée

      *Taco Loco            $9.25
      Dec 1 · Terminée`;
    assert.deepEqual(readFields(screen, ['warnings']), [[[]], [['low_confidence']], [[]]]);
  });

  test('keeps a dated banner from shifting the year of later rows', () => {
    const screen = `
      *Pizza Place
      Dec 9 · $21.50

      Feb 7 · $9.99

      *Taco Loco
      Dec 1 · $9.25`;
    assert.deepEqual(readFields(screen, ['date']).at(-1), ['2026-12-01']);
  });

  test('flags a row whose name has a ride term', () => {
    const screen = `
      *Top Up Boba          $8.00
      Dec 9

      *Taco Loco            $9.25
      Dec 8`;
    assert.deepEqual(readFields(screen, ['restaurant', 'warnings']), [
      ['Top Up Boba', ['possibly_not_food']],
      ['Taco Loco', []],
    ]);
  });

  test('flags only the rows at an unclear boundary', () => {
    const screen = `
      1 item

      *Blue Door
      Dec 9 · $21.50
      2 items
      *Saffron
      Dec 2 · $18.00

      *Alder
      Dec 1 · $9.25

      *Quill
      Nov 28 · $8.00`;
    assert.deepEqual(readFields(screen, ['warnings']).slice(2), [[[]], [[]]]);
  });

  test('sums the item prices of a row without a total, with a warning', () => {
    const screen = `
      *Taco Loco            Dec 9

      Nachos                $6.00
      Bean Burrito          $8.00

      *Pizza Place          Dec 2

      Calzone               $11.00`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [
      [1400, ['ambiguous_total']],
      [1100, []],
    ]);
  });

  test('flags a lone order whose only amount stands beside an item', () => {
    const screen = `
      *Taco Loco
      Dec 9 · Delivered
      Nachos                $6.00`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[600, ['ambiguous_total']]]);
  });

  test('flags an unlabeled amount on an order page of more than 10 lines', () => {
    const screen = `
      *Taco Loco
      Dec 9 · Delivered${'\n      1x Nachos'.repeat(8)}
      $6.00`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[600, ['ambiguous_total']]]);
  });

  test('flags an amount whose symbol was read as a letter', () => {
    const screen = `
      *Taco Loco            e21.50
      Dec 9 · Delivered`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[2150, ['low_confidence']]]);
  });
});
