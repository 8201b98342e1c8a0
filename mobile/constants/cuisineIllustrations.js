import { CUISINES } from '@doughkeep/core/cuisines';
import cookedRice from '@iconify-icons/fluent-emoji-flat/cooked-rice';
import curryRice from '@iconify-icons/fluent-emoji-flat/curry-rice';
import cutOfMeat from '@iconify-icons/fluent-emoji-flat/cut-of-meat';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import friedShrimp from '@iconify-icons/fluent-emoji-flat/fried-shrimp';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import hotBeverage from '@iconify-icons/fluent-emoji-flat/hot-beverage';
import hotPepper from '@iconify-icons/fluent-emoji-flat/hot-pepper';
import olive from '@iconify-icons/fluent-emoji-flat/olive';
import pancakes from '@iconify-icons/fluent-emoji-flat/pancakes';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import potOfFood from '@iconify-icons/fluent-emoji-flat/pot-of-food';
import poultryLeg from '@iconify-icons/fluent-emoji-flat/poultry-leg';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';
import shoppingCart from '@iconify-icons/fluent-emoji-flat/shopping-cart';
import shortcake from '@iconify-icons/fluent-emoji-flat/shortcake';
import spaghetti from '@iconify-icons/fluent-emoji-flat/spaghetti';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import stuffedFlatbread from '@iconify-icons/fluent-emoji-flat/stuffed-flatbread';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';

const SOURCES = {
  'cooked-rice': cookedRice,
  'curry-rice': curryRice,
  'cut-of-meat': cutOfMeat,
  'fried-shrimp': friedShrimp,
  'green-salad': greenSalad,
  hamburger,
  'hot-beverage': hotBeverage,
  'hot-pepper': hotPepper,
  olive,
  pancakes,
  pizza,
  'pot-of-food': potOfFood,
  'poultry-leg': poultryLeg,
  sandwich,
  'shopping-cart': shoppingCart,
  shortcake,
  spaghetti,
  'steaming-bowl': steamingBowl,
  'stuffed-flatbread': stuffedFlatbread,
  sushi,
  taco,
  'takeout-box': takeoutBox,
};

const SOURCES_BY_CUISINE = new Map(CUISINES.map(({ name, illustration }) => [name, SOURCES[illustration]]));

/** Returns the illustration of a cuisine, or a plate when `cuisineName` is null or unknown. */
export function getCuisineIllustration(cuisineName) {
  return SOURCES_BY_CUISINE.get(cuisineName) ?? forkAndKnifeWithPlate;
}
