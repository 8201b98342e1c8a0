import { SpendingScreen } from './SpendingScreen';

export const SPENDING_SCREENS = [{ name: 'Spending', component: SpendingScreen }];
