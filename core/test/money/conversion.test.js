import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertAmount, sumAmounts } from '../../money/index.js';

const CASES = [
  [2000, 'USD', 'EUR', 1760],
  [2000, 'USD', 'JPY', 3150],
  [2000, 'JPY', 'GBP', 959],
  [1999, 'EUR', 'EUR', 1999],
];

for (const [amount, sourceCurrency, targetCurrency, expectedAmount] of CASES) {
  test(`convertAmount converts ${amount} ${sourceCurrency} to ${expectedAmount} ${targetCurrency}`, () => {
    assert.equal(convertAmount(amount, sourceCurrency, targetCurrency), expectedAmount);
  });
}

test('sumAmounts skips unknown amounts', () => {
  assert.equal(sumAmounts([250, null, 400]), 650);
});
