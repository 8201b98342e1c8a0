import { toLocalDate } from '@doughkeep/core/dates';
import {
  blockSchema,
  buildBlock,
  endBlockEarly,
  extendBlock,
  isBlockActive,
  releaseGymLock,
} from '@doughkeep/core/locks';
import { applyLoggedOrder } from '../habit/transitions';
import { selectBlockerStatus, selectIsLocked } from './selectors';

function createBlockActions({ set, get, services: { clock, ids } }) {
  return {
    /** Resolves whether the block started. It never replaces an active block. */
    startBlock(lengthDays) {
      return get().commitLockChanges((state) => {
        const now = clock.getNow();
        const canBlock = state.entitlement.active && selectBlockerStatus(state) === 'ready';
        return canBlock && !isBlockActive(state.block, now) ? { block: buildBlock(lengthDays, now) } : null;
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
      const orderId = ids.createId();
      const { orders, ...savings } = applyLoggedOrder(state, { date: toLocalDate(now), orderId, now });
      set({
        ...savings,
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
