import { fridgeSlice } from './fridgeSlice';
import { recipesSlice } from './recipesSlice';

export const COOK_SLICES = [recipesSlice, fridgeSlice];
