export * from './allocation.js';
export * from './checkInTransitions.js';
export * from './convertSavings.js';
export * from './goalIllustration.js';
export * from './goalList.js';
export * from './goalSchema.js';
export * from './goalTransitions.js';
export * from './progress.js';
