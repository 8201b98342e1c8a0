export * from './calculateInsights.js';
export * from './fees.js';
export * from './orderSearch.js';
export * from './orderStatistics.js';
export * from './periods.js';
export * from './rankings.js';
export * from './total.js';
