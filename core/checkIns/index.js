export * from './averageOrderValue.js';
export * from './checkInDates.js';
export * from './checkInList.js';
export * from './checkInSchema.js';
export * from './milestones.js';
export * from './reminderDates.js';
export * from './streak.js';
