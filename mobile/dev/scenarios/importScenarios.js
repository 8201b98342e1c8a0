export const IMPORT_SCENARIOS = {};
