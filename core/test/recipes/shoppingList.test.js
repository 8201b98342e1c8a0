import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildShoppingList, formatShoppingMessage, getRecipe, RECIPES } from '../../recipes/index.js';

function listQuantityTexts(recipe, locale) {
  return buildShoppingList(recipe, locale).flatMap(({ items }) => items.map((item) => item.quantityText));
}

test('buildShoppingList groups the items by aisle with the staples last', () => {
  const aisleNames = buildShoppingList(getRecipe('potato_omelette'), 'en-GB').map(
    ({ aisleName }) => aisleName,
  );
  assert.deepEqual(aisleNames, ['Produce', 'Dairy and chilled', 'You probably have']);
});

const QUANTITY_CASES = [
  [{ chicken: 600 }, 'en-GB', '600 g'],
  [{ chicken: 600 }, 'en-US', '1¼ lb'],
  [{ cheese: 60 }, 'es-US', '2 oz'],
  [{ rice: 300 }, 'en-US', '1½ cups'],
  [{ cream: 120 }, 'en-US', '½ cup'],
  [{ onion: 0.5 }, 'en-GB', '½'],
  [{ garlic: 1 }, 'en-GB', '1 clove'],
  [{ garlic: 3 }, 'en-GB', '3 cloves'],
];

for (const [ingredients, locale, expectedText] of QUANTITY_CASES) {
  test(`buildShoppingList formats ${JSON.stringify(ingredients)} as "${expectedText}" for ${locale}`, () => {
    assert.deepEqual(listQuantityTexts({ ingredients }, locale), [expectedText]);
  });
}

test('no recipe quantity rounds to zero in US measures', () => {
  const quantityTexts = RECIPES.flatMap((recipe) => listQuantityTexts(recipe, 'en-US'));
  const invalidTexts = quantityTexts.filter((text) => !/^[1-9¼½¾]/.test(text));
  assert.deepEqual(invalidTexts, []);
});

test('formatShoppingMessage lists only the unchecked items', () => {
  assert.equal(
    formatShoppingMessage(getRecipe('grilled_cheese'), ['butter', 'bread', 'mustard'], 'en-GB'),
    'Shopping list: Grilled cheese\n• Tomatoes: 1 (optional)\n• Cheese: 60 g',
  );
});
