import { addGoal, convertSavings, deleteGoal, goalSchema, moveGoal, updateGoal } from '@doughkeep/core/goals';
import { z } from 'zod';
import { selectSavings } from './selectors';
import { applySavingsTransition } from './transitions';

function createGoalActions({ set, get, services: { clock, ids } }) {
  /** Returns whether `transition` was accepted. */
  function runTransition(transition, input) {
    const savings = applySavingsTransition(get(), transition, { ...input, now: clock.getNow() });
    if (savings !== null) set(savings);
    return savings !== null;
  }

  return {
    addGoal: (fields) => runTransition(addGoal, { ...fields, id: ids.createId() }),
    updateGoal: (id, fields) => runTransition(updateGoal, { ...fields, id }),
    moveGoal: (id, position) => runTransition(moveGoal, { id, position }),
    deleteGoal: (id) => runTransition(deleteGoal, { id }),

    markGoalCompletionSeen(id) {
      set({
        goals: get().goals.map((goal) => (goal.id === id ? { ...goal, is_completion_seen: true } : goal)),
      });
    },
  };
}

export const goalSlice = {
  schemas: { goals: z.array(goalSchema) },

  createInitialState: () => ({ goals: [] }),

  createActions: createGoalActions,

  listPhotoNames: ({ goals }) => goals.flatMap((goal) => goal.photo_file_name ?? []),

  // Also converts the check-ins: the money invariant spans both fields.
  convertAmounts: (state, convert) => convertSavings(selectSavings(state), convert),
};
