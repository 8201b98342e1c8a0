import { addDaysToDate } from '@doughkeep/core/dates';
import { selectFastMeals, selectWeeklyFakeaway } from '@doughkeep/core/recipes';
import { useAppStore } from '@/context/StoreContext';

export function useWeeklyFakeaways() {
  const [today, isVegetarian] = useAppStore((state) => [state.today, state.isVegetarian]);
  return {
    currentFakeaway: selectWeeklyFakeaway(today, { isVegetarian }),
    previousFakeaway: selectWeeklyFakeaway(addDaysToDate(today, -7), { isVegetarian }),
  };
}

export function useFastMeals(pageIndex) {
  const [today, isVegetarian] = useAppStore((state) => [state.today, state.isVegetarian]);
  return selectFastMeals(today, { isVegetarian, pageIndex });
}
