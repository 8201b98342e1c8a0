import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readFields } from './parseScreenText.js';

describe('parseScreenshot on the bill of a receipt', () => {
  test('separates fees and tips from tax and discounts', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Steak Tips            $20.00
      Subtotal              $20.00
      Delivery Fee          $2.99
      Service fee with GST  $1.50
      Tax on fees           $0.40
      Delivery Discount     -$2.99
      Courier Tip           $3.00
      Total                 $24.90`;
    assert.deepEqual(readFields(screen, ['food_amount', 'fees', 'tips', 'total', 'warnings']), [
      [2000, 449, 300, 2490, []],
    ]);
  });

  test('counts a waived fee as 0', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Subtotal              $20.00
      Delivery              $2.99 Free
      Service Fee           $1.50 $0.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['fees', 'warnings']), [[0, []]]);
  });

  test('flags a total that differs from the sum of the lines', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Subtotal              $20.00
      Delivery Fee          $2.99
      Total                 $28.99`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[2899, ['sum_mismatch']]]);
  });

  test('accepts a total that is rounded to whole rupees', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Item Total            ₹410
      Platform fee          ₹12.40
      Bill Total            ₹422`;
    assert.deepEqual(readFields(screen, ['total', 'warnings'], { currency: 'INR', locale: 'en-IN' }), [
      [42200, []],
    ]);
  });

  test('accepts tax that is included in the prices', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Zwischensumme         21,00 €
      Lieferkosten          2,50 €
      MwSt. 7%              1,54 €
      Gesamt (inkl. MwSt.)  23,50 €`;
    assert.deepEqual(
      readFields(screen, ['total', 'fees', 'warnings'], { currency: 'EUR', locale: 'de-DE' }),
      [[2350, 250, []]],
    );
  });

  test('reads an unlabeled total that equals the sum', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Subtotal Pesanan      Rp40.000
      Biaya Layanan         Rp3.000
                            Rp43.000`;
    assert.deepEqual(readFields(screen, ['total', 'warnings'], { currency: 'IDR', locale: 'id-ID' }), [
      [4300000, []],
    ]);
  });

  test('reads a total above the items', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Total                 $22.99
      Lamb Korma            $20.00
      Subtotal              $20.00
      Delivery Fee          $2.99
      Visa 1881             $22.99`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[2299, []]]);
  });

  test('reads the overall total of a group order', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Ana
      Lamb Korma            12.00
      Total                 12.00
      Ben
      Miso Soup             8.00
      Total                 8.00
      Delivery              2.99
      Total sum             $22.99`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[2299, []]]);
  });

  test('reads the amount charged after a credit', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Subtotal              $20.00
      Delivery Fee          $2.99
      Total                 $22.99
      Credit                -$5.00
      Amount charged        $17.99`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[1799, []]]);
  });

  test('flags a tip below the total', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Subtotal              $20.00
      Total                 $20.00
      Tip                   $4.00`;
    assert.deepEqual(readFields(screen, ['warnings']), [[['ambiguous_total']]]);
  });

  test('uses the sum with a warning when the total is off screen', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Subtotal              $20.00
      Service Fee           $3.00
      Promotion             -$5.00`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[1800, ['ambiguous_total']]]);
  });

  test('flags a line that joins tax and fees', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Subtotal              $20.00
      Taxes & Other Fees    $4.10
      Total                 $24.10`;
    assert.deepEqual(readFields(screen, ['fees', 'warnings']), [[410, ['ambiguous_fees']]]);
  });

  test('reads fees before tax from a table with three decimals', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Item(s) Total       200.000  5.000  5.000  210.000
      Packaging Charge    20.000   0.500  0.500  21.000
      Total Value         220.000  5.500  5.500  231.000`;
    assert.deepEqual(
      readFields(screen, ['total', 'fees', 'warnings'], { currency: 'INR', locale: 'en-IN' }),
      [[23100, 2000, []]],
    );
  });

  test('reads a total without a symbol in the profile currency', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Total: 150.00`;
    assert.deepEqual(
      readFields(screen, ['total', 'currency', 'warnings'], { currency: 'INR', locale: 'en-IN' }),
      [[15000, 'INR', []]],
    );
  });

  test('reads a total with an unknown label when it equals the sum', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Subtotal              $20.00
      Minimum order fee     $2.00
      Member savings        -$1.00
      Couriertip            $3.00
      Bottom line           $24.00`;
    assert.deepEqual(readFields(screen, ['total', 'fees', 'tips', 'warnings']), [[2400, 200, 300, []]]);
  });

  test('reads a line labeled Food as the food amount', () => {
    const screen = `
      *Blue Door
      Food                  $20.00
      Delivery              $2.00
      Total                 $22.00`;
    assert.deepEqual(readFields(screen, ['food_amount']), [[2000]]);
  });

  test('counts a fee group and its indented lines once', () => {
    const screen = `
      *Blue Door
      Subtotal              $20.00
      Fees                  $3.00
        Service fee         $1.00
        Delivery fee        $2.00
      Total                 $23.00`;
    assert.deepEqual(readFields(screen, ['fees']), [[300]]);
  });

  test('adds up the subtotals of a group order', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      Pad Thai              $12.00
      Subtotal              $12.00
      Green Curry           $8.00
      Subtotal              $8.00
      Service fee           $2.00
      Total                 $22.00`;
    assert.deepEqual(readFields(screen, ['food_amount', 'warnings']), [[2000, []]]);
  });

  test('does not count the sum beside a person as an item', () => {
    const screen = `
      *Blue Door
      Dec 9, 2026
      *Mikko                $12.00
      Pad Thai              $12.00
      *Sara                 $8.00
      Green Curry           $8.00
      Service fee           $2.00
      Total                 $22.00`;
    assert.deepEqual(readFields(screen, ['food_amount', 'warnings']), [[2000, []]]);
  });

  test('reads "Total price" below the last charge as the total', () => {
    const screen = `
      *Taco Loco
      Dec 9, 2026
      Nachos                $6.00
      Delivery Fee          $2.00
      Total price           $8.00`;
    assert.deepEqual(readFields(screen, ['total', 'fees', 'warnings']), [[800, 200, []]]);
  });

  test('reads a total whose label was recognized as "Tota l"', () => {
    const screen = `
      *Taco Loco
      Dec 9, 2026
      Nachos                $6.00
      Tota l                $8.00`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[800, []]]);
  });
});
