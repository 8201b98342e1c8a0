import { BudgetScreen } from './BudgetScreen';

export const BUDGET_SCREENS = [{ name: 'Budget', component: BudgetScreen }];
