export const BUDGET_SCREENS = [];
