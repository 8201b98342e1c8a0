import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseScreenText, readFields } from './parseScreenText.js';

describe('parseScreenshot on the details of a receipt', () => {
  test('skips the service, a greeting and the courier for the name', () => {
    const screen = `
      *DoorDash
      *Enjoy, Priya

      Your Dasher
      *Jordan

      *Blue Door
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('reads a name after its label', () => {
    const screen = `
      *Acme Holdings Ltd
      Restaurant Name: Blue Door
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('reads a name below a line that ends in "from"', () => {
    const screen = `
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00

      Picked up at 18:10 from
      *Blue Door`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('reads a name that ends in "Restaurant"', () => {
    const screen = `
      *Blue Door Restaurant
      Mill Road
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door Restaurant']]);
  });

  test('infers the cuisine from the items', () => {
    const screen = `
      *Blue Door
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['cuisine']), [['Indian']]);
  });

  test('prefers the first date to the date of payment', () => {
    const screen = `
      *Blue Door
      Wednesday, Dec 9, 2026 at 12:20 AM
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00
      Visa 1881 · 12/8/26, 11:41 PM   $20.00`;
    assert.deepEqual(readFields(screen, ['date', 'time']), [['2026-12-09', '00:20']]);
  });

  test('does not take the time from the status bar', () => {
    const screen = `
      9:41                  80%
      *Blue Door
      Dec 9, 2026
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['time']), [[null]]);
  });

  test('keeps a receipt without a date', () => {
    const screen = `
      *Blue Door
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant', 'total', 'warnings']), [
      ['Blue Door', 2000, ['missing_date']],
    ]);
  });

  test('marks a cancelled order', () => {
    const screen = `
      *Your order was cancelled
      *Blue Door
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['status']), [['cancelled']]);
  });

  test('ignores a cancellation policy', () => {
    const screen = `
      *Blue Door
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00
      Orders cannot be cancelled`;
    assert.deepEqual(readFields(screen, ['status']), [['completed']]);
  });

  test('keeps an order page whose first screen has no amount', () => {
    const screen = `
      *Blue Door
      Order completed · Dec 9, 2026 at 8:15 PM

      Your order
      1   Lamb Korma
      2   Miso Soup`;
    assert.deepEqual(readFields(screen, ['restaurant', 'date', 'total', 'warnings']), [
      ['Blue Door', '2026-12-09', null, ['missing_total']],
    ]);
  });

  test('reads a name inside a sentence', () => {
    const screen = `
      Your order from Blue Door has been delivered
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('does not take the last line of a wrapped name for a label', () => {
    const screen = `
      *The Old Harbor Fish and Oyster
      *Restaurant
      Mill Road
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['The Old Harbor Fish and Oyster Restaurant']]);
  });

  test('skips the customer name that a greeting wraps onto', () => {
    const screen = `
      *Thanks for your order,
      *Jordan

      Blue Door
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('reads a name that ends in an exclamation mark', () => {
    const screen = `
      *Blue Door!
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door!']]);
  });

  test('reads a name beside a one-word label', () => {
    const screen = `
      *Nosh Runner
      Merchant              Blue Door
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('does not join a name with the value of the next label', () => {
    const screen = `
      Restaurant    Blue Door Kitchen
      Order no.                 77120
      Total                    $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door Kitchen']]);
  });

  test('ends a labeled name before the next label', () => {
    const screen = `
      Restaurant Name: Blue Door
      Restaurant Address: 12 Main Road
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('does not take a payment method for the name', () => {
    const screen = `
      Paid with Visa Ending in

      Blue Door
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('does not take a column heading for the name', () => {
    const screen = `
      Blue Door

      *Description:
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('reads a name without a free word', () => {
    const screen = `
      *The Food Store
      Lamb Korma            $20.00
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['The Food Store']]);
  });

  test('reads the name below a label that stands beside the bill', () => {
    const screen = `
      Booking code          Subtotal        $20.00
      Pickup location:      Platform fee    $1.00
      Blue Door             Total           $21.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('prefers a colored name to an address label of the same weight', () => {
    const screen = `
      *^Blue Door

      *Work
      Subtotal              $20.00
      Total                 $20.00`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('does not take a time near the top of a landscape image for the status bar', () => {
    const screen = `
      *Blue Door            Dec 9, 2026
                            7:12 PM
      Subtotal              $20.00
      Total                 $20.00`;
    assert.equal(parseScreenText(screen, {}, { width: 1600, height: 900 }).orders[0].time, '19:12');
  });
});
