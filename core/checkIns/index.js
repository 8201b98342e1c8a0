export * from './averageOrderValue.js';
export * from './checkInDates.js';
export * from './checkInList.js';
export * from './checkInSchema.js';
export * from './milestones.js';
export * from './reminders.js';
export * from './streak.js';
