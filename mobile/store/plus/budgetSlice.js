import {
  budgetChangesSchema,
  cancelBudgetEnd,
  changeWeeklyBudget,
  convertBudgetChanges,
  scheduleBudgetEnd,
} from '@doughkeep/core/budget';
import { toLocalDate } from '@doughkeep/core/dates';
import { shallow } from 'zustand/vanilla/shallow';

export const budgetSlice = {
  schemas: { budgetChanges: budgetChangesSchema },

  createInitialState: () => ({ budgetChanges: [] }),

  createActions({ set, get, services: { clock } }) {
    function saveBudget(weeklyBudget) {
      const today = toLocalDate(clock.getNow());
      set({ budgetChanges: changeWeeklyBudget(get().budgetChanges, weeklyBudget, today) });
    }

    return {
      setWeeklyBudget(weeklyBudget) {
        if (get().entitlement.active) saveBudget(weeklyBudget);
      },

      stopBudget: () => saveBudget(null),
    };
  },

  startEffects({ store, services: { clock } }) {
    // After a lapse the current week finishes, and resubscribing within it keeps the budget going.
    function applyEntitlement([isActive, changes]) {
      const transition = isActive ? cancelBudgetEnd : scheduleBudgetEnd;
      const budgetChanges = transition(changes, toLocalDate(clock.getNow()));
      if (budgetChanges !== changes) store.setState({ budgetChanges });
    }

    return [
      store.subscribe((state) => [state.entitlement.active, state.budgetChanges], applyEntitlement, {
        equalityFn: shallow,
        fireImmediately: true,
      }),
    ];
  },

  convertAmounts: ({ budgetChanges }, convert) => ({
    budgetChanges: convertBudgetChanges(budgetChanges, convert),
  }),
};
