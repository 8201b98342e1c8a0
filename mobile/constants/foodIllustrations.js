import avocado from '@iconify-icons/fluent-emoji-flat/avocado';
import bacon from '@iconify-icons/fluent-emoji-flat/bacon';
import baguetteBread from '@iconify-icons/fluent-emoji-flat/baguette-bread';
import banana from '@iconify-icons/fluent-emoji-flat/banana';
import beans from '@iconify-icons/fluent-emoji-flat/beans';
import bellPepper from '@iconify-icons/fluent-emoji-flat/bell-pepper';
import bentoBox from '@iconify-icons/fluent-emoji-flat/bento-box';
import bowlWithSpoon from '@iconify-icons/fluent-emoji-flat/bowl-with-spoon';
import bread from '@iconify-icons/fluent-emoji-flat/bread';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import burrito from '@iconify-icons/fluent-emoji-flat/burrito';
import butter from '@iconify-icons/fluent-emoji-flat/butter';
import cannedFood from '@iconify-icons/fluent-emoji-flat/canned-food';
import carrot from '@iconify-icons/fluent-emoji-flat/carrot';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import coconut from '@iconify-icons/fluent-emoji-flat/coconut';
import cookedRice from '@iconify-icons/fluent-emoji-flat/cooked-rice';
import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import cucumber from '@iconify-icons/fluent-emoji-flat/cucumber';
import curryRice from '@iconify-icons/fluent-emoji-flat/curry-rice';
import cutOfMeat from '@iconify-icons/fluent-emoji-flat/cut-of-meat';
import earOfCorn from '@iconify-icons/fluent-emoji-flat/ear-of-corn';
import egg from '@iconify-icons/fluent-emoji-flat/egg';
import eggplant from '@iconify-icons/fluent-emoji-flat/eggplant';
import falafel from '@iconify-icons/fluent-emoji-flat/falafel';
import fish from '@iconify-icons/fluent-emoji-flat/fish';
import flatbread from '@iconify-icons/fluent-emoji-flat/flatbread';
import frenchFries from '@iconify-icons/fluent-emoji-flat/french-fries';
import friedShrimp from '@iconify-icons/fluent-emoji-flat/fried-shrimp';
import garlic from '@iconify-icons/fluent-emoji-flat/garlic';
import glassOfMilk from '@iconify-icons/fluent-emoji-flat/glass-of-milk';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import herb from '@iconify-icons/fluent-emoji-flat/herb';
import honeyPot from '@iconify-icons/fluent-emoji-flat/honey-pot';
import hotDog from '@iconify-icons/fluent-emoji-flat/hot-dog';
import hotPepper from '@iconify-icons/fluent-emoji-flat/hot-pepper';
import jar from '@iconify-icons/fluent-emoji-flat/jar';
import leafyGreen from '@iconify-icons/fluent-emoji-flat/leafy-green';
import lemon from '@iconify-icons/fluent-emoji-flat/lemon';
import meatOnBone from '@iconify-icons/fluent-emoji-flat/meat-on-bone';
import mushroom from '@iconify-icons/fluent-emoji-flat/mushroom';
import oden from '@iconify-icons/fluent-emoji-flat/oden';
import olive from '@iconify-icons/fluent-emoji-flat/olive';
import onion from '@iconify-icons/fluent-emoji-flat/onion';
import pancakes from '@iconify-icons/fluent-emoji-flat/pancakes';
import peanuts from '@iconify-icons/fluent-emoji-flat/peanuts';
import pineapple from '@iconify-icons/fluent-emoji-flat/pineapple';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import potOfFood from '@iconify-icons/fluent-emoji-flat/pot-of-food';
import potato from '@iconify-icons/fluent-emoji-flat/potato';
import poultryLeg from '@iconify-icons/fluent-emoji-flat/poultry-leg';
import roastedSweetPotato from '@iconify-icons/fluent-emoji-flat/roasted-sweet-potato';
import sake from '@iconify-icons/fluent-emoji-flat/sake';
import salt from '@iconify-icons/fluent-emoji-flat/salt';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import shallowPanOfFood from '@iconify-icons/fluent-emoji-flat/shallow-pan-of-food';
import sheafOfRice from '@iconify-icons/fluent-emoji-flat/sheaf-of-rice';
import shrimp from '@iconify-icons/fluent-emoji-flat/shrimp';
import spaghetti from '@iconify-icons/fluent-emoji-flat/spaghetti';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import stuffedFlatbread from '@iconify-icons/fluent-emoji-flat/stuffed-flatbread';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import tomato from '@iconify-icons/fluent-emoji-flat/tomato';

/** The picture for each `illustration` name in the recipe and ingredient tables. */
export const FOOD_ILLUSTRATIONS = {
  avocado,
  bacon,
  'baguette-bread': baguetteBread,
  banana,
  beans,
  'bell-pepper': bellPepper,
  'bento-box': bentoBox,
  'bowl-with-spoon': bowlWithSpoon,
  bread,
  broccoli,
  burrito,
  butter,
  'canned-food': cannedFood,
  carrot,
  'cheese-wedge': cheeseWedge,
  coconut,
  'cooked-rice': cookedRice,
  cooking,
  cucumber,
  'curry-rice': curryRice,
  'cut-of-meat': cutOfMeat,
  'ear-of-corn': earOfCorn,
  egg,
  eggplant,
  falafel,
  fish,
  flatbread,
  'french-fries': frenchFries,
  'fried-shrimp': friedShrimp,
  garlic,
  'glass-of-milk': glassOfMilk,
  'green-salad': greenSalad,
  hamburger,
  herb,
  'honey-pot': honeyPot,
  'hot-dog': hotDog,
  'hot-pepper': hotPepper,
  jar,
  'leafy-green': leafyGreen,
  lemon,
  'meat-on-bone': meatOnBone,
  mushroom,
  oden,
  olive,
  onion,
  pancakes,
  peanuts,
  pineapple,
  pizza,
  'pot-of-food': potOfFood,
  potato,
  'poultry-leg': poultryLeg,
  'roasted-sweet-potato': roastedSweetPotato,
  sake,
  salt,
  sandwich,
  seedling,
  'shallow-pan-of-food': shallowPanOfFood,
  'sheaf-of-rice': sheafOfRice,
  shrimp,
  spaghetti,
  'steaming-bowl': steamingBowl,
  'stuffed-flatbread': stuffedFlatbread,
  taco,
  'takeout-box': takeoutBox,
  tomato,
};
