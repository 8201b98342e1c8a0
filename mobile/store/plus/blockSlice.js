import { toLocalDate } from '@doughkeep/core/dates';
import { recordOrderDay } from '@doughkeep/core/goals';
import {
  blockSchema,
  buildBlock,
  endBlockEarly,
  extendBlock,
  isBlockActive,
  releaseGymLock,
} from '@doughkeep/core/locks';
import { parseISO } from 'date-fns/parseISO';
import { applyLoggedOrder, applySavingsTransition } from '../habit/transitions';
import { archiveExpiredLock } from './expiredLocksSlice';
import { selectBlockerStatus, selectIsLocked } from './selectors';

/** Amends a check-in dated after `today`, whose streak would survive "I ordered" under a clock that is set back. */
function amendFutureCheckIn(state, today) {
  const { date } = state.checkIns.at(-1);
  return date > today ? applySavingsTransition(state, recordOrderDay, { date, now: parseISO(date) }) : null;
}

function createBlockActions({ set, get, services: { clock, ids } }) {
  return {
    /** Resolves whether the block started. It never replaces an active block. */
    startBlock(lengthDays) {
      return get().commitLockChanges((state) => {
        const now = clock.getNow();
        const canBlock = state.entitlement.active && selectBlockerStatus(state) === 'ready';
        if (!canBlock || isBlockActive(state.block, now)) return null;
        return { block: buildBlock(lengthDays, now), expiredLocks: archiveExpiredLock(state, now) };
      });
    },

    extendBlock(lengthDays) {
      const { block, entitlement } = get();
      if (entitlement.active) set({ block: extendBlock(block, lengthDays, clock.getNow()) });
    },

    /** "I ordered": one update ends every lock, records an order of `total` and resets the streak. */
    admitOrder(total) {
      const state = get();
      if (!selectIsLocked(state)) return;
      const now = clock.getNow();
      const today = toLocalDate(now);
      const orderId = ids.createId();
      const { orders, ...savings } = applyLoggedOrder(state, { date: today, orderId, now });
      set({
        ...savings,
        ...amendFutureCheckIn({ ...state, ...savings }, today),
        orders: orders.map((order) => (order.id === orderId ? { ...order, total } : order)),
        block: endBlockEarly(state.block, now),
        gymMode: releaseGymLock(state.gymMode, now),
      });
    },

    markBlockOutcomeSeen() {
      const { block, now } = get();
      if (block !== null && !isBlockActive(block, now)) set({ block: { ...block, is_outcome_seen: true } });
    },
  };
}

export const blockSlice = {
  // The latest block. It stays after it ends, because the clock that ended it can be wrong.
  schemas: { block: blockSchema.nullable() },

  createInitialState: () => ({ block: null }),

  createActions: createBlockActions,
};
