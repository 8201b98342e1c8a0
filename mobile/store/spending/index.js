export const SPENDING_SLICES = [
  { createInitialState: () => ({ estimate: null }), createActions: () => ({ refreshDailySpend() {} }) },
];
