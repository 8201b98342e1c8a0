import { getHeight, getMiddle, isAligned, isSameStyle } from '../geometry.js';
import { groupIntoLines, listPhrases } from '../text/buildLines.js';
import { hasPrice } from '../text/phraseQueries.js';
import { estimateColumnWidth, findNameParts, joinNameParts } from '../text/readName.js';
import { findTerm, isOnlyTerm } from '../vocabulary/index.js';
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

/** A date or a status inside a name is cleared. `name` is undefined for every part but the first. */
function markNamePart(phrase, name) {
  const prices = phrase.prices.filter(({ text }) => phrase.text.endsWith(text));
  return { ...phrase, name, isNamePart: true, prices, printedDate: null, time: null, status: null };
}

/** Sets `isNamePart` on every phrase of a restaurant's name, and `name` on its first phrase. */
export function markNames(lines, imageWidth) {
  const partsByName = findNames(lines, imageWidth);
  const names = removeSharedLabel(partsByName.map(joinNameParts));
  const namesByFirstPart = new Map(partsByName.map(([firstPart], index) => [firstPart, names[index]]));
  const nameParts = new Set(partsByName.flat());
  return groupIntoLines(
    listPhrases(lines).map((phrase) =>
      nameParts.has(phrase) ? markNamePart(phrase, namesByFirstPart.get(phrase)) : phrase,
    ),
  );
}

export function hasName(line) {
  return line.phrases.some(({ name }) => name);
}

function isOtherField(phrase) {
  const { text, printedDate, time, status, isItemCount } = phrase;
  const isInterfaceText = ['historyHeading', 'action'].some((kind) => isOnlyTerm(text, kind));
  return hasPrice(phrase) || printedDate?.month || time || status || isItemCount || isInterfaceText;
}

/** Returns each phrase of a row with its vertical `offset` from the row's first price. */
function listPositions(lines) {
  const phrases = listPhrases(lines);
  const price = phrases.find(hasPrice);
  return price ? phrases.map((phrase) => ({ phrase, offset: getMiddle(phrase) - getMiddle(price) })) : [];
}

function isSamePosition(first, second) {
  return (
    Math.abs(first.offset - second.offset) <= getHeight(first.phrase) / 2 &&
    isSameStyle(first.phrase, second.phrase) &&
    isAligned(first.phrase, second.phrase)
  );
}

/**
 * Names each nameless row after the text that stands where other rows have their name, whatever its words:
 * "The Food Store", "A2B", "Tuesday".
 *
 * @param {import('../text/buildLines.js').Line[][]} rows
 */
export function markNamesByPosition(rows) {
  const namePositions = rows.flatMap(listPositions).filter(({ phrase }) => phrase.name);
  const isName = (position) =>
    !isOtherField(position.phrase) && namePositions.some((other) => isSamePosition(other, position));
  return rows.map((lines) => {
    if (lines.some(hasName)) return lines;
    const namePhrase = listPositions(lines).find(isName)?.phrase;
    return groupIntoLines(
      listPhrases(lines).map((phrase) =>
        phrase === namePhrase ? markNamePart(phrase, joinNameParts([phrase])) : phrase,
      ),
    );
  });
}
