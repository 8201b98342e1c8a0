export const HABIT_SLICES = [];
