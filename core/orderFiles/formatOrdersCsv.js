import Papa from 'papaparse';
import { formatAmountInput } from '../money/index.js';
import { DOUGHKEEP_ORDERS } from './formats.js';
import { escapeText } from './textCells.js';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
const FIELDS = Object.keys(DOUGHKEEP_ORDERS.columns);

function formatCells(order, currency) {
  const textByField = {
    orderedAt: order.date,
    time: order.time,
    restaurant: order.restaurant,
    cuisine: order.cuisine,
    total: formatAmountInput(order.total, currency),
    foodAmount: formatAmountInput(order.food_amount, currency),
    fees: formatAmountInput(order.fees, currency),
    tips: formatAmountInput(order.tips, currency),
    currency,
    source: order.source,
    orderId: order.id,
  };
  return FIELDS.map((field) => escapeText(textByField[field] ?? ''));
}

/** Formats stored orders, whose amounts are in `currency`, as CSV text that parseOrderFiles reads back. */
export function formatOrdersCsv(orders, currency) {
  const records = orders.map((order) => formatCells(order, currency));
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.values(DOUGHKEEP_ORDERS.columns), ...records])}\r\n`;
}
