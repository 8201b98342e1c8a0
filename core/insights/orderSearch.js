/** The order list sorts and indexes once per change of the orders, and only filters on each keystroke. */
import { groupByKey, memoizeFunction } from '../collections/index.js';
import { formatDate, getMonth } from '../dates/index.js';
import { formatAmountInput, parseAmount } from '../money/index.js';
import { sortNewestFirst } from '../orders/index.js';
import { foldText } from '../text/index.js';
import { sumOrderTotals } from './orderStatistics.js';

const UNDATED_TITLE = 'No date';

function normalizeSearchText(text) {
  return foldText(text).replace(/['’]/g, '');
}

/** Builds the input of searchOrders: newest first, with undated orders last. */
export function buildOrderIndex(orders, currency) {
  const normalizeCachedText = memoizeFunction(normalizeSearchText);
  const formatMonth = memoizeFunction((month) => formatDate(month, 'month'));

  const entries = sortNewestFirst(orders).map((order) => {
    const title = order.date === null ? UNDATED_TITLE : formatMonth(getMonth(order.date));
    const words = [order.restaurant ?? '', order.cuisine ?? '', title].map(normalizeCachedText).join(' ');
    return {
      order,
      title,
      searchText: `${words} ${formatAmountInput(order.total, currency)}`,
    };
  });
  return { entries, currency };
}

/**
 * Finds the orders whose restaurant, cuisine, month or total matches each word of `query`.
 *
 * @returns {{title: string, total: number, orders: Object[]}[]} One section per month.
 */
export function searchOrders({ entries, currency }, query) {
  let matches = entries;
  for (const word of query.match(/\S+/g) ?? []) {
    const term = normalizeSearchText(word);
    const amount = parseAmount(word, currency);
    matches = matches.filter(({ order, searchText }) => searchText.includes(term) || order.total === amount);
  }

  return [...groupByKey(matches, (entry) => entry.title)].map(([title, sectionEntries]) => {
    const orders = sectionEntries.map((entry) => entry.order);
    return { title, total: sumOrderTotals(orders), orders };
  });
}
