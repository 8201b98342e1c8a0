import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRestaurantKey } from '../../review/index.js';

const CASES = [
  ['Taquería El Sol', 'taqueriaelsol'],
  ['McDonald’s® (2505 Almeda Genoa)', 'mcdonalds'],
  ['BarBurrito: Bowmanville', 'barburrito'],
  ['Fresh Burrito- 1393 Harmony Rd, Oshawa', 'freshburrito'],
  ['Nando’s – Camden', 'nandos'],
  ['Subway #4412', 'subway'],
  ['7-Eleven', '7eleven'],
  ['Pizza & Pasta', 'pizzaandpasta'],
  ['すき家 (渋谷店)', 'すき家'],
  ['🍕', '🍕'],
];

for (const [restaurant, expectedKey] of CASES) {
  test(`getRestaurantKey reduces "${restaurant}" to "${expectedKey}"`, () => {
    assert.equal(getRestaurantKey(restaurant), expectedKey);
  });
}
