import { formatQuantity } from './formatQuantity.js';
import { AISLES } from './ingredients.js';
import { listRecipeIngredients } from './recipes.js';

/**
 * Groups the ingredients of `recipe` by aisle, in shop order.
 * @returns {{ aisleName: string, items: object[] }[]} Each item is a recipe ingredient with `quantityText`.
 */
export function buildShoppingList(recipe, locale) {
  const items = listRecipeIngredients(recipe).map((ingredient) => ({
    ...ingredient,
    quantityText: formatQuantity(ingredient, locale),
  }));
  return AISLES.map(({ name }) => ({
    aisleName: name,
    items: items.filter(({ aisleName }) => aisleName === name),
  })).filter((section) => section.items.length > 0);
}

/** Formats the items that are not in `checkedIds` as a plain-text message. */
export function formatShoppingMessage(recipe, checkedIds, locale) {
  const lines = buildShoppingList(recipe, locale)
    .flatMap(({ items }) => items)
    .filter(({ id }) => !checkedIds.includes(id))
    .map(
      ({ name, quantityText, isOptional }) => `• ${name}: ${quantityText}${isOptional ? ' (optional)' : ''}`,
    );
  return [`Shopping list: ${recipe.title}`, ...lines].join('\n');
}
