import { useAppStore } from '@/context/StoreContext';

export function useHasSpending() {
  return useAppStore((state) => state.orders.length > 0 || state.estimate !== null);
}
