import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasLocalPrices, listEquivalents, REFERENCE_ITEMS } from '../../equivalents/index.js';
import { convertAmount, CURRENCY_CODES } from '../../money/index.js';

for (const [total, currency, expectedTexts] of [
  [40_00, 'USD', ['2 new books', '3 movie tickets', '8 café coffees', '10 home-cooked dinners']],
  [500_00, 'USD', ['1 game console', '5 weeks of groceries', '5 pairs of sneakers', '27 new books']],
  [
    40_000_00,
    'USD',
    ['2 used cars', '12 beach vacations for two', '23 months of rent', '47 round-trip flights abroad'],
  ],
  [
    60_000_00,
    'INR',
    ['1 game console', '2 round-trip flights abroad', '3 months of rent', '17 pairs of sneakers'],
  ],
  [1600, 'JPY', ['2 café coffees', '2 home-cooked dinners']],
  [3_99, 'USD', []],
]) {
  test(`listEquivalents restates ${total} minor units of ${currency} in whole multiples`, () => {
    const texts = listEquivalents(total, currency).map(({ count, label }) => `${count} ${label}`);
    assert.deepEqual(texts, expectedTexts);
  });
}

test('the value of $40 has four equivalents in every currency', () => {
  for (const currency of CURRENCY_CODES) {
    assert.equal(listEquivalents(convertAmount(40_00, 'USD', currency), currency).length, 4, currency);
  }
});

test('six currencies have local prices', () => {
  assert.deepEqual(CURRENCY_CODES.filter(hasLocalPrices), ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'INR']);
});

test('every reference item has a price in each of the six currencies', () => {
  for (const { singular, prices } of REFERENCE_ITEMS) {
    assert.deepEqual(Object.keys(prices), ['USD', 'GBP', 'EUR', 'CAD', 'AUD', 'INR'], singular);
  }
});
