import { spendingSlice } from './spendingSlice';

export const SPENDING_SLICES = [spendingSlice];
