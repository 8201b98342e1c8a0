import { foldText } from '../text/index.js';
import { CUISINES } from './cuisineTable.js';

const PHRASE_WEIGHTS = { chains: 3, keywords: 2, hints: 1 };
const MAX_PHRASE_WORD_COUNT = 4;

/** Splits into folded words without apostrophes, so that "Domino’s" and "DOMINOS" are equal. */
function splitWords(text) {
  const foldedText = foldText(text).replace(/['’`]/g, '');
  return foldedText.match(/[a-z0-9]+/g) ?? [];
}

function buildPhraseIndex() {
  const entries = CUISINES.flatMap((cuisine) =>
    Object.entries(PHRASE_WEIGHTS).flatMap(([listName, weight]) =>
      cuisine[listName]
        .split(',')
        .map((phrase) => [splitWords(phrase).join(''), { name: cuisine.name, weight }]),
    ),
  );
  return new Map(entries.filter(([key]) => key !== ''));
}

// Keys hold no spaces, because recognition loses some and brands vary them ("Pizza Express").
const PHRASE_INDEX = buildPhraseIndex();

/** Returns `{name, weight}` for each run of whole words in `text` that is a phrase or its plural. */
function findMatches(text) {
  // An elided article, as in "L'Osteria", is a word of its own.
  const words = splitWords(text.replace(/\b([ld])['’](?=\w{3})/gi, '$1 '));
  const matches = [];
  words.forEach((_, startIndex) => {
    let key = '';
    for (const word of words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT)) {
      key += word;
      const match = PHRASE_INDEX.get(key) ?? PHRASE_INDEX.get(key.replace(/s$/, ''));
      if (match) matches.push(match);
    }
  });
  return matches;
}

/** Returns the name of the first match with the highest weight, or null when there is none. */
function selectStrongestName(matches) {
  return matches.reduce((best, match) => (match.weight > best.weight ? match : best), {
    name: null,
    weight: 0,
  }).name;
}

function inferFromItems(itemNames) {
  // In a dish, a chain's name is an ingredient: "chipotle mayo", "wasabi peas".
  const matches = itemNames.flatMap(findMatches).filter(({ weight }) => weight < PHRASE_WEIGHTS.chains);
  const weightsByName = new Map();
  for (const { name, weight } of matches) weightsByName.set(name, (weightsByName.get(name) ?? 0) + weight);
  return selectStrongestName([...weightsByName].map(([name, weight]) => ({ name, weight })));
}

/**
 * Infers a cuisine from the restaurant's name or, when that says nothing, from the items ordered.
 *
 * @param {string|null} restaurant
 * @param {string[]} itemNames
 * @returns {string|null} A name from CUISINES, or null when no phrase matches.
 */
export function inferCuisine(restaurant, itemNames = []) {
  return selectStrongestName(findMatches(restaurant ?? '')) ?? inferFromItems(itemNames);
}
