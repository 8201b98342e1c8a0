import { summarizeBudget } from '@doughkeep/core/budget';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Returns the result of summarizeBudget. `currentWeek` is null while budget mode is off. */
export function useBudget() {
  const budgetChanges = useAppStore((state) => state.budgetChanges);
  const orders = useAppStore((state) => state.orders);
  const today = useAppStore((state) => state.today);
  return useMemo(() => summarizeBudget(budgetChanges, orders, today), [budgetChanges, orders, today]);
}
