import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrderFormSchema, toOrderFormValues } from '../../review/index.js';
import { FORM_FIELDS } from './support.js';

const ORDER = { ...FORM_FIELDS, cuisine: 'Chinese', time: '00:45', food_amount: 2400, fees: 445, tips: 0 };

function submitForm(changes) {
  return createOrderFormSchema(ORDER, 'USD').safeParse({ ...toOrderFormValues(ORDER, 'USD'), ...changes });
}

test('the order form returns the fields of an unedited order unchanged', () => {
  assert.deepEqual(submitForm({}).data, { ...ORDER, unedited_fields: null });
});

const VALID_CASES = [
  [{ restaurant: '  ' }, 'restaurant', null],
  [{ fees: '' }, 'fees', null],
  [{ total: '$1,033.5' }, 'total', 103350],
  [{ total: '0', fees: '' }, 'total', 0],
  [{ time: ' 7PM ' }, 'time', '19:00'],
  [{ time: '19:30' }, 'time', '19:30'],
  [{ restaurant: 'Pizza Hut', cuisine: null }, 'cuisine', 'Pizza'],
  [{ total: '40' }, 'food_amount', 3555],
  [{ tips: '' }, 'food_amount', null],
];

for (const [changes, field, expectedValue] of VALID_CASES) {
  test(`the order form converts ${JSON.stringify(changes)} to ${field} ${expectedValue}`, () => {
    assert.equal(submitForm(changes).data[field], expectedValue);
  });
}

const INVALID_CASES = [
  [{ total: '' }, 'total: Enter what you paid.'],
  [{ total: '-5' }, 'total: That doesn’t look like an amount.'],
  [{ total: '4' }, 'total: The total should include the fees and tip.'],
  [{ tips: 'lots' }, 'tips: That doesn’t look like an amount.'],
  [{ time: '25:00' }, 'time: Try a time like 7:30 pm.'],
  [{ time: '7:30 p' }, 'time: Try a time like 7:30 pm.'],
  [{ restaurant: 'x'.repeat(121) }, 'restaurant: Keep it to 120 characters.'],
];

for (const [changes, expectedIssue] of INVALID_CASES) {
  test(`the order form rejects ${JSON.stringify(changes).slice(0, 30)}`, () => {
    const { issues } = submitForm(changes).error;
    assert.deepEqual(
      issues.map(({ path, message }) => `${path}: ${message}`),
      [expectedIssue],
    );
  });
}
