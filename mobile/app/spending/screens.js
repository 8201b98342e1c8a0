export const SPENDING_SCREENS = [];
