export * from './calendar.js';
export * from './formatDate.js';
export * from './formatInstant.js';
export * from './months.js';
export * from './schemas.js';
