import { checkInSlice } from './checkInSlice';
import { goalSlice } from './goalSlice';
import { reminderSlice } from './reminderSlice';
import { widgetSlice } from './widgetSlice';

export const HABIT_SLICES = [checkInSlice, goalSlice, reminderSlice, widgetSlice];
