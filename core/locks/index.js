export * from './block.js';
export * from './deadline.js';
export * from './gymMode.js';
export * from './selection.js';
