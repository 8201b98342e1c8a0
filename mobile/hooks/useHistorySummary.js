import { listHistoryOrders } from '@doughkeep/core/dailySpend';
import { summarizeTotal } from '@doughkeep/core/insights';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Returns the TotalSummary of the orders that the whole-history question is about. */
export function useHistorySummary() {
  const orders = useAppStore((state) => state.orders);
  return useMemo(() => summarizeTotal(listHistoryOrders(orders), null), [orders]);
}
