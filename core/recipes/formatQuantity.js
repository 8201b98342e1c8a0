const FRACTION_GLYPHS = ['', '¼', '½', '¾'];
const GRAMS_PER_OUNCE = 28.35;
const OUNCES_PER_POUND = 16;
const MILLILITRES_PER_CUP = 240;

/** US kitchens measure these ingredients by volume. */
const GRAMS_PER_CUP = {
  rice: 185,
  flour: 125,
  oats: 90,
  couscous: 175,
  red_lentils: 190,
  breadcrumbs: 70,
  peanuts: 145,
  peas: 140,
  sweetcorn: 150,
  yogurt: 245,
};

const PLURAL_UNITS = {
  bunch: 'bunches',
  can: 'cans',
  clove: 'cloves',
  cup: 'cups',
  head: 'heads',
  slice: 'slices',
  thumb: 'thumbs',
};

/** Formats `quantity` to the nearest quarter: "1½ cups", "600 g", or "2" for whole pieces. */
function formatMeasure(quantity, unit) {
  const quarterCount = Math.round(quantity * 4);
  const numberText = `${Math.floor(quarterCount / 4) || ''}${FRACTION_GLYPHS[quarterCount % 4]}`;
  if (unit === 'piece') return numberText;
  return `${numberText} ${quarterCount > 4 ? (PLURAL_UNITS[unit] ?? unit) : unit}`;
}

function formatUsMeasure({ id, quantity, unit }) {
  if (id in GRAMS_PER_CUP) return formatMeasure(quantity / GRAMS_PER_CUP[id], 'cup');
  if (unit === 'ml') return formatMeasure(quantity / MILLILITRES_PER_CUP, 'cup');
  if (unit !== 'g') return formatMeasure(quantity, unit);
  const ounces = Math.round(quantity / GRAMS_PER_OUNCE);
  return ounces < OUNCES_PER_POUND
    ? formatMeasure(ounces, 'oz')
    : formatMeasure(ounces / OUNCES_PER_POUND, 'lb');
}

/** Formats the quantity of a recipe ingredient: in US measures for a US `locale`, otherwise metric. */
export function formatQuantity(ingredient, locale) {
  const isUsLocale = locale.split('-').includes('US');
  return isUsLocale ? formatUsMeasure(ingredient) : formatMeasure(ingredient.quantity, ingredient.unit);
}
