export const IMPORT_SLICES = [];
