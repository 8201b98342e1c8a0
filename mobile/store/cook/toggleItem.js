/** Returns `items` without `item` when it is present, and with it appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
