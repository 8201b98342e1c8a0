export * from './leaderboard.js';
export * from './limits.js';
export * from './schemas.js';
