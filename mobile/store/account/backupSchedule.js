import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { selectIsSignedIn } from './accountState';

const BACKUP_INTERVAL_MS = millisecondsInDay;
const RETRY_DELAY_MS = millisecondsInHour;

// The absolute difference keeps a clock that was once set far ahead from suspending backups.
function hasElapsed(durationMs, instant, now) {
  return Math.abs(now - Date.parse(instant)) >= durationMs;
}

/** True when another device has replaced or deleted the backup, which only the user can resolve. */
export function selectHasBackupConflict({ backupStatus }) {
  return backupStatus.failure?.code === 'backup_conflict';
}

/** True before the first backup, and afterwards unless the user has switched automatic backup off. */
export function selectIsAutomaticBackupAllowed({ backupStatus }) {
  return backupStatus.backed_up_at === null || backupStatus.is_automatic;
}

export function selectIsBackupDue(state) {
  const { backed_up_at: backedUpAt, failure, is_automatic: isAutomatic } = state.backupStatus;
  if (!isAutomatic || !selectIsSignedIn(state) || selectHasBackupConflict(state)) return false;
  if (failure && !hasElapsed(RETRY_DELAY_MS, failure.failed_at, state.now)) return false;
  return hasElapsed(BACKUP_INTERVAL_MS, backedUpAt, state.now);
}
