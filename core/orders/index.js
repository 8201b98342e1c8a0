export * from './orderSchema.js';
export * from './sortNewestFirst.js';
