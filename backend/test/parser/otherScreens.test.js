import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseScreenText, readFields } from './parseScreenText.js';

const SCREENS_WITHOUT_ORDERS = {
  'a cart': `
    *Dosa Corner
    Masala Dosa           ₹180
    Item Total            ₹180
    Delivery Fee          ₹30
    To Pay                ₹210`,
  'a checkout with a date': `
    *Taco Loco
    Delivery · Jan 8, 6:45pm
    Subtotal              $20.00
    Total                 $20.00
    *Complete order`,
  'a checkout whose button reads Next': `
    *Order Summary
    Subtotal              $20.00
    Total                 $20.00
    *Next`,
  'a checkout that says who delivers': `
    *Taco Loco
    Delivered by Grubhub
    Subtotal              $20.00
    Total                 $20.00
    *Place order`,
  'a checkout that offers a receipt': `
    *Taco Loco
    Subtotal              $20.00
    Total                 $20.00
    Email me a receipt
    *Place order`,
  'a menu with opening hours': `
    *Taco Loco
    Delivery · Today 10:00

    *Carnitas Taco
    $4.50

    *Bean Burrito
    $8.00

    *Nachos
    $6.00`,
  'a bank statement': `
    *Transactions
    *Pizza Place          -$21.50
    Dec 9

    *Taco Loco            -$9.25
    Dec 2`,
  'a bank statement without a heading': `
    *Pizza Place          -$21.50
    Dec 9

    *City Parking         -$9.25
    Dec 2`,
  'a chat': `
    Yesterday 7:42 PM
    That pizza was great but cost me $21.50
    Delivered`,
  'a dine-in bill': `
    *Taco Loco
    Server: Ana           12/09/2026
    Subtotal              20.00
    Tax                   1.60
    Total                 21.60`,
  'a ride receipt': `
    Dec 9, 2026
    Trip fare             $14.00
    Booking Fee           $2.00
    Total                 $16.00`,
  'a checkout with a wallet button': `
    *Taco Loco
    Subtotal              $20.00
    Total                 $20.00
    *Pay with Apple Pay`,
  'a chat with an amount in a short message': `
    *Sam
    Yesterday 7:42 PM
    Sure, sending $23.25 now
    Delivered`,
  "a courier's earnings": `
    *Earnings

    *Taco Loco            $7.25
    Delivery · Jan 3

    *Pizza Place          $8.25
    Delivery · Jan 2`,
  "a shop's order history": `
    *Your orders

    *Desk Lamp            $12.99
    Delivered Dec 12
    Return or replace items`,
  'a voucher list': `
    *Taco Loco            $5.00
    Use by Jan 28, 2027

    *Pizza Place          $6.00
    Use by Jan 27, 2027`,
  'an item page': `
    *Carnitas Taco        $4.50
    Ordered Dec 12
    Add 1 to order`,
  'a membership bill': `
    Monthly plan          $9.99
    Total                 $9.99
    Next billing date Feb 2, 2027`,
  'a checkout whose next step reads Order placed': `
    *Checkout
    Basket     Payment     Order placed
    Subtotal              $20.00
    Total                 $20.00
    *Place order`,
  'a checkout whose button is off screen': `
    Subtotal              $20.00
    Total                 $20.00
    *Choose payment`,
  'a cart with only a subtotal': `
    *Carnitas Taco
    *Bean Burrito
    Subtotal              $12.50`,
  'a list of credits': `
    *Sam Okafor           +$21.50
    Dec 9

    *Ana Ruiz             +$9.25
    Dec 2`,
  'a bank statement with one order term': `
    *Pizza Place          -$21.50
    Dec 9 · Delivery

    *Alder                -$9.25
    Dec 2

    *Blue Door            -$4.00
    Dec 1`,
  'a utility bill': `
    *Northern Grid
    Dec 1, 2026
    Electricity           $60.00
    Tax                   $3.00
    Total                 $63.00`,
  'an empty history': `
    *Past orders
    Nothing here yet`,
};

describe('parseScreenshot on screens without orders', () => {
  for (const [subject, screen] of Object.entries(SCREENS_WITHOUT_ORDERS)) {
    test(`returns not_orders for ${subject}`, () => {
      assert.deepEqual(parseScreenText(screen), { orders: [], failureCode: 'not_orders' });
    });
  }

  test('returns unreadable when there is no text', () => {
    assert.deepEqual(parseScreenText(''), { orders: [], failureCode: 'unreadable' });
  });

  test('returns unreadable above 2,500 phrases', () => {
    const screen = `${'ab · '.repeat(51)}\n`.repeat(50);
    assert.equal(parseScreenText(screen).failureCode, 'unreadable');
  });

  test('reads a list under a floating cart button', () => {
    const screen = `
      *Taco Loco
      Dec 9 · $9.25 · Delivered

      View cart`;
    assert.equal(parseScreenText(screen).orders.length, 1);
  });

  test('reads a history with one unrelated term', () => {
    const screen = `
      *Past orders

      *Road Trip Diner
      Dec 9 · $9.25`;
    assert.equal(parseScreenText(screen).orders.length, 1);
  });

  test('reads a scrolled list whose only order term is a fee', () => {
    const screen = `
      *Blue Door            $21.50
      Dec 9                 incl. $4.20 fees`;
    assert.equal(parseScreenText(screen).orders.length, 1);
  });

  test('reads a scrolled list without an order term or a food word', () => {
    const screen = `
      *Blue Door            $21.50
      Dec 9

      *Alder                $9.25
      Dec 2`;
    assert.deepEqual(readFields(screen, ['restaurant', 'warnings']), [
      ['Blue Door', []],
      ['Alder', []],
    ]);
  });

  test('reads a scrolled list with an unrelated term in a name', () => {
    const screen = `
      *Flight Club          $21.50
      Dec 9

      *Alder                $9.25
      Dec 2`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Flight Club'], ['Alder']]);
  });

  test('flags the rows without a cuisine when a list names another purchase and no order term', () => {
    const screen = `
      *City Parking         $6.00
      Dec 9

      *Pizza Place          $21.50
      Dec 4

      *Alder                $9.25
      Dec 2`;
    assert.deepEqual(readFields(screen, ['restaurant', 'warnings']), [
      ['City Parking', ['possibly_not_food']],
      ['Pizza Place', []],
      ['Alder', ['possibly_not_food']],
    ]);
  });

  test('ignores the name of another purchase in a list with an order term', () => {
    const screen = `
      *Fuel Stop
      Dec 9 · $9.25 · Delivered`;
    assert.deepEqual(readFields(screen, ['restaurant', 'warnings']), [['Fuel Stop', []]]);
  });
});
