export const REVEAL_SCREENS = [];
