import {
  calculateInsights,
  filterOrdersByPeriod,
  listMonthlyTotalPages,
  summarizeTotal,
} from '@doughkeep/core/insights';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Derives the figures of `period`. The estimate has no dates, so it counts in the "all" period only. */
export function usePeriodSpending(period) {
  const orders = useAppStore((state) => state.orders);
  const estimate = useAppStore((state) => state.estimate);
  const today = useAppStore((state) => state.today);

  return useMemo(() => {
    const periodOrders = filterOrdersByPeriod(orders, period, today);
    return {
      summary: summarizeTotal(periodOrders, period === 'all' ? estimate : null),
      insights: calculateInsights(periodOrders),
      monthPages: listMonthlyTotalPages(orders, period, today),
    };
  }, [estimate, orders, period, today]);
}
