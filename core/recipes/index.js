export * from './costs.js';
export { getDietaryTags } from './diet.js';
export * from './findIngredientsInText.js';
export * from './ingredients.js';
export * from './recipes.js';
export * from './safetyNotes.js';
export * from './searchIngredients.js';
export * from './shoppingList.js';
export * from './suggestions.js';
