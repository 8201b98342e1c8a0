export const COOK_SLICES = [];
