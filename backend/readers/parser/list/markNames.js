import { groupIntoLines, listPhrases } from '../text/buildLines.js';
import { estimateColumnWidth, findNameParts, joinNameParts } from '../text/readName.js';
import { findTerm } from '../vocabulary/index.js';
import { findNameColumn } from './findNameColumn.js';

/** Returns each name as its parts. Of the phrases in one text box, only the first can start a name. */
function groupNameParts(column, phrases, columnWidth) {
  const names = [];
  for (const phrase of column) {
    const isTaken = names.at(-1)?.some(({ top }) => top === phrase.top);
    if (!isTaken) names.push(findNameParts(phrase, phrases, columnWidth));
  }
  return names;
}

/** When most names seem to wrap, their second line may be another field, so the width must confirm it. */
function findNames(lines, imageWidth) {
  const phrases = listPhrases(lines);
  const column = findNameColumn(lines, imageWidth);
  const names = groupNameParts(column, phrases, 0);
  const isWrappingUsual = names.filter((parts) => parts.length > 1).length > names.length / 2;
  return isWrappingUsual ? groupNameParts(column, phrases, estimateColumnWidth(column, imageWidth)) : names;
}

/** Removes a label such as "From" or "Restaurant:" when several different names all start with one. */
function removeSharedLabel(names) {
  const labels = names.map((name) => findTerm(name, 'restaurantLabel'));
  const isShared = new Set(names).size > 1 && labels.every((label) => label?.start === 0);
  return isShared ? names.map((name, index) => name.slice(labels[index].end).replace(/^[: ]+/, '')) : names;
}

/**
 * Sets `isNamePart` on every phrase of a restaurant's name, and `name` on its first phrase. A date or a
 * status inside a name is cleared.
 */
export function markNames(lines, imageWidth) {
  const partsByName = findNames(lines, imageWidth);
  const names = removeSharedLabel(partsByName.map(joinNameParts));
  const namesByFirstPart = new Map(partsByName.map(([firstPart], index) => [firstPart, names[index]]));
  const nameParts = new Set(partsByName.flat());
  return groupIntoLines(
    listPhrases(lines).map((phrase) => {
      if (!nameParts.has(phrase)) return phrase;
      const name = namesByFirstPart.get(phrase);
      const prices = phrase.prices.filter(({ text }) => phrase.text.endsWith(text));
      return { ...phrase, name, isNamePart: true, prices, printedDate: null, time: null, status: null };
    }),
  );
}

export function hasName(line) {
  return line.phrases.some(({ name }) => name);
}
