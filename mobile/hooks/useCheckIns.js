import { calculateBestStreak, calculateLifetimeMoneyKept, findCheckIn } from '@doughkeep/core/checkIns';
import { useAppStore } from '@/context/StoreContext';
import { selectPromptDates, selectUndoableOrder } from '@/store/habit/selectors';

/** Returns the check-in of `date`, or null while it is unanswered. */
export function useCheckIn(date) {
  return useAppStore((state) => findCheckIn(state.checkIns, date));
}

export function usePromptDates() {
  return useAppStore(selectPromptDates);
}

export function useUndoableOrder() {
  return useAppStore(selectUndoableOrder);
}

export function useLifetimeMoneyKept() {
  return useAppStore((state) => calculateLifetimeMoneyKept(state.checkIns, state.today));
}

export function useBestStreak() {
  return useAppStore((state) => calculateBestStreak(state.checkIns, state.today));
}
