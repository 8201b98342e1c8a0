import { entitlementSlice } from './entitlementSlice';

export const PLUS_SLICES = [entitlementSlice];
