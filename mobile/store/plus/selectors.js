import { findLockDeadline, isSelectionEmpty } from '@doughkeep/core/locks';

/** Returns the instant at which the current lock ends, or null without a lock. */
export function selectLockDeadline(state) {
  return findLockDeadline(state, state.now);
}

export function selectIsLocked(state) {
  return selectLockDeadline(state) !== null;
}

/**
 * Returns whether the phone can enforce a lock, or else the first thing that it lacks.
 *
 * @returns {'checking'|'needs_permission'|'needs_selection'|'ready'}
 */
export function selectBlockerStatus({ hasBlockerPermission, lockSelection, hasLostPickedApps }) {
  if (hasBlockerPermission === null) return 'checking';
  if (!hasBlockerPermission) return 'needs_permission';
  return hasLostPickedApps || isSelectionEmpty(lockSelection) ? 'needs_selection' : 'ready';
}

export function selectShouldReadWorkouts({ gymMode, entitlement }) {
  return gymMode.enabled && entitlement.active;
}
