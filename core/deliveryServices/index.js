export * from './domains.js';
export * from './services.js';
