/**
 * The ingredient table, grouped by shop aisle. Each row is
 * [id, name, illustration, unit, units in a small pack, typical US price of that pack, contents].
 * Recipes state quantities in the row's unit. `contents` lists what common brands contain.
 */
const PRODUCE_ROWS = [
  ['onion', 'Onions', 'onion', 'piece', 1, 0.8],
  ['garlic', 'Garlic', 'garlic', 'clove', 10, 0.6],
  ['tomato', 'Tomatoes', 'tomato', 'piece', 1, 0.6],
  ['potato', 'Potatoes', 'potato', 'g', 500, 1.2],
  ['carrot', 'Carrots', 'carrot', 'piece', 1, 0.3],
  ['bell_pepper', 'Bell peppers', 'bell-pepper', 'piece', 1, 1.2],
  ['mushroom', 'Mushrooms', 'mushroom', 'g', 250, 2.3],
  ['spinach', 'Spinach', 'leafy-green', 'g', 200, 2.2],
  ['broccoli', 'Broccoli', 'broccoli', 'g', 400, 2],
  ['lettuce', 'Lettuce', 'leafy-green', 'head', 1, 1.9],
  ['cabbage', 'Cabbage', 'leafy-green', 'g', 500, 1.2],
  ['cucumber', 'Cucumber', 'cucumber', 'piece', 1, 0.9],
  ['zucchini', 'Zucchini', 'cucumber', 'piece', 1, 1],
  ['eggplant', 'Eggplant', 'eggplant', 'piece', 1, 1.8],
  ['sweet_potato', 'Sweet potatoes', 'roasted-sweet-potato', 'piece', 1, 1.1],
  ['spring_onion', 'Spring onions', 'seedling', 'piece', 6, 1.1],
  ['avocado', 'Avocados', 'avocado', 'piece', 1, 1.2],
  ['chili', 'Chilies', 'hot-pepper', 'piece', 1, 0.3],
  ['ginger', 'Ginger', 'herb', 'thumb', 3, 0.7],
  ['cilantro', 'Cilantro', 'herb', 'bunch', 1, 1],
  ['basil', 'Basil', 'herb', 'bunch', 1, 2],
  ['lemon', 'Lemons', 'lemon', 'piece', 1, 0.7],
  ['lime', 'Limes', 'lemon', 'piece', 1, 0.4],
  ['banana', 'Bananas', 'banana', 'piece', 1, 0.3],
];

const CHILLED_ROWS = [
  ['egg', 'Eggs', 'egg', 'piece', 6, 2, ['egg']],
  ['milk', 'Milk', 'glass-of-milk', 'ml', 500, 1, ['dairy']],
  ['butter', 'Butter', 'butter', 'tbsp', 8, 1.4, ['dairy']],
  ['cheese', 'Cheese', 'cheese-wedge', 'g', 200, 2.5, ['dairy']],
  ['yogurt', 'Plain yogurt', 'bowl-with-spoon', 'g', 250, 1.6, ['dairy']],
  ['mozzarella', 'Mozzarella', 'cheese-wedge', 'g', 200, 2.6, ['dairy']],
  ['parmesan', 'Parmesan', 'cheese-wedge', 'g', 100, 3, ['dairy', 'rennet']],
  ['feta', 'Feta', 'cheese-wedge', 'g', 200, 3.5, ['dairy']],
  ['halloumi', 'Halloumi', 'cheese-wedge', 'g', 225, 5, ['dairy']],
  ['paneer', 'Paneer', 'cheese-wedge', 'g', 200, 3.5, ['dairy']],
  ['cream_cheese', 'Cream cheese', 'cheese-wedge', 'g', 200, 2.2, ['dairy']],
  ['cream', 'Cream', 'glass-of-milk', 'ml', 250, 2.5, ['dairy']],
  ['tofu', 'Firm tofu', 'oden', 'g', 400, 2.4],
  ['hummus', 'Hummus', 'bowl-with-spoon', 'g', 200, 3],
];

