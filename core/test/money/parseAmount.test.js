import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CURRENCY_CODES, formatAmount, formatAmountInput, parseAmount } from '../../money/index.js';

// Formatting rounds rupiah to whole units.
const EXACT_CURRENCIES = fc.constantFrom(...CURRENCY_CODES.filter((code) => code !== 'IDR'));

const VALID_CASES = [
  ['1.355,90€', 'EUR', 135590],
  ['1,355.90', 'USD', 135590],
  ['1 355,90', 'EUR', 135590],
  ['CHF 1’355.90', 'CHF', 135590],
  ['Rp68.000', 'IDR', 6800000],
  ['1,23,456.50', 'INR', 12345650],
  ['Rs. 1,250', 'PKR', 125000],
  ['Rs.50', 'INR', 5000],
  ['CA$12.5', 'CAD', 1250],
  ['$.99', 'USD', 99],
  ['30.', 'USD', 3000],
  [' 150.00 ', 'USD', 15000],
  ['¥2,000', 'JPY', 2000],
  ['2000.0', 'JPY', 2000],
  ['-$3.00', 'USD', -300],
  ['-0.00', 'USD', 0],
  ['0.125', 'USD', 13],
  ['19.990000000000002', 'USD', 1999],
  ['129 kr.', 'DKK', 12900],
];

for (const [text, currency, expectedAmount] of VALID_CASES) {
  test(`parseAmount reads "${text}" as ${expectedAmount} minor units of ${currency}`, () => {
    assert.equal(parseAmount(text, currency), expectedAmount);
  });
}

for (const text of ['', '$', 'abc', '2k', '3 items', '1.2.3', '12,34,5', '10-20', '1e5', '9'.repeat(30)]) {
  test(`parseAmount returns null for "${text}"`, () => {
    assert.equal(parseAmount(text, 'USD'), null);
  });
}

test('parseAmount returns null or a safe integer for arbitrary text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'0159.,-$ ') }));
  fc.assert(
    fc.property(texts, (text) => Number.isSafeInteger(parseAmount(text, 'USD') ?? 0)),
    { seed: 1, numRuns: 2000 },
  );
});

test('parseAmount reads back the output of formatAmountInput', () => {
  fc.assert(
    fc.property(fc.nat(), EXACT_CURRENCIES, (amount, currency) => {
      assert.equal(parseAmount(formatAmountInput(amount, currency), currency), amount);
    }),
    { seed: 1 },
  );
});

test('parseAmount reads back the output of formatAmount in each separator style', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN', 'de-CH');
  fc.assert(
    fc.property(fc.nat(), EXACT_CURRENCIES, locales, (amount, currency, locale) => {
      assert.equal(parseAmount(formatAmount(amount, currency, locale), currency), amount);
    }),
    { seed: 1, numRuns: 500 },
  );
});
