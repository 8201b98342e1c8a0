export const COOK_SCREENS = [];
