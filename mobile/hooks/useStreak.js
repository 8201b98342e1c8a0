import { useAppStore } from '@/context/StoreContext';
import { selectStreak } from '@/store/habit/selectors';

/** @returns {{started_on: string|null, clean_days: number, money_kept: number}} */
export function useStreak() {
  return useAppStore(selectStreak);
}
