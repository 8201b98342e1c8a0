export * from './calculateEstimate.js';
export * from './estimateSchemas.js';
export * from './suggestions.js';
