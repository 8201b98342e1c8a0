const RAW_INGREDIENT_IDS = [
  'chicken',
  'ground_beef',
  'steak',
  'bacon',
  'sausage',
  'white_fish',
  'salmon',
  'shrimp',
];

const SAFETY_NOTES = [
  {
    appliesTo: ({ ingredients }) => RAW_INGREDIENT_IDS.some((id) => id in ingredients),
    text: 'Wash your hands, board and knife after they touch raw meat or fish.',
  },
  {
    appliesTo: ({ ingredients }) => ['chicken', 'ground_beef', 'sausage'].some((id) => id in ingredients),
    text: 'No thermometer? Cut into the thickest piece: it should be steaming, with clear juices and no pink.',
  },
  {
    appliesTo: ({ ingredients }) => 'rice' in ingredients,
    text: 'Get spare rice into the fridge within an hour. Eat it within a day, or freeze it.',
  },
  {
    appliesTo: ({ portions }) => portions > 1,
    text: 'Chill leftovers within two hours. Eat them within two days or freeze them, and reheat once, until steaming.',
  },
];

/** Returns the food safety advice that applies to `recipe`. */
export function getSafetyNotes(recipe) {
  return SAFETY_NOTES.filter(({ appliesTo }) => appliesTo(recipe)).map(({ text }) => text);
}
