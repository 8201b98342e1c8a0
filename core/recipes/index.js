export * from './findIngredientsInText.js';
export * from './ingredients.js';
