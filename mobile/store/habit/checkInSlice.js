import { calculateStreak, checkInSchema, findCheckIn, findReachedMilestone } from '@doughkeep/core/checkIns';
import { toLocalDate } from '@doughkeep/core/dates';
import { recordCleanDay } from '@doughkeep/core/goals';
import { z } from 'zod';
import { selectSavings, selectUndoableOrder } from './selectors';
import { applyLoggedOrder, applySavingsTransition } from './transitions';

function createCheckInActions({ set, get, services: { clock, ids } }) {
  function saveCleanDay(date) {
    const state = get();
    const now = clock.getNow();
    const creditedAmount = state.profile.usual_daily_spend;
    const savings = applySavingsTransition(state, recordCleanDay, { date, creditedAmount, now });
    if (savings === null) return;

    const countCleanDays = ({ checkIns }) => calculateStreak(checkIns, toLocalDate(now)).clean_days;
    const reachedMilestone =
      findReachedMilestone(countCleanDays(state), countCleanDays(savings)) ?? state.reachedMilestone;
    set({ ...savings, celebratedDate: date, reachedMilestone });
  }

  function saveOrder(date) {
    const state = get();
    const orderId = ids.createId();
    const changes = applyLoggedOrder(state, { date, orderId, now: clock.getNow() });
    if (changes === null) return;

    const orderUndo = { orderId, savingsBefore: selectSavings(state), savingsAfter: selectSavings(changes) };
    set({ ...changes, orderUndo, celebratedDate: null, reachedMilestone: null });
  }

  return {
    /** Answers today or yesterday. A repeated answer changes nothing. */
    answerCheckIn({ date, ordered }) {
      const { checkIns, profile } = get();
      if (profile.usual_daily_spend === null || findCheckIn(checkIns, date) !== null) return;
      if (ordered) saveOrder(date);
      else saveCleanDay(date);
    },

    /** Logs an order on an answered date. It is ignored until the previous one is confirmed or undone. */
    logOrder(date) {
      if (selectUndoableOrder(get()) === null) saveOrder(date);
    },

    confirmLoggedOrder: () => set({ orderUndo: null }),

    undoLoggedOrder() {
      const { orders, orderUndo } = get();
      const undoneOrder = selectUndoableOrder(get());
      if (undoneOrder === null) return;
      set({
        ...orderUndo.savingsBefore,
        orders: orders.filter((order) => order !== undoneOrder),
        orderUndo: null,
      });
    },

    endCelebration: () => set({ celebratedDate: null }),

    markMilestoneSeen: () => set({ reachedMilestone: null }),
  };
}

export const checkInSlice = {
  // `reachedMilestone` is saved because the process that handles a reminder's answer can end before Home opens.
  schemas: { checkIns: z.array(checkInSchema), reachedMilestone: z.int().nullable() },

  // `celebratedDate` and `orderUndo` are in the store so that Home also gives feedback on a reminder's answer.
  createInitialState: () => ({ checkIns: [], celebratedDate: null, reachedMilestone: null, orderUndo: null }),

  createActions: createCheckInActions,
};
