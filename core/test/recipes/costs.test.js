import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CURRENCY_CODES } from '../../money/index.js';
import { calculateFakeawayCosts, FAKEAWAYS, getRecipe } from '../../recipes/index.js';

const KATSU_CURRY = getRecipe('chicken_katsu_curry');

function createFakeaway(ingredients) {
  return { portions: 2, menuUsd: 12, ingredients };
}

test('calculateFakeawayCosts credits each leftover portion with takeawayCost minus portionCost', () => {
  assert.deepEqual(calculateFakeawayCosts(KATSU_CURRY, 'USD'), {
    takeawayCost: 2400,
    shopCost: 1300,
    portionCost: 400,
    leftoverCount: 3,
    leftoverSaving: 6000,
  });
});

test('calculateFakeawayCosts charges two packs of 6 for 7 eggs', () => {
  assert.equal(calculateFakeawayCosts(createFakeaway({ egg: 7 }), 'USD').shopCost, 400);
});

test('calculateFakeawayCosts charges a non-perishable ingredient for the quantity used', () => {
  assert.equal(calculateFakeawayCosts(createFakeaway({ honey: 4 }), 'USD').shopCost, 100);
});

for (const [currency, expectedCost] of [
  ['INR', 380_00],
  ['IDR', 71_000_00],
  ['VND', 100_000],
  ['JPY', 3400],
]) {
  test(`calculateFakeawayCosts returns a takeawayCost of ${expectedCost} at the price level of ${currency}`, () => {
    assert.equal(calculateFakeawayCosts(KATSU_CURRY, currency).takeawayCost, expectedCost);
  });
}

test('every cost of every fakeaway is a positive integer in every currency', () => {
  for (const recipe of FAKEAWAYS) {
    for (const currency of CURRENCY_CODES) {
      for (const [name, value] of Object.entries(calculateFakeawayCosts(recipe, currency))) {
        assert.ok(Number.isInteger(value) && value > 0, `${name} of ${recipe.id} in ${currency} is ${value}`);
      }
    }
  }
});
