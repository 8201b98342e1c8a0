import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount, formatCompactAmount, formatRoundedAmount } from '../../money/index.js';

const CASES = [
  [formatAmount, 118462, 'USD', 'en-US', '$1,184.62'],
  [formatAmount, 3000, 'USD', 'en-US', '$30'],
  [formatAmount, -250, 'GBP', 'en-GB', '-£2.50'],
  [formatAmount, 2000, 'JPY', 'ja-JP', '¥2,000'],
  [formatAmount, 12345650, 'INR', 'en-IN', '₹1,23,456.50'],
  [formatAmount, 12500000000, 'IDR', 'id-ID', 'Rp125.000.000'],
  [formatAmount, 22362820, 'IDR', 'id-ID', 'Rp223.628'],
  [formatAmount, 12900, 'SEK', 'en-US', '129\u00a0kr'],
  [formatAmount, 4500, 'AED', 'ar-EG', 'AED\u00a045'],
  [formatRoundedAmount, 648150, 'USD', 'en-US', '$6,482'],
  [formatCompactAmount, 64049, 'USD', 'en-US', '$640'],
  [formatCompactAmount, 123400, 'USD', 'en-US', '$1.2k'],
  [formatCompactAmount, 99990000, 'USD', 'en-US', '$1.0M'],
  [formatCompactAmount, 12500000000, 'IDR', 'id-ID', 'Rp125M'],
];

for (const [formatter, amount, currency, locale, expectedText] of CASES) {
  test(`${formatter.name} formats ${amount} ${currency} in ${locale} as ${expectedText}`, () => {
    assert.equal(formatter(amount, currency, locale), expectedText);
  });
}
