export const AUTH_SCREENS = [];
