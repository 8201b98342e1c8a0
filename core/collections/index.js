/** Groups `items` in a Map, in input order. An item whose key is null is omitted. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Caches `computeValue` by its one argument. Histories repeat most values, and Hermes has no JIT. */
export function memoizeFunction(computeValue) {
  const results = new Map();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, computeValue(argument));
    return results.get(argument);
  };
}
