import { GymModeScreen } from './GymModeScreen';

export const GYM_SCREENS = [{ name: 'GymMode', component: GymModeScreen }];