const MEAT_AND_FISH_ROWS = [
  ['chicken', 'Chicken fillets', 'poultry-leg', 'g', 300, 3, ['meat']],
  ['ground_beef', 'Ground beef', 'cut-of-meat', 'g', 500, 6.5, ['meat']],
  ['steak', 'Steak', 'cut-of-meat', 'g', 250, 6, ['meat']],
  ['bacon', 'Bacon', 'bacon', 'slice', 8, 4, ['meat']],
  ['ham', 'Ham', 'meat-on-bone', 'slice', 6, 3, ['meat']],
  ['sausage', 'Sausages', 'hot-dog', 'piece', 6, 4.5, ['meat', 'gluten']],
  ['pepperoni', 'Pepperoni', 'pizza', 'g', 100, 2.8, ['meat']],
  ['white_fish', 'White fish', 'fish', 'g', 250, 4.5, ['fish']],
  ['salmon', 'Salmon fillets', 'fish', 'piece', 2, 7, ['fish']],
  ['shrimp', 'Peeled shrimp', 'shrimp', 'g', 350, 6.5, ['fish']],
];

const BAKERY_ROWS = [
  ['bread', 'Bread', 'bread', 'slice', 16, 2.6, ['gluten']],
  ['tortilla', 'Tortillas', 'flatbread', 'piece', 8, 2.8, ['gluten']],
  ['pita', 'Pitas', 'flatbread', 'piece', 4, 2.4, ['gluten']],
  ['burger_bun', 'Burger buns', 'hamburger', 'piece', 4, 2, ['gluten', 'dairy', 'egg']],
];

const FROZEN_ROWS = [
  ['peas', 'Peas', 'seedling', 'g', 500, 1.8],
  ['sweetcorn', 'Sweetcorn', 'ear-of-corn', 'g', 500, 1.8],
];

const PANTRY_ROWS = [
  ['rice', 'Rice', 'cooked-rice', 'g', 1000, 3],
  ['pasta', 'Pasta', 'spaghetti', 'g', 500, 1.5, ['gluten']],
  ['noodles', 'Noodles', 'steaming-bowl', 'g', 300, 2.4, ['gluten', 'egg']],
  ['rice_noodles', 'Rice noodles', 'steaming-bowl', 'g', 400, 3.2],
  ['couscous', 'Couscous', 'sheaf-of-rice', 'g', 500, 3, ['gluten']],
  ['oats', 'Oats', 'sheaf-of-rice', 'g', 500, 2.5, ['gluten']],
  ['red_lentils', 'Red lentils', 'beans', 'g', 500, 2.6],
  ['canned_tomatoes', 'Chopped tomatoes', 'canned-food', 'can', 1, 1.3],
  ['chickpeas', 'Chickpeas', 'canned-food', 'can', 1, 1.1],
  ['black_beans', 'Black beans', 'beans', 'can', 1, 1.1],
  ['tuna', 'Tuna', 'fish', 'can', 1, 1.5, ['fish']],
  ['coconut_milk', 'Coconut milk', 'coconut', 'can', 1, 2.2],
  ['pineapple', 'Pineapple chunks', 'pineapple', 'can', 1, 1.8],
  ['peanut_butter', 'Peanut butter', 'peanuts', 'tbsp', 28, 3],
  ['peanuts', 'Peanuts', 'peanuts', 'g', 200, 2],
  ['breadcrumbs', 'Breadcrumbs', 'bread', 'g', 225, 2.2, ['gluten']],
  ['cornstarch', 'Cornstarch', 'ear-of-corn', 'tbsp', 50, 2.2],
  ['baking_powder', 'Baking powder', 'jar', 'tsp', 50, 2.3],
];

