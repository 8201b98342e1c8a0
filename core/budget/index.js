export * from './budgetChanges.js';
export * from './budgetWeeks.js';
export * from './suggestions.js';
