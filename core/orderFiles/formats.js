/**
 * @typedef {object} Format
 * @property {string} name
 * @property {Record<string, string>} columns The header of each field's column.
 * @property {string[]} optionalFields Fields whose column may be absent.
 * @property {string[]} keyFields Fields that are equal in all rows of one order; none when a row is an order.
 * @property {string[]} tieBreakFields Fields that join the key when a spreadsheet has dropped the seconds.
 * @property {boolean} isUtc Whether timestamps are UTC rather than the local time of the order.
 */

/** user_orders-N.csv: a row per item or customization, each repeating the order's total. */
const UBER_EATS_USER_ORDERS = {
  name: 'uber_eats',
  columns: {
    restaurant: 'Restaurant_Name',
    orderedAt: 'Request_Time_Local',
    deliveredAt: 'Final_Delivery_Time_Local',
    status: 'Order_Status',
    item: 'Item_Name',
    total: 'Order_Price',
    currency: 'Currency',
  },
  optionalFields: ['deliveredAt', 'item', 'currency'],
  keyFields: ['restaurant', 'orderedAt', 'status'],
  tieBreakFields: ['deliveredAt', 'total'],
  // Request_Time_Local ends in "Z" although it is local time.
  isUtc: false,
};

/** eats_order_details.csv, the older export: a row per item, with restaurant names in a second file. */
const UBER_EATS_ORDER_DETAILS = {
  name: 'uber_eats_legacy',
  columns: {
    orderId: 'Order ID',
    restaurantId: 'Restaurant ID',
    restaurant: 'Restaurant Name',
    orderedAt: 'Order Time',
    status: 'Order Status',
    item: 'Item Name',
    total: 'Order Price',
    currency: 'Currency',
  },
  optionalFields: ['restaurantId', 'restaurant', 'item', 'currency'],
  keyFields: ['orderId', 'status'],
  tieBreakFields: [],
  isUtc: true,
};

/** eats_restaurant_names.csv: the second file of the older export. It holds no orders. */
export const UBER_EATS_RESTAURANT_NAMES = {
  columns: { restaurantId: 'Restaurant ID', restaurant: 'Restaurant Name' },
  optionalFields: [],
};

/** consumer_order_details.csv: a row per item with its line amount, and no status or currency. */
const DOORDASH_ORDER_DETAILS = {
  name: 'doordash',
  columns: {
    restaurant: 'STORE_NAME',
    orderedAt: 'CREATED_AT',
    deliveredAt: 'DELIVERY_TIME',
    item: 'ITEM',
    lineAmount: 'SUBTOTAL',
  },
  optionalFields: ['deliveredAt', 'item'],
  keyFields: ['restaurant', 'deliveredAt'],
  tieBreakFields: [],
  isUtc: true,
};

/** The output of formatOrdersCsv, in column order: a row per stored order. */
export const DOUGHKEEP_ORDERS = {
  name: 'doughkeep',
  columns: {
    orderedAt: 'Date',
    time: 'Time',
    restaurant: 'Restaurant',
    cuisine: 'Cuisine',
    total: 'Total',
    foodAmount: 'Food',
    fees: 'Fees',
    tips: 'Tips',
    currency: 'Currency',
    source: 'Source',
    orderId: 'Doughkeep ID',
  },
  optionalFields: ['time', 'cuisine', 'foodAmount', 'fees', 'tips', 'source', 'orderId'],
  keyFields: [],
  tieBreakFields: [],
  isUtc: false,
};

export const FORMATS = [
  UBER_EATS_USER_ORDERS,
  UBER_EATS_ORDER_DETAILS,
  UBER_EATS_RESTAURANT_NAMES,
  DOORDASH_ORDER_DETAILS,
  DOUGHKEEP_ORDERS,
];
