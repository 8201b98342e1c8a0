import { blockerSlice } from './blockerSlice';
import { blockSlice } from './blockSlice';
import { budgetSlice } from './budgetSlice';
import { entitlementSlice } from './entitlementSlice';
import { expiredLocksSlice } from './expiredLocksSlice';
import { gymSlice } from './gymSlice';

export const PLUS_SLICES = [
  entitlementSlice,
  expiredLocksSlice,
  blockerSlice,
  blockSlice,
  gymSlice,
  budgetSlice,
];
