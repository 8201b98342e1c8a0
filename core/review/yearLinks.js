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

function getYearlessKey({ restaurant, date, total }) {
  return `${getRestaurantKey(restaurant)}|${date.slice(5)}|${total}`;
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
 * fall within the dates of `otherList` are in it.
 */
function isTrueOverlap(list, otherList, yearOffset, sharedOrders) {
  const unsharedOrders = list.orders.filter((order) => {
    const dateNumber = toDateNumber(order.date) + yearOffset * YEAR_UNIT;
    return !sharedOrders.has(order) && dateNumber > otherList.start && dateNumber < otherList.end;
  });
  return sharedOrders.size > unsharedOrders.length;
}

/** Returns the overlaps of `list` with other lists, those with the most shared rows last. */
function findOverlaps(list, lists, ordersByKey) {
  const matches = list.orders.flatMap((order) =>
    ordersByKey.get(getYearlessKey(order)).map((other) => ({
      order,
      otherList: lists.get(getListId(other)),
      yearOffset: (toDateNumber(other.date) - toDateNumber(order.date)) / YEAR_UNIT,
    })),
  );
  const matchGroups = groupByKey(matches, ({ otherList, yearOffset }) =>
    otherList === list ? null : `${otherList.id}|${yearOffset}`,
  );
  return [...matchGroups.values()]
    .map((group) => ({ ...group[0], sharedOrders: new Set(group.map(({ order }) => order)) }))
    .filter(({ otherList, yearOffset, sharedOrders }) =>
      isTrueOverlap(list, otherList, yearOffset, sharedOrders),
    )
    .sort(
      (first, second) =>
        first.sharedOrders.size - second.sharedOrders.size || first.yearOffset - second.yearOffset,
    );
}

/** Returns the linked lists by id. The id of a list with inferred years is its `document_id`. */
export function linkLists(orders) {
  const completeOrders = orders.filter(
    (order) => order.restaurant !== null && order.date !== null && order.total !== null,
  );
  const lists = new Map(
    [...groupByKey(completeOrders, getListId)].map(([id, listOrders]) => [id, createList(id, listOrders)]),
  );
  const inferredLists = [...lists.values()].filter((list) => list.isYearInferred);
  const inferredTotals = new Set(inferredLists.flatMap((list) => list.orders.map((order) => order.total)));
  const ordersByKey = groupByKey(
    completeOrders.filter((order) => inferredTotals.has(order.total)),
    getYearlessKey,
  );

  for (const list of inferredLists) {
    for (const { otherList, yearOffset } of findOverlaps(list, lists, ordersByKey)) {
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
