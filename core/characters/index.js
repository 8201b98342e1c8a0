export * from './characterTable.js';
export * from './traits.js';
