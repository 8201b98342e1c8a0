export * from './cuisineTable.js';
export * from './inferCuisine.js';
