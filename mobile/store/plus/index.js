import { blockerSlice } from './blockerSlice';
import { blockSlice } from './blockSlice';
import { budgetSlice } from './budgetSlice';
import { entitlementSlice } from './entitlementSlice';
import { gymSlice } from './gymSlice';

export const PLUS_SLICES = [entitlementSlice, blockerSlice, blockSlice, gymSlice, budgetSlice];
