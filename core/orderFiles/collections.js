/** Caches `parseText` by its argument. Exports repeat most cells, and Hermes has no JIT to hide that. */
export function memoizeParser(parseText) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, parseText(text));
    return results.get(text);
  };
}

/** Splits `items` into arrays with equal keys, in order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Keeps the first item of each key. */
export function deduplicateItems(items, getKey) {
  return groupItems(items, getKey).map((group) => group[0]);
}
