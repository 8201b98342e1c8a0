/**
 * The clock that ends a lock can be wrong. An expired lock is therefore archived before its block or its
 * selection is replaced, and merged back if the clock returns to before its deadline.
 */
import { instantSchema, toInstant } from '@doughkeep/core/dates';
import {
  blockSchema,
  findLockDeadline,
  mergeRestoredBlock,
  mergeSelections,
  selectionSchema,
} from '@doughkeep/core/locks';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

const EPOCH = new Date(0);

/** Returns `expiredLocks` with the latest lock of `state` appended, if that lock has expired by `now`. */
export function archiveExpiredLock(state, now) {
  const { block, expiredLocks, lockSelection } = state;
  const deadline = findLockDeadline(state, EPOCH);
  const hasExpired = deadline !== null && deadline <= toInstant(now);
  return hasExpired ? [...expiredLocks, { deadline, block, selection: lockSelection }] : expiredLocks;
}

function listResumedLocks({ expiredLocks, now }) {
  return expiredLocks.filter(({ deadline }) => toInstant(now) < deadline);
}

export const expiredLocksSlice = {
  schemas: {
    expiredLocks: z.array(
      z.object({ deadline: instantSchema, block: blockSchema.nullable(), selection: selectionSchema }),
    ),
  },

  createInitialState: () => ({ expiredLocks: [] }),

  startEffects({ store, services: { appBlocker } }) {
    // Merging only adds, so moving the clock back to an earlier lock cannot weaken the current one.
    function mergeLock({ block, expiredLocks, lockSelection }, resumedLock) {
      return {
        block: mergeRestoredBlock(block, resumedLock.block),
        lockSelection: mergeSelections(resumedLock.selection, lockSelection, appBlocker.mergePickedApps),
        expiredLocks: expiredLocks.filter((lock) => lock !== resumedLock),
      };
    }

    function resumeLocks(resumedLocks) {
      store.setState((state) => resumedLocks.reduceRight(mergeLock, state));
    }

    return [store.subscribe(listResumedLocks, resumeLocks, { equalityFn: shallow, fireImmediately: true })];
  },
};
