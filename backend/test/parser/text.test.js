import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findPrices } from '../../readers/parser/text/findPrices.js';
import { repairText } from '../../readers/parser/text/repairText.js';
import { ENGLISH } from '../../readers/parser/vocabulary/english.js';
import { GERMAN } from '../../readers/parser/vocabulary/german.js';
import { INDONESIAN } from '../../readers/parser/vocabulary/indonesian.js';

describe('findPrices', () => {
  const cases = [
    ['1.355,90€', 'USD', 'EUR 135590'],
    ['1,355.90', 'USD', 'USD 135590'],
    ['1 355,90', 'SEK', 'SEK 135590'],
    ['Total 1 355,90 kr', 'NOK', 'NOK 135590'],
    ['Rp68.000', 'USD', 'IDR 6800000'],
    ['1,23,456.50', 'INR', 'INR 12345650'],
    ['Rs. 1,250', 'PKR', 'PKR 125000'],
    ['Rs250', 'USD', 'INR 25000'],
    ['$12.50', 'CAD', 'CAD 1250'],
    ['$12.50', 'GBP', 'USD 1250'],
    ['US$12.50', 'CAD', 'USD 1250'],
    ['CA$12.50', 'USD', 'CAD 1250'],
    ['$12.50 CAD', 'USD', 'CAD 1250'],
    ['CAD $12.50', 'USD', 'CAD 1250'],
    ['¥1,280', 'USD', 'JPY 1280'],
    ['-£4.99', 'GBP', 'GBP -499'],
    ['€-4.99', 'GBP', 'EUR -499'],
    ['Dec 9 - $4.99', 'USD', 'USD 499'],
    ['Pho 88 $23.10', 'USD', 'USD 2310'],
    ['$2.99 $0.00', 'USD', 'USD 299, USD 0'],
    ['2,99 € 0,99 €', 'EUR', 'EUR 299, EUR 99'],
    ['22.12.2026', 'EUR', ''],
    ['2.50 km, 7.25%', 'USD', ''],
  ];
  for (const [text, profileCurrency, expected] of cases) {
    test(`finds "${expected}" in "${text}" for a ${profileCurrency} profile`, () => {
      const prices = findPrices(text, profileCurrency).map(({ currency, amount }) => `${currency} ${amount}`);
      assert.equal(prices.join(', '), expected);
    });
  }
});

describe('repairText', () => {
  const cases = [
    ['f87.85', '£87.85'],
    ['$O.99', '$0.99'],
    ['99p', '£0.99'],
    ['Dragon ll', 'Dragon II'],
    ['Dec ll', 'Dec 11'],
    ['270ctober', '27October'],
    ['£l1.38', '£11.38'],
    ['£1 6.26', '£16.26'],
    ['1lth 0ct 2O26', '11th Oct 2026'],
    ['01/15/279:23 PM', '01/15/27 9:23 PM'],
    ['EI Sol GriIl®', 'El Sol Grill'],
    ['lndian CH0WDER', 'Indian CHOWDER'],
    ['The lvy', 'The Ivy'],
  ];
  for (const [text, expected] of cases) {
    test(`repairs "${text}"`, () => {
      assert.equal(repairText(text), expected);
    });
  }

  for (const text of ['Cola 0.5l', "McIntyre's", 'Henry II', '$12 3 items', '10ct Wings']) {
    test(`keeps "${text}"`, () => {
      assert.equal(repairText(text), text);
    });
  }
});

test('every vocabulary table has the same kinds', () => {
  for (const table of [GERMAN, INDONESIAN]) assert.deepEqual(Object.keys(table), Object.keys(ENGLISH));
});
