export const GYM_SCREENS = [];
