import Papa from 'papaparse';
import { CURRENCIES, toMajorUnits } from '../money/index.js';
import { DOUGHKEEP_ORDERS } from './formats.js';
import { escapeText } from './textCells.js';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
const FIELDS = Object.keys(DOUGHKEEP_ORDERS.columns);

/** Writes every minor unit, also those that the app does not display, so that import restores the amount. */
function formatAmountCell(amount, currency) {
  return amount === null ? null : toMajorUnits(amount, currency).toFixed(CURRENCIES[currency].exponent);
}

function formatCells(order, currency) {
  const textByField = {
    orderedAt: order.date,
    time: order.time,
    restaurant: order.restaurant,
    cuisine: order.cuisine,
    total: formatAmountCell(order.total, currency),
    foodAmount: formatAmountCell(order.food_amount, currency),
    fees: formatAmountCell(order.fees, currency),
    tips: formatAmountCell(order.tips, currency),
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
