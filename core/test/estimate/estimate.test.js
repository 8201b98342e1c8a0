import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateEstimateOrderCount,
  calculateEstimateTotal,
  calculateYearlySpend,
  createEstimateFormSchema,
  listAverageOrderSuggestions,
} from '../../estimate/index.js';
import { ESTIMATE } from '../insights/fixtures.js';

function parseForm(texts, currency = 'USD') {
  const validTexts = { orders_per_week: '3', avg_order: '30', years: '2' };
  return createEstimateFormSchema(currency, 'en-US').safeParse({ ...validTexts, ...texts });
}

test('calculateEstimateTotal returns 9,360 for 3 orders a week of 30 over 2 years', () => {
  assert.equal(calculateEstimateTotal(ESTIMATE), 9360_00);
});

test('calculateEstimateTotal rounds a fractional result to minor units', () => {
  assert.equal(calculateEstimateTotal({ orders_per_week: 0.3, avg_order: 19_99, years: 1.5 }), 467_77);
});

test('calculateEstimateOrderCount counts 52 weeks a year', () => {
  assert.equal(calculateEstimateOrderCount(ESTIMATE), 312);
});

test('calculateYearlySpend ignores years', () => {
  assert.equal(calculateYearlySpend(ESTIMATE), 4680_00);
});

for (const [field, text, expected] of [
  ['orders_per_week', '2.5', 2.5],
  ['orders_per_week', '2,5', 2.5],
  ['orders_per_week', ' 50 ', 50],
  ['years', ',5', 0.5],
  ['years', '3.', 3],
  ['years', '03', 3],
  ['avg_order', '27,80', 27_80],
  ['avg_order', '$1,000', 1000_00],
]) {
  test(`the estimate form parses ${field} "${text}" as ${expected}`, () => {
    assert.equal(parseForm({ [field]: text }).data[field], expected);
  });
}

for (const [field, text, expectedMessage] of [
  ['orders_per_week', '', 'Enter a number, like 2 or 1.5.'],
  ['orders_per_week', '2-3', 'Enter a number, like 2 or 1.5.'],
  ['orders_per_week', '1,000', 'Enter a number, like 2 or 1.5.'],
  ['orders_per_week', '0', 'Enter at least 0.1.'],
  ['orders_per_week', '51', 'Enter up to 50 orders a week.'],
  ['years', '-1', 'Enter a number, like 2 or 1.5.'],
  ['years', '1e1', 'Enter a number, like 2 or 1.5.'],
  ['years', '2019', 'Enter up to 30 years.'],
  ['avg_order', '0', 'Enter an amount above zero.'],
  ['avg_order', '1000.01', 'Enter up to $1,000 for one order.'],
]) {
  test(`the estimate form rejects ${field} "${text}"`, () => {
    const { issues } = parseForm({ [field]: text }).error;
    assert.deepEqual(
      issues.map(({ path, message }) => [path[0], message]),
      [[field, expectedMessage]],
    );
  });
}

test('the estimate form gives its own message for a number too long to be finite', () => {
  assert.equal(parseForm({ years: '9'.repeat(400) }).error.issues[0].message, 'Enter up to 30 years.');
});

test('the avg_order limit scales with the currency', () => {
  const { issues } = parseForm({ avg_order: '25.000.000' }, 'IDR').error;
  assert.equal(issues[0].message, 'Enter up to Rp20,000,000 for one order.');
});

for (const [currency, expectedAmounts] of [
  ['USD', [15_00, 25_00, 35_00, 50_00]],
  ['INR', [240_00, 400_00, 560_00, 800_00]],
  ['JPY', [2400, 3900, 5500, 7900]],
]) {
  test(`listAverageOrderSuggestions returns round amounts in ${currency}`, () => {
    assert.deepEqual(listAverageOrderSuggestions(currency), expectedAmounts);
  });
}
