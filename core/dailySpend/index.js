export * from './dailySpend.js';
export * from './dailySpendSchemas.js';
