export const ACCOUNT_SLICES = [];
