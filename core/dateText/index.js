export * from './findDate.js';
export * from './findTime.js';
export * from './resolveDates.js';
export { parseMonthName } from './vocabulary.js';
