/**
 * The characters in order of precedence. `matchesTraits` receives Traits, and any comparison with an
 * absent trait is false. `animal` and `accessories` are illustration names. The card leads its figures
 * with `featuredTrait`. White and `colors.title` have a contrast of 4.5 or more on `colors.card`.
 */
export const CHARACTERS = [
  {
    name: 'The Night Owl',
    line: 'Your kitchen closes at nine. Your appetite doesn’t.',
    animal: 'owl',
    accessories: ['crescent-moon', 'takeout-box'],
    colors: { card: '#2B2166', disc: '#B9AEFF', title: '#FFDE1A' },
    featuredTrait: 'lateNightPercent',
    matchesTraits: ({ lateNightPercent }) => lateNightPercent >= 30,
  },
  {
    name: 'The Loyal Pup',
    line: 'A whole city of menus, and you only have eyes for one.',
    animal: 'dog-face',
    accessories: ['bone', 'pizza'],
    colors: { card: '#8A1C33', disc: '#FFC9D2', title: '#FFE2A8' },
    featuredTrait: 'topRestaurantPercent',
    matchesTraits: ({ topRestaurantPercent }) => topRestaurantPercent >= 45,
  },
  {
    name: 'The Lavish Peacock',
    line: 'Dinner travels first class, and you pick up the fare.',
    animal: 'peacock',
    accessories: ['gem-stone', 'bellhop-bell'],
    colors: { card: '#0B4650', disc: '#FFF1B8', title: '#9BE8F0' },
    featuredTrait: 'feePercent',
    matchesTraits: ({ feePercent }) => feePercent >= 30,
  },
  {
    name: 'The Devoted Panda',
    line: 'You found your bamboo. Why order anything else?',
    animal: 'panda',
    accessories: ['red-heart', 'fork-and-knife-with-plate'],
    colors: { card: '#14532D', disc: '#8FDDA0', title: '#DFFF8F' },
    featuredTrait: 'topCuisinePercent',
    matchesTraits: ({ topCuisinePercent }) => topCuisinePercent >= 50,
  },
  {
    name: 'The Weekend Sloth',
    line: 'Friday comes, and the stove gets three days off.',
    animal: 'sloth',
    accessories: ['party-popper', 'popcorn'],
    colors: { card: '#5A2A5E', disc: '#F8D7F2', title: '#FFC9A3' },
    featuredTrait: 'weekendPercent',
    matchesTraits: ({ weekendPercent }) => weekendPercent >= 70,
  },
  {
    name: 'The Curious Octopus',
    line: 'Eight arms, and a different menu in every one.',
    animal: 'octopus',
    accessories: ['taco', 'sushi'],
    colors: { card: '#0F3D7A', disc: '#BFE6FF', title: '#FFC2DE' },
    featuredTrait: 'cuisineCount',
    matchesTraits: ({ cuisineCount, topCuisinePercent }) => cuisineCount >= 8 && topCuisinePercent <= 25,
  },
  {
    name: 'The Busy Bee',
    line: 'No time to cook. Your doorbell does the buzzing.',
    animal: 'honeybee',
    accessories: ['high-voltage', 'motor-scooter'],
    colors: { card: '#26221A', disc: '#FFF3C4', title: '#FFDE1A' },
    featuredTrait: 'ordersPerWeek',
    matchesTraits: ({ ordersPerWeek }) => ordersPerWeek >= 4,
  },
  {
    name: 'The Feasting Bear',
    line: 'You order like winter is coming. Sides included.',
    animal: 'bear',
    accessories: ['pizza', 'french-fries'],
    colors: { card: '#6B2E12', disc: '#FFD9A8', title: '#FFD166' },
    featuredTrait: null,
    matchesTraits: ({ orderSizeRatio }) => orderSizeRatio >= 1.8,
  },
  {
    name: 'The Steady Turtle',
    line: 'You were ordering in before it was cool.',
    animal: 'turtle',
    accessories: ['crown', 'hamburger'],
    colors: { card: '#37461A', disc: '#F3F7C9', title: '#D9F279' },
    featuredTrait: 'years',
    matchesTraits: ({ years }) => years >= 5,
  },
  {
    name: 'The Thrifty Hedgehog',
    line: 'You only come out for a treat. The treats add up.',
    animal: 'hedgehog',
    accessories: ['coin', 'shortcake'],
    colors: { card: '#34405A', disc: '#FFE3D1', title: '#FFC4A8' },
    featuredTrait: 'ordersPerWeek',
    matchesTraits: ({ ordersPerWeek }) => ordersPerWeek <= 1,
  },
  {
    name: 'The Cozy Otter',
    line: 'Feet up, show on, and dinner floats to you.',
    animal: 'otter',
    accessories: ['television', 'steaming-bowl'],
    colors: { card: '#0C4A6E', disc: '#9BE8F0', title: '#FFDE1A' },
    featuredTrait: 'ordersPerWeek',
    matchesTraits: () => true,
  },
];

export function chooseCharacter(traits) {
  return CHARACTERS.find((character) => character.matchesTraits(traits));
}
