export const SPENDING_SCENARIOS = {};
