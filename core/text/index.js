/** Lowercases `text` and removes its accents, for comparison and search. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the English noun form for `count`. */
export function pluralizeNoun(count, singular, plural = `${singular}s`) {
  return count === 1 ? singular : plural;
}

/** Formats a count with its English noun: "1 order", "1,709 orders". */
export function formatCount(count, singular, plural) {
  const groupedCount = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${groupedCount} ${pluralizeNoun(count, singular, plural)}`;
}

/** Joins phrases as an English list: "a, b and c". */
export function formatList(phrases) {
  if (phrases.length <= 1) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}
