/** The Plus part of a backup. It holds no selection, entitlement or workout time. */
import { budgetChangesSchema } from '@doughkeep/core/budget';
import { blockSchema, gymModeSchema, mergeRestoredBlock } from '@doughkeep/core/locks';

export const PLUS_BACKUP_SCHEMAS = {
  block: blockSchema.nullable(),
  budgetChanges: budgetChangesSchema,
  gymMode: gymModeSchema.pick({ lock_hours: true }),
};

export function selectPlusBackup({ block, budgetChanges, gymMode }) {
  return { block, budgetChanges, gymMode: { lock_hours: gymMode.lock_hours } };
}

/** Returns every persisted Plus field after restoring `backup` over `state`, without weakening a lock. */
export function mergePlusBackup(state, backup) {
  return {
    entitlement: state.entitlement,
    lockSelection: state.lockSelection,
    hasLostPickedApps: state.hasLostPickedApps,
    expiredLocks: state.expiredLocks,
    block: mergeRestoredBlock(state.block, backup.block),
    budgetChanges: backup.budgetChanges,
    gymMode: { ...state.gymMode, lock_hours: backup.gymMode.lock_hours },
  };
}
