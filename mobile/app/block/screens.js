export const BLOCK_SCREENS = [];
