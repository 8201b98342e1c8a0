import airplane from '@iconify-icons/fluent-emoji-flat/airplane';
import automobile from '@iconify-icons/fluent-emoji-flat/automobile';
import beachWithUmbrella from '@iconify-icons/fluent-emoji-flat/beach-with-umbrella';
import bear from '@iconify-icons/fluent-emoji-flat/bear';
import bellhopBell from '@iconify-icons/fluent-emoji-flat/bellhop-bell';
import bone from '@iconify-icons/fluent-emoji-flat/bone';
import books from '@iconify-icons/fluent-emoji-flat/books';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import coin from '@iconify-icons/fluent-emoji-flat/coin';
import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import crown from '@iconify-icons/fluent-emoji-flat/crown';
import dogFace from '@iconify-icons/fluent-emoji-flat/dog-face';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import frenchFries from '@iconify-icons/fluent-emoji-flat/french-fries';
import gemStone from '@iconify-icons/fluent-emoji-flat/gem-stone';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import hedgehog from '@iconify-icons/fluent-emoji-flat/hedgehog';
import highVoltage from '@iconify-icons/fluent-emoji-flat/high-voltage';
import honeybee from '@iconify-icons/fluent-emoji-flat/honeybee';
import hotBeverage from '@iconify-icons/fluent-emoji-flat/hot-beverage';
import house from '@iconify-icons/fluent-emoji-flat/house';
import joystick from '@iconify-icons/fluent-emoji-flat/joystick';
import motorScooter from '@iconify-icons/fluent-emoji-flat/motor-scooter';
import octopus from '@iconify-icons/fluent-emoji-flat/octopus';
import otter from '@iconify-icons/fluent-emoji-flat/otter';
import owl from '@iconify-icons/fluent-emoji-flat/owl';
import panda from '@iconify-icons/fluent-emoji-flat/panda';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import peacock from '@iconify-icons/fluent-emoji-flat/peacock';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import popcorn from '@iconify-icons/fluent-emoji-flat/popcorn';
import redHeart from '@iconify-icons/fluent-emoji-flat/red-heart';
import runningShoe from '@iconify-icons/fluent-emoji-flat/running-shoe';
import shallowPanOfFood from '@iconify-icons/fluent-emoji-flat/shallow-pan-of-food';
import shortcake from '@iconify-icons/fluent-emoji-flat/shortcake';
import sloth from '@iconify-icons/fluent-emoji-flat/sloth';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import television from '@iconify-icons/fluent-emoji-flat/television';
import turtle from '@iconify-icons/fluent-emoji-flat/turtle';

/** The illustrations that CHARACTERS and REFERENCE_ITEMS refer to by name. */
export const REVEAL_ILLUSTRATIONS = {
  airplane,
  automobile,
  'beach-with-umbrella': beachWithUmbrella,
  bear,
  'bellhop-bell': bellhopBell,
  bone,
  books,
  broccoli,
  coin,
  'crescent-moon': crescentMoon,
  crown,
  'dog-face': dogFace,
  'fork-and-knife-with-plate': forkAndKnifeWithPlate,
  'french-fries': frenchFries,
  'gem-stone': gemStone,
  hamburger,
  hedgehog,
  'high-voltage': highVoltage,
  honeybee,
  'hot-beverage': hotBeverage,
  house,
  joystick,
  'motor-scooter': motorScooter,
  octopus,
  otter,
  owl,
  panda,
  'party-popper': partyPopper,
  peacock,
  pizza,
  popcorn,
  'red-heart': redHeart,
  'running-shoe': runningShoe,
  'shallow-pan-of-food': shallowPanOfFood,
  shortcake,
  sloth,
  'steaming-bowl': steamingBowl,
  sushi,
  taco,
  'takeout-box': takeoutBox,
  television,
  turtle,
};
