/**
 * Matches package labels against the ingredient table. An English product name ends with what the
 * product is ("tomato ketchup", "chicken soup"), so a term counts only at the end of a name.
 */
import { foldText } from '../text/index.js';
import { SELECTABLE_INGREDIENTS } from './ingredients.js';
import { getIngredientTerms } from './ingredientTerms.js';

/** Splits text into lowercase words without accents. Digits and punctuation separate words. */
function splitWords(text) {
  return foldText(text).match(/[a-z]+/g) ?? [];
}

/** Words that may follow a product name without changing the product: sizes, cuts and grades. */
const DESCRIPTOR_WORDS = new Set(
  splitWords(`g kg ml l oz fl lb lbs x ct pk gal gallon half quart pint pints litre litres liter liters net wt
    pack count dozen large medium small grade a aa organic fresh natural plain original classic whole
    pasteurized pasteurised salted unsalted mild mature sharp sliced slices grated shredded block
    fillet fillets rashers chunks cubes leaves florets hearts cloves loaf`),
);

/** Words that turn the preceding term into another product, also from the next line. */
const PRODUCT_WORDS = new Set(
  splitWords(`juice drink soda ale beer tea smoothie shake soup broth stock gravy sauce paste dip dressing
    spread jam curd chutney oil powder salt seasoning seeds chips crisps crackers cookies biscuits cake cakes
    pie pudding salad nuggets chocolate beans flavor flavour flavored flavoured substitute alternative
    nut noodle vinaigrette cheesecake tart bar bars`),
);

/** Words that turn the following term into another product, also from the previous line. */
const MODIFIER_WORDS = new Set(
  splitWords(`no non not almond cashew nut oat soy soya coconut cocoa chocolate coffee vanilla caramel apple
    strawberry raspberry blueberry cherry peach mango fruit condensed evaporated powdered ice sour salad
    cottage scotch easter body shea hand face`),
);

/** Small print and flavor names mention foods that the package does not hold as such. */
const ENUMERATION_PATTERN = /\b(ingredients?|contains?|allergens?|with|without|and)\b|[a-z]\s*[,&]\s*[a-z]/i;

const INGREDIENT_IDS_BY_TERM = new Map(
  SELECTABLE_INGREDIENTS.flatMap((ingredient) =>
    getIngredientTerms(ingredient)
      .flatMap((term) => [term, `${term}s`, `${term}es`])
      .map((term) => [term, ingredient.id]),
  ),
);

const MAX_TERM_WORD_COUNT = 3;

/** Returns the longest term that starts at `startIndex`, which may continue on the next line, or null. */
function matchLongestTerm(words, startIndex) {
  const maxEndIndex = Math.min(startIndex + MAX_TERM_WORD_COUNT, words.length);
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
    const termWords = words.slice(startIndex, endIndex).map(({ text }) => text);
    const id = INGREDIENT_IDS_BY_TERM.get(termWords.join(' '));
    if (id) return { id, startIndex, endIndex };
  }
  return null;
}

function matchTerms(words) {
  const matches = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const match = matchLongestTerm(words, wordIndex);
    if (match) matches.push(match);
    wordIndex = match ? match.endIndex : wordIndex + 1;
  }
  return matches;
}

/** True for "almond milk", and for two ingredients in one name, as in "garlic bread". */
function hasModifier(words, { startIndex }) {
  const previousWord = words[startIndex - 1];
  if (!previousWord) return false;
  const isSameLine = previousWord.lineIndex === words[startIndex].lineIndex;
  return (
    MODIFIER_WORDS.has(previousWord.text) || (isSameLine && INGREDIENT_IDS_BY_TERM.has(previousWord.text))
  );
}

function endsProductName(words, { endIndex }) {
  const { lineIndex } = words[endIndex - 1];
  const trailingWords = words.slice(endIndex).filter((word) => word.lineIndex === lineIndex);
  return (
    !PRODUCT_WORDS.has(words[endIndex]?.text) && trailingWords.every(({ text }) => DESCRIPTOR_WORDS.has(text))
  );
}

/**
 * @param {string[]} lines Recognized text lines in reading order.
 * @returns {string[]} The ids of the ingredients that the lines name, each once.
 */
export function findIngredientsInText(lines) {
  const words = lines
    .filter((line) => !ENUMERATION_PATTERN.test(line))
    .flatMap((line, lineIndex) => splitWords(line).map((text) => ({ text, lineIndex })));
  const matches = matchTerms(words).filter(
    (match) => endsProductName(words, match) && !hasModifier(words, match),
  );
  return [...new Set(matches.map(({ id }) => id))];
}
