import { FridgeCameraScreen } from './camera/FridgeCameraScreen';
import { FridgeScreen } from './fridge/FridgeScreen';
import { IngredientsScreen } from './fridge/IngredientsScreen';
import { QuickMealsScreen } from './QuickMealsScreen';
import { RecipeScreen } from './recipe/RecipeScreen';

export const COOK_SCREENS = [
  { name: 'Recipe', component: RecipeScreen },
  { name: 'QuickMeals', component: QuickMealsScreen },
  { name: 'Fridge', component: FridgeScreen },
  { name: 'Ingredients', component: IngredientsScreen },
  { name: 'FridgeCamera', component: FridgeCameraScreen, options: { animation: 'slide_from_bottom' } },
];
