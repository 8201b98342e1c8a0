import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHARACTERS, chooseCharacter, measureTraits } from '../../characters/index.js';
import { calculateInsights, summarizeTotal } from '../../insights/index.js';
import { createOrder, createOrders, ESTIMATE } from '../insights/fixtures.js';

function chooseCharacterName({ orders = [], estimate = null, currency = 'USD' }) {
  const summary = summarizeTotal(orders, estimate);
  return chooseCharacter(measureTraits({ summary, insights: calculateInsights(orders), estimate, currency }))
    .name;
}

for (const [expectedName, fieldName, values] of [
  ['The Night Owl', 'time', ['23:00', '01:30', '19:00', '19:00', '12:00']],
  ['The Loyal Pup', 'restaurant', ['Wok', 'WOK', 'Wok (Bank St)', 'Roma', 'Maki']],
  ['The Lavish Peacock', 'fees', [9_00, 9_00, 9_00, 9_00, 9_00]],
  ['The Devoted Panda', 'cuisine', ['Thai', 'Thai', 'Thai', 'Pizza', 'Indian']],
  ['The Weekend Sloth', 'date', ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04', '2027-01-08']],
  ['The Curious Octopus', 'cuisine', [...'ABCDEFGH']],
  ['The Busy Bee', 'date', ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08']],
  ['The Feasting Bear', 'total', [40_00, 50_00]],
  ['The Steady Turtle', 'date', ['2021-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08']],
  ['The Thrifty Hedgehog', 'date', ['2026-11-02', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08']],
  ['The Cozy Otter', 'total', [30_00]],
]) {
  test(`the ${fieldName} values of the orders select ${expectedName}`, () => {
    assert.equal(chooseCharacterName({ orders: createOrders(fieldName, values) }), expectedName);
  });
}

for (const [expectedName, changes] of [
  ['The Busy Bee', { orders_per_week: 4 }],
  ['The Feasting Bear', { avg_order: 45_00 }],
  ['The Steady Turtle', { years: 5 }],
  ['The Thrifty Hedgehog', { orders_per_week: 1 }],
  ['The Cozy Otter', { orders_per_week: 3 }],
]) {
  test(`an estimate with ${JSON.stringify(changes)} selects ${expectedName}`, () => {
    assert.equal(chooseCharacterName({ estimate: { ...ESTIMATE, ...changes } }), expectedName);
  });
}

test('four late-night orders are too few to select The Night Owl', () => {
  const orders = createOrders('time', ['23:00', '23:00', '23:00', '23:00', null]);
  assert.equal(chooseCharacterName({ orders }), 'The Cozy Otter');
});

test('a check-in order does not change the character of an estimate', () => {
  const orders = [createOrder({ source: 'checkin', total: 90_00 })];
  assert.equal(chooseCharacterName({ orders, estimate: ESTIMATE }), 'The Cozy Otter');
});

test('order size is compared with the typical order of the currency', () => {
  const estimate = { ...ESTIMATE, avg_order: 800_00 };
  assert.equal(chooseCharacterName({ estimate, currency: 'INR' }), 'The Feasting Bear');
});

test('no two characters share an animal, a line or a card color', () => {
  const values = CHARACTERS.flatMap(({ animal, line, colors }) => [animal, line, colors.card]);
  assert.equal(new Set(values).size, 33);
});
