import { memoizeFunction } from '../collections/index.js';
import { foldText } from '../text/index.js';

// "(Bank St)", ": Bowmanville", ", Koramangala" and "- 1393 Harmony Rd", but not the hyphen of "7-Eleven".
const BRANCH_SEPARATOR_PATTERN = /[([{,:|@•·]|[-–—]\s|\s[-–—#]/;
const IGNORED_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}]/gu;

/** Returns a restaurant name without case, accents, punctuation, spaces or a branch suffix. */
export const getRestaurantKey = memoizeFunction((restaurant) => {
  const name = foldText(restaurant).replace(/[&+]/g, 'and');
  const keys = name
    .split(BRANCH_SEPARATOR_PATTERN)
    .map((part) => part.replace(IGNORED_CHARACTERS_PATTERN, ''));
  return keys.find((key) => key !== '') ?? name;
});
