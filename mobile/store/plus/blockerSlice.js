/** Keeps the phone's app blocker equal to the state: one selection, locked until one deadline. */
import { MAX_DOMAIN_COUNT } from '@doughkeep/core/deliveryServices';
import {
  buildLockMessage,
  EMPTY_SELECTION,
  findLockDeadline,
  isSelectionEmpty,
  selectionSchema,
} from '@doughkeep/core/locks';
import { createTaskQueue } from '@doughkeep/core/tasks';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { archiveExpiredLock } from './expiredLocksSlice';
import { selectIsLocked, selectLockDeadline } from './selectors';

function createBlockerActions({ set, get, services: { appBlocker, clock } }) {
  // The result of a slow sync must not overwrite that of a later one.
  const enqueueTask = createTaskQueue();

  // Losing Screen Time access voids the picker's token, and iOS cannot tell a void token from a valid one.
  function discardPickedApps() {
    const { lockSelection } = get();
    if (lockSelection.picked_apps === null) return;
    set({ lockSelection: { ...lockSelection, picked_apps: null }, hasLostPickedApps: true });
  }

  /** Applies or releases the lock of `state`, and resolves whether the app blocker works. */
  async function updateBlocker(state) {
    const now = clock.getNow();
    const deadline = findLockDeadline(state, now);
    const selection = state.lockSelection;

    if (deadline === null) {
      await appBlocker.releaseLock();
    } else if (!isSelectionEmpty(selection)) {
      // iOS reports a revoked permission as granted until a restart, so only this result is reliable.
      return appBlocker.applyLock({ selection, deadline, message: buildLockMessage(deadline, now) });
    }
    return (await appBlocker.getPermissionStatus()) === 'granted';
  }

  async function enforceState(state) {
    try {
      const hasBlockerPermission = await updateBlocker(state);
      set({ hasBlockerPermission });
      // iOS can report "undetermined" for a moment after a launch, which voids nothing.
      if (!hasBlockerPermission && (await appBlocker.getPermissionStatus()) !== 'undetermined') {
        discardPickedApps();
      }
    } catch (error) {
      console.warn(error);
      set({ hasBlockerPermission: false });
    }
    return get().hasBlockerPermission;
  }

  async function enforceTransition(getChanges) {
    const changes = getChanges(get());
    if (changes === null) return false;

    if (await enforceState({ ...get(), ...changes })) {
      set(changes);
      return true;
    }
    // Android stores a refused lock, and would enforce it once the permission returns.
    await updateBlocker(get());
    return false;
  }

  return {
    syncLock: () => enqueueTask(() => enforceState(get())),

    /** Saves `getChanges(state)` unless it is null or the phone refuses its lock. Resolves whether it did. */
    commitLockChanges: (getChanges) => enqueueTask(() => enforceTransition(getChanges)),

    /** Resolves whether the app blocker works afterwards. */
    async requestBlockerPermission() {
      if (get().hasBlockerPermission === false) discardPickedApps();
      if ((await appBlocker.requestPermission()) === 'granted') return get().syncLock();
      set({ hasBlockerPermission: false });
      return false;
    },

    /** @returns {'saved'|'empty'|'too_many_domains'|'weaker'} A lock only accepts additions. */
    saveLockSelection(selection) {
      if (isSelectionEmpty(selection)) return 'empty';
      if (selection.domains.length > MAX_DOMAIN_COUNT) return 'too_many_domains';
      if (selectIsLocked(get()) && !appBlocker.includesSelection(selection, get().lockSelection)) {
        return 'weaker';
      }
      const expiredLocks = archiveExpiredLock(get(), get().now);
      set({ lockSelection: selection, hasLostPickedApps: false, expiredLocks });
      return 'saved';
    },
  };
}

export const blockerSlice = {
  schemas: { lockSelection: selectionSchema, hasLostPickedApps: z.boolean() },

  // hasBlockerPermission is null until the first sync.
  createInitialState: () => ({
    lockSelection: EMPTY_SELECTION,
    hasLostPickedApps: false,
    hasBlockerPermission: null,
  }),

  createActions: createBlockerActions,

  startEffects({ store, services: { lifecycle } }) {
    const { syncLock } = store.getState();

    function syncUnknownPermission(hasBlockerPermission) {
      if (hasBlockerPermission === null) syncLock();
    }

    return [
      store.subscribe((state) => state.hasBlockerPermission, syncUnknownPermission, {
        fireImmediately: true,
      }),
      store.subscribe((state) => [selectLockDeadline(state), state.lockSelection], syncLock, {
        equalityFn: shallow,
      }),
      lifecycle.subscribeToForeground(syncLock),
    ];
  },
};
