import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { CUISINES, inferCuisine } from '../../cuisines/index.js';

describe('inferCuisine', () => {
  const cases = [
    ['Golden Wok', 'Chinese'],
    ['McDonald’s® (Main Street)', 'Burgers'],
    ['DOMINOS', 'Pizza'],
    ['Taquería El Sol', 'Mexican'],
    ['Doner Haus', 'Middle Eastern'],
    ["L'Osteria", 'Italian'],
    ['FiveGuys', 'Burgers'],
    ['Two Tacos', 'Mexican'],
    ['7-Eleven', 'Groceries'],
    ['The Corner', null],
    ['', null],
    [null, null],
  ];
  for (const [restaurant, expected] of cases) {
    test(`returns ${expected} for ${JSON.stringify(restaurant)}`, () => {
      assert.equal(inferCuisine(restaurant), expected);
    });
  }

  test('matches whole words only', () => {
    assert.equal(inferCuisine('Phoenix Delight'), null);
  });

  test('prefers a keyword to an earlier hint', () => {
    assert.equal(inferCuisine('Curry Thai'), 'Thai');
  });

  test('prefers a chain to a keyword', () => {
    assert.equal(inferCuisine('Barbeque Nation'), 'Indian');
  });

  test('prefers the first of two keywords', () => {
    assert.equal(inferCuisine("Joe's Pizza & Pasta"), 'Pizza');
  });

  test('uses the majority of itemNames when the restaurant matches nothing', () => {
    assert.equal(inferCuisine('The Corner', ['Side Salad', 'Garlic Naan', 'Lamb Korma']), 'Indian');
  });

  test('ignores itemNames when the restaurant matches', () => {
    assert.equal(inferCuisine('Subway', ['Pepperoni Pizza']), 'Sandwiches');
  });

  test('ignores a chain name in itemNames', () => {
    assert.equal(inferCuisine(null, ['Chipotle Mayo']), null);
  });

  test('maps every chain and keyword of CUISINES to its own cuisine', () => {
    for (const { name, chains, keywords } of CUISINES) {
      const phrases = `${chains},${keywords}`.split(',').filter(Boolean);
      for (const phrase of phrases) assert.equal(inferCuisine(phrase), name, phrase);
    }
  });
});
