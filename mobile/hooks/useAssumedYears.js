import { listAssumedYears } from '@doughkeep/core/review';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Returns listAssumedYears for the import in progress. */
export function useAssumedYears() {
  const draftOrders = useAppStore((state) => state.draftOrders);
  const today = useAppStore((state) => state.today);
  return useMemo(() => listAssumedYears(draftOrders, today), [draftOrders, today]);
}
