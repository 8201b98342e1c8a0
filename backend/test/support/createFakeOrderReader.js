import { mock } from 'node:test';

export const FAKE_ORDER = {
  restaurant: 'Golden Wok',
  cuisine: 'Chinese',
  date: '2026-12-22',
  time: '23:41',
  is_year_inferred: true,
  currency: 'USD',
  total: 3345,
  food_amount: null,
  fees: null,
  tips: null,
  status: 'completed',
  warnings: [],
};

/** An OrderReader with fixed results, whose read methods record their calls. `overrides` replaces members. */
export function createFakeOrderReader(overrides = {}) {
  return {
    providerName: null,
    isReady: () => true,
    readOrders: mock.fn(async () => ({ orders: [FAKE_ORDER], failureCode: null })),
    readIngredients: mock.fn(async () => ({ ingredients: ['egg', 'rice'], failureCode: null })),
    close: async () => {},
    ...overrides,
  };
}
