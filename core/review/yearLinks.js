/**
 * Finds the lists of orders that overlap apart from the year. A list is the rows of one document, split
 * by whether their year is inferred, or the stored orders of one import.
 */
import { groupByKey } from '../collections/index.js';
import { getRestaurantKey } from './restaurantKey.js';

/** In a date written as the number YYYYMMDD, one year is this much. */
const YEAR_UNIT = 10_000;

function toDateNumber(date) {
  return Number(date.replaceAll('-', ''));
}

function getMonthAndDay({ date }) {
  return date.slice(5);
}

/** Compares two orders of one month and day. An export can omit fees, so its total may differ. */
function isSameRow(order, other) {
  return (
    (order.total === other.total || other.source === 'file') &&
    getRestaurantKey(order.restaurant) === getRestaurantKey(other.restaurant)
  );
}

function getListId(order) {
  return order.is_year_inferred ? order.document_id : `fixed:${order.document_id ?? order.import_id}`;
}

function createList(id, orders) {
  const dates = orders.map((order) => order.date);
  return {
    id,
    orders,
    isYearInferred: Boolean(orders[0].is_year_inferred),
    start: toDateNumber(dates.reduce((earliest, date) => (date < earliest ? date : earliest))),
    end: toDateNumber(dates.reduce((latest, date) => (date > latest ? date : latest))),
    // For each overlapping list, its years minus this list's years on their shared rows.
    links: new Map(),
  };
}

/**
 * A usual order can recur on the same day of another year. In a true overlap, most rows of `list` that
 * fall within the dates of the other list are in it, and a single shared row has an equal total.
 */
function isTrueOverlap(list, matches) {
  const { otherList, yearOffset } = matches[0];
  const sharedOrders = new Set(matches.map(({ order }) => order));
  if (sharedOrders.size === 1 && matches.every(({ order, other }) => order.total !== other.total))
    return false;

  const unsharedOrders = list.orders.filter((order) => {
    const dateNumber = toDateNumber(order.date) + yearOffset * YEAR_UNIT;
    return !sharedOrders.has(order) && dateNumber > otherList.start && dateNumber < otherList.end;
  });
  return sharedOrders.size > unsharedOrders.length;
}

/** Returns `{otherList, yearOffset}` for each overlap of `list`; the largest, then the latest, comes last. */
function findOverlaps(list, lists, ordersByDay) {
  const matches = list.orders.flatMap((order) =>
    ordersByDay
      .get(getMonthAndDay(order))
      .filter((other) => isSameRow(order, other))
      .map((other) => ({
        order,
        other,
        otherList: lists.get(getListId(other)),
        yearOffset: (toDateNumber(other.date) - toDateNumber(order.date)) / YEAR_UNIT,
      })),
  );
  const matchGroups = groupByKey(matches, ({ otherList, yearOffset }) =>
    otherList === list ? null : `${otherList.id}|${yearOffset}`,
  );
  return [...matchGroups.values()]
    .filter((group) => isTrueOverlap(list, group))
    .sort((first, second) => first.length - second.length || first[0].yearOffset - second[0].yearOffset)
    .map((group) => group[0]);
}

/** Returns the linked lists by id. The id of a list with inferred years is its `document_id`. */
export function linkLists(orders) {
  const completeOrders = orders.filter(
    (order) => order.restaurant !== null && order.date !== null && order.total !== null,
  );
  const lists = new Map(
    [...groupByKey(completeOrders, getListId)].map(([id, listOrders]) => [id, createList(id, listOrders)]),
  );
  const ordersByDay = groupByKey(completeOrders, getMonthAndDay);

  for (const list of lists.values()) {
    if (!list.isYearInferred) continue;
    for (const { otherList, yearOffset } of findOverlaps(list, lists, ordersByDay)) {
      list.links.set(otherList, yearOffset);
      otherList.links.set(list, -yearOffset);
    }
  }
  return lists;
}

/** Returns the years to add to each list that `startLists` reach, for it to agree with them. */
export function alignLists(startLists) {
  const yearOffsets = new Map(startLists.map((list) => [list, 0]));
  // A Map iterator also visits the entries that are added while it runs: a breadth-first search.
  for (const [list, yearOffset] of yearOffsets) {
    for (const [otherList, linkOffset] of list.links) {
      if (otherList.isYearInferred && !yearOffsets.has(otherList)) {
        yearOffsets.set(otherList, yearOffset - linkOffset);
      }
    }
  }
  return yearOffsets;
}
