export const HABIT_SCENARIOS = {};
