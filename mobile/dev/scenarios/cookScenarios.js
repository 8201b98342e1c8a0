export const COOK_SCENARIOS = {};
