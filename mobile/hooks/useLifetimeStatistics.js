import { calculateBestStreak, calculateLifetimeMoneyKept } from '@doughkeep/core/checkIns';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Returns the figures that span all streaks. */
export function useLifetimeStatistics() {
  const checkIns = useAppStore((state) => state.checkIns);
  const today = useAppStore((state) => state.today);

  return useMemo(
    () => ({
      bestStreak: calculateBestStreak(checkIns, today),
      moneyKept: calculateLifetimeMoneyKept(checkIns, today),
    }),
    [checkIns, today],
  );
}