const SEASONING_ROWS = [
  ['soy_sauce', 'Soy sauce', 'sake', 'tbsp', 20, 2.5, ['gluten']],
  ['ketchup', 'Ketchup', 'tomato', 'tbsp', 32, 2.8],
  ['mayonnaise', 'Mayonnaise', 'jar', 'tbsp', 30, 4, ['egg']],
  ['mustard', 'Mustard', 'jar', 'tsp', 45, 2, ['gluten']],
  ['hot_sauce', 'Hot sauce', 'hot-pepper', 'tbsp', 20, 3],
  ['salsa', 'Salsa', 'tomato', 'tbsp', 28, 3],
  ['pesto', 'Pesto', 'herb', 'tbsp', 12, 3.5, ['dairy', 'rennet']],
  ['pickles', 'Pickles', 'cucumber', 'piece', 10, 3],
  ['honey', 'Honey', 'honey-pot', 'tbsp', 16, 4, ['honey']],
  ['vinegar', 'Vinegar', 'sake', 'tbsp', 24, 2.4],
  ['sesame_oil', 'Sesame oil', 'sake', 'tsp', 30, 3.8],
  ['tomato_paste', 'Tomato paste', 'tomato', 'tbsp', 10, 1.1],
  ['fish_sauce', 'Fish sauce', 'fish', 'tbsp', 14, 3, ['fish']],
  ['green_curry_paste', 'Green curry paste', 'jar', 'tbsp', 8, 4, ['fish']],
  ['gochujang', 'Gochujang', 'hot-pepper', 'tbsp', 14, 4.5, ['gluten']],
  ['stock_cube', 'Vegetable stock cubes', 'pot-of-food', 'piece', 8, 2, ['gluten']],
  ['curry_powder', 'Curry powder', 'salt', 'tsp', 24, 3],
  ['garam_masala', 'Garam masala', 'salt', 'tsp', 24, 3.5],
  ['cumin', 'Ground cumin', 'salt', 'tsp', 24, 2.5],
  ['paprika', 'Smoked paprika', 'salt', 'tsp', 24, 2.8],
  ['oregano', 'Dried oregano', 'herb', 'tsp', 24, 2],
  ['chili_flakes', 'Chili flakes', 'hot-pepper', 'tsp', 24, 2.2],
];

const STAPLE_ROWS = [
  ['oil', 'Cooking oil', 'olive', 'tbsp', 64, 4.5],
  ['flour', 'Flour', 'sheaf-of-rice', 'g', 1000, 1.5, ['gluten']],
  ['sugar', 'Sugar', 'jar', 'tsp', 220, 2.4],
];

function buildAisle(aisleName, rows, { isPerishable = false, isStaple = false } = {}) {
  const ingredients = rows.map(([id, name, illustration, unit, packSize, packUsd, contents = []]) => ({
    id,
    name,
    illustration,
    unit,
    packSize,
    packUsd,
    contents,
    aisleName,
    isPerishable,
    isStaple,
  }));
  return { name: aisleName, ingredients };
}

/** Every kitchen is assumed to have the staples, as well as salt, pepper and water, which have no row. */
export const AISLES = [
  buildAisle('Produce', PRODUCE_ROWS, { isPerishable: true }),
  buildAisle('Dairy and chilled', CHILLED_ROWS, { isPerishable: true }),
  buildAisle('Meat and fish', MEAT_AND_FISH_ROWS, { isPerishable: true }),
  buildAisle('Bakery', BAKERY_ROWS, { isPerishable: true }),
  buildAisle('Frozen', FROZEN_ROWS),
  buildAisle('Pantry', PANTRY_ROWS),
  buildAisle('Sauces and spices', SEASONING_ROWS),
  buildAisle('You probably have', STAPLE_ROWS, { isStaple: true }),
];

/** Ingredients by id. */
export const INGREDIENTS = Object.fromEntries(
  AISLES.flatMap((aisle) => aisle.ingredients).map((ingredient) => [ingredient.id, ingredient]),
);

/** The ingredients that a user can list as being in the kitchen: all but the staples. */
export const SELECTABLE_INGREDIENTS = Object.values(INGREDIENTS).filter(({ isStaple }) => !isStaple);
