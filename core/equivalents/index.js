export * from './listEquivalents.js';
export * from './localPrices.js';
export * from './referenceItems.js';
