import { buildOrder } from '../../orders/index.js';

export const TODAY = '2027-01-08';

/** Its total is $9,360. */
export const ESTIMATE = { orders_per_week: 3, avg_order: 30_00, years: 2 };

/** Creates an imported $30 order whose other fields are unknown. */
export function createOrder(fields) {
  return buildOrder({ id: 'order', total: 30_00, source: 'screenshot', ...fields });
}

/** Creates one order for each of the `values` of `fieldName`. */
export function createOrders(fieldName, values) {
  return values.map((value) => createOrder({ [fieldName]: value }));
}
