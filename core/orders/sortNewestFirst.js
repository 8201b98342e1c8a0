/** Returns `items` by the date and time of their orders, with undated orders last. Ties keep their order. */
export function sortNewestFirst(items, getOrder = (item) => item) {
  return items
    .map((item) => {
      const { date, time } = getOrder(item);
      return { item, sortKey: `${date ?? ''} ${time ?? ''}` };
    })
    .sort((first, second) => Number(first.sortKey < second.sortKey) - Number(first.sortKey > second.sortKey))
    .map(({ item }) => item);
}
