import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseScreenText, readFields } from './parseScreenText.js';

describe('parseScreenshot on list layouts', () => {
  test('returns the extracted-order shape', () => {
    const screen = `
      9:41                            5G 80%
      *Past orders

      *Golden Wok
      3 items · $33.45
      Dec 22 at 11:41 PM · Completed`;
    assert.deepEqual(parseScreenText(screen), {
      orders: [
        {
          restaurant: 'Golden Wok',
          cuisine: 'Chinese',
          date: '2026-12-22',
          time: '23:41',
          is_year_inferred: true,
          currency: 'USD',
          total: 3345,
          food_amount: null,
          fees: null,
          tips: null,
          status: 'completed',
          warnings: [],
        },
      ],
      failureCode: null,
    });
  });

  test('reads rows whose name is the last line', () => {
    const screen = `
      Dec 9            Delivered
      $21.50
      *Blue Door

      Dec 2            Delivered
      $18.00
      *Saffron`;
    assert.deepEqual(readFields(screen, ['restaurant', 'date', 'total']), [
      ['Blue Door', '2026-12-09', 2150],
      ['Saffron', '2026-12-02', 1800],
    ]);
  });

  test('splits evenly spaced rows before each name', () => {
    const screen = `
      *Orders
      *Blue Door
      Dec 9 · $21.50
      *Saffron
      Dec 2 · $18.00`;
    assert.deepEqual(readFields(screen, ['restaurant', 'date', 'total']), [
      ['Blue Door', '2026-12-09', 2150],
      ['Saffron', '2026-12-02', 1800],
    ]);
  });

  test('reads a table with one line per order', () => {
    const screen = `
      *Orders
      Dec 9     Blue Door     $21.50
      Dec 2     Saffron       $18.00`;
    assert.deepEqual(readFields(screen, ['restaurant', 'date', 'total']), [
      ['Blue Door', '2026-12-09', 2150],
      ['Saffron', '2026-12-02', 1800],
    ]);
  });

  test('applies a status heading to every row below it', () => {
    const screen = `
      *Completed

      *Blue Door
      Dec 9 · $21.50 · 2 items

      *Cancelled

      *Saffron
      Dec 2 · $18.00 · 1 item

      *Taco Loco
      Dec 1 · $9.25 · 1 item`;
    assert.deepEqual(readFields(screen, ['status']), [['completed'], ['cancelled'], ['cancelled']]);
  });

  test('joins a wrapped name', () => {
    const screen = `
      *The Old Harbor Fish and Oyster
      *Restaurant
      Dec 9 · $21.50 · Delivered`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['The Old Harbor Fish and Oyster Restaurant']]);
  });

  test('separates a status from the name that it touches', () => {
    const screen = `
      *The Old Harbor Fish Bar Cancelled
      Dec 9 · $21.50`;
    assert.deepEqual(readFields(screen, ['restaurant', 'status']), [
      ['The Old Harbor Fish Bar', 'cancelled'],
    ]);
  });

  test('takes the labeled total of a card with item prices', () => {
    const screen = `
      *Blue Door            Dec 9
      Steak Tips            $14.00
      Lemonade              $3.00
      *Total                *$21.50

      *Saffron              Dec 2
      Lamb Korma            $15.00
      *Order total          *$18.00`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [
      [2150, []],
      [1800, []],
    ]);
  });

  test('reads the fees of cards whose lines add up', () => {
    const screen = `
      *Blue Door            Dec 9
      Subtotal              $19.00
      Delivery fee          $2.50
      *Total                *$21.50

      *Saffron              Dec 2
      Subtotal              $17.00
      Delivery fee          $1.00
      *Total                *$18.00`;
    assert.deepEqual(readFields(screen, ['total', 'fees']), [
      [2150, 250],
      [1800, 100],
    ]);
  });

  test('ignores banners, savings, ratings and distances', () => {
    const screen = `
      *Get $10.00 off your next order
      Ends Jan 31

      *Blue Door
      4.75 ★ · 2.50 km
      Dec 9 · $21.50 · Delivered
      You saved $3.00`;
    assert.deepEqual(readFields(screen, ['restaurant', 'date', 'total', 'warnings']), [
      ['Blue Door', '2026-12-09', 2150, []],
    ]);
  });

  test('ignores filter tabs named after statuses', () => {
    const screen = `
      Completed        Cancelled
      *Blue Door
      Dec 9 · $21.50 · 2 items`;
    assert.deepEqual(readFields(screen, ['status']), [['completed']]);
  });

  test('omits a row with a ride button', () => {
    const screen = `
      *Ride to Airport      $31.00
      Dec 9, 10:15
      Rebook

      *Taco Loco            $9.25
      Dec 8, 19:30`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Taco Loco']]);
  });

  test('keeps two equal rows as two orders', () => {
    const screen = `
      *Taco Loco
      Dec 9 · $9.25

      *Taco Loco
      Dec 9 · $9.25`;
    assert.deepEqual(readFields(screen, ['restaurant', 'total']), [
      ['Taco Loco', 925],
      ['Taco Loco', 925],
    ]);
  });

  test('reads German rows', () => {
    const screen = `
      *Curry 36
      Storniert · 3. März 2026
      2 Artikel · 23,50 €`;
    assert.deepEqual(
      readFields(screen, ['restaurant', 'date', 'total', 'status'], { currency: 'EUR', locale: 'de-DE' }),
      [['Curry 36', '2026-03-03', 2350, 'cancelled']],
    );
  });

  test('reads Indonesian rows with a dotted time and no symbol', () => {
    const screen = `
      *Sate Pasar Minggu        54.500
      Selasa, 05 Jan, 19.42
      Selesai`;
    assert.deepEqual(
      readFields(screen, ['restaurant', 'date', 'time', 'total'], { currency: 'IDR', locale: 'id-ID' }),
      [['Sate Pasar Minggu', '2027-01-05', '19:42', 5450000]],
    );
  });

  for (const name of [
    'Ruby Tuesday',
    'Total Wings',
    'Pho 88',
    'Subway #20417',
    'May 5 Cantina',
    '4 July Cafe',
    'Delivered Fresh',
    '$5 Pizza',
    'Joy Ride Tacos',
    '1947',
    'The Food Store',
    'Home',
    'A2B',
  ]) {
    test(`reads "${name}" as a name, not as another field`, () => {
      const screen = `
        *Blue Door
        Dec 9 · $21.50 · 2 items

        *${name}
        Dec 2 · $18.00 · 1 item`;
      assert.deepEqual(readFields(screen, ['restaurant', 'date', 'total'])[1], [name, '2026-12-02', 1800]);
    });
  }

  test('ignores the text of a logo', () => {
    const screen = `
      *BLU   Blue Door
             Dec 9 · $21.50 · Delivered`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Blue Door']]);
  });

  test('reads a status above the date that starts its row', () => {
    const screen = `
      Dec 9
      *Blue Door
      $21.50

      Canceled
      Dec 2
      *Saffron
      $18.00

      Dec 1
      *Alder
      $9.25`;
    assert.deepEqual(readFields(screen, ['date', 'status']), [
      ['2026-12-09', 'completed'],
      ['2026-12-02', 'cancelled'],
      ['2026-12-01', 'completed'],
    ]);
  });

  test('splits one-line rows that have neither a name nor a date', () => {
    const screen = `
      Nachos x 2       $12.00    Delivered
      Churros x 3      $7.50     Delivered
      Calzone x 1      $11.00    Delivered`;
    assert.deepEqual(readFields(screen, ['total']), [[1200], [750], [1100]]);
  });

  test('takes no name from the badge of an order in progress', () => {
    const screen = `
      *Preparing
      Taco Loco
      Dec 9 · $9.25`;
    assert.deepEqual(readFields(screen, ['restaurant']), [['Taco Loco']]);
  });

  test('reads a status whose "e" was recognized as "c"', () => {
    const screen = `
      *Taco Loco
      Dec 9 · $9.25 · Refundcd`;
    assert.deepEqual(readFields(screen, ['status']), [['cancelled']]);
  });

  test('reads no price from an order number that starts with a currency marker', () => {
    const screen = `
      *Taco Loco
      #R12
      Dec 9 · $19.25 · Delivered`;
    assert.deepEqual(readFields(screen, ['total', 'warnings']), [[1925, []]]);
  });
});
