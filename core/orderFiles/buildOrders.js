import { groupByKey } from '../collections/index.js';
import { inferCuisine } from '../cuisines/index.js';
import { sumAmounts } from '../money/index.js';
import { orderSchema } from '../orders/index.js';
import { createCellReader } from './cellReader.js';
import { DOUGHKEEP_ORDERS } from './formats.js';
import { groupRowsByOrder } from './groupRows.js';

const SOURCES = orderSchema.shape.source.options;
const UNKNOWN_TOTAL = { amount: null, isAmbiguous: false };
const UNKNOWN_TIMESTAMP = { date: null, time: null, isAmbiguous: false };
// TextDecoder substitutes this for bytes that are not UTF-8.
const REPLACEMENT_CHARACTER = '\ufffd';

function readRepeatedTotal(rows, currency, reader) {
  const totals = reader.readAmounts(rows, 'total', currency);
  if (totals.length === 0) return UNKNOWN_TOTAL;
  const { amount } = totals[0];
  return { amount, isAmbiguous: totals.some((total) => total.isAmbiguous || total.amount !== amount) };
}

function sumLineAmounts(rows, currency, reader) {
  const lines = reader.readAmounts(rows, 'lineAmount', currency);
  const amount = sumAmounts(lines.map((line) => line.amount));
  if (lines.length === 0 || amount < 0) return UNKNOWN_TOTAL;
  return { amount, isAmbiguous: lines.length < rows.length || lines.some((line) => line.isAmbiguous) };
}

function readOrderTimestamp(rows, reader) {
  const orderedAt = reader.readTimestamp(rows, 'orderedAt');
  if (orderedAt) return orderedAt;
  const deliveredAt = reader.readTimestamp(rows, 'deliveredAt');
  return deliveredAt ? { ...deliveredAt, isAmbiguous: true } : UNKNOWN_TIMESTAMP;
}

/** Reads the fields that Doughkeep's own export holds as they were stored. */
function readStoredFields(rows, currency, reader) {
  const [row] = rows;
  const readAmount = (field) => (currency && reader.readAmounts(rows, field, currency)[0]?.amount) ?? null;
  return {
    id: row.orderId || null,
    source: SOURCES.find((source) => source === row.source?.toLowerCase()) ?? 'file',
    restaurant: row.restaurant || null,
    cuisine: row.cuisine || null,
    time: reader.readTime(rows),
    food_amount: readAmount('foodAmount'),
    fees: readAmount('fees'),
    tips: readAmount('tips'),
  };
}

function readOrder(rows, { format, fileIndex, reader, restaurantNames, profileCurrency }) {
  const hasLineAmounts = 'lineAmount' in format.columns;
  const readTotal = hasLineAmounts ? sumLineAmounts : readRepeatedTotal;
  const currency = reader.readCurrency(rows);
  // An amount in a currency without a bundled rate must not pass for one in the profile currency.
  const total = currency ? readTotal(rows, currency, reader) : UNKNOWN_TOTAL;
  const status = reader.readStatus(rows);
  const timestamp = readOrderTimestamp(rows, reader);

  const order = {
    id: null,
    source: 'file',
    format: format.name,
    image_index: fileIndex,
    restaurant: reader.readRestaurant(rows) ?? restaurantNames.get(rows[0].restaurantId) ?? null,
    cuisine: null,
    date: timestamp.date,
    time: timestamp.time,
    file_instant: timestamp.instant ?? null,
    is_year_inferred: false,
    currency: currency ?? profileCurrency,
    total: total.amount,
    food_amount: hasLineAmounts ? total.amount : null,
    fees: null,
    tips: null,
    status: status ?? 'cancelled',
    ...(format === DOUGHKEEP_ORDERS && readStoredFields(rows, currency, reader)),
  };
  // Without an ID or a time, nothing separates the rows of a day's orders from one restaurant.
  const isGroupedByDate = rows.length > 1 && !rows[0].orderId && order.time === null;
  order.warnings = [
    order.restaurant === null && 'missing_restaurant',
    order.date === null && 'missing_date',
    timestamp.isAmbiguous && 'ambiguous_date',
    order.total === null && status !== 'cancelled' && 'missing_total',
    total.isAmbiguous && 'ambiguous_total',
    isGroupedByDate && 'possibly_merged',
    currency !== profileCurrency && 'foreign_currency',
    (status === null || order.restaurant?.includes(REPLACEMENT_CHARACTER)) && 'low_confidence',
  ].filter(Boolean);
  return order;
}

/** Infers one cuisine per restaurant, from its name and the items of all its orders. */
function assignCuisines(entries) {
  const groups = groupByKey(entries, ({ order, rows }) => order.restaurant || rows[0].restaurantId || order);
  for (const group of groups.values()) {
    const itemNames = new Set(group.flatMap(({ rows }) => rows.map((row) => row.item ?? '')));
    const cuisine = inferCuisine(group[0].order.restaurant, [...itemNames]);
    for (const { order } of group) order.cuisine = cuisine;
  }
}

/**
 * Gives each order a key that it also has in an overlapping file. Equal orders within one file are
 * numbered, so that they stay apart.
 */
function attachKeys(entries) {
  const occurrenceCounts = new Map();
  return entries.map(({ order, rows }) => {
    const identity = rows[0].orderId || [order.restaurant, order.date, order.time, order.total].join('\n');
    const baseKey = [order.format, order.status, identity].join('\n');
    const occurrenceIndex = occurrenceCounts.get(baseKey) ?? 0;
    occurrenceCounts.set(baseKey, occurrenceIndex + 1);
    // A row that was copied in a spreadsheet is a new order, not the stored order with that id.
    return { key: `${baseKey}\n${occurrenceIndex}`, order: occurrenceIndex ? { ...order, id: null } : order };
  });
}

/**
 * Builds the extracted orders of one table. `options.restaurantNames` maps restaurant IDs to names.
 *
 * @returns {{keyedOrders: {key: string, order: object}[], failures: import('./failures.js').Failure[]}}
 */
export function buildOrders(table, options) {
  const { format, fileIndex } = table;
  const { restaurantNames, currency: profileCurrency } = options;
  const reader = createCellReader(table, options);
  const context = { format, fileIndex, reader, restaurantNames, profileCurrency };
  const entries = groupRowsByOrder(table).map((rows) => ({ rows, order: readOrder(rows, context) }));
  if (format !== DOUGHKEEP_ORDERS) assignCuisines(entries);
  return { keyedOrders: attachKeys(entries), failures: reader.failures };
}
