export * from './conversion.js';
export * from './currencies.js';
export * from './formatAmount.js';
export * from './parseAmount.js';
export * from './schemas.js';
