import { buildOrderIndex, searchOrders } from '@doughkeep/core/insights';
import { useDeferredValue, useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Returns the orders that match `query` as SectionList sections, one per month. */
export function useOrderSearch(query) {
  const orders = useAppStore((state) => state.orders);
  const currency = useAppStore((state) => state.profile.currency);
  const deferredQuery = useDeferredValue(query);
  const orderIndex = useMemo(() => buildOrderIndex(orders, currency), [currency, orders]);

  return useMemo(
    () =>
      searchOrders(orderIndex, deferredQuery).map((section) => ({
        ...section,
        key: section.title,
        data: section.orders,
      })),
    [deferredQuery, orderIndex],
  );
}
