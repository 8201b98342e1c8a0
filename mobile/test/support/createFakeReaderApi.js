export function createFakeReaderApi() {
  return {
    fetchReader: jest.fn(async () => ({ provider_name: null })),
    extractOrders: jest.fn(async () => ({ orders: [], failures: [{ image_index: 0, code: 'not_orders' }] })),
    suggestMeals: jest.fn(async () => ({ ingredients: [], meals: [] })),
  };
}
