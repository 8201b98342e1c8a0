export const PLUS_SCENARIOS = {};
