export * from './orderSchema.js';
