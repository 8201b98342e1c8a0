import { Notice } from '@/components/Notice';
import { useBackupStatus } from '@/hooks/useBackupStatus';

/** Renders nothing unless the latest backup attempt failed. */
export function BackupFailureNotice() {
  const { failureMessage, hasConflict } = useBackupStatus();
  if (failureMessage === null) return null;
  if (hasConflict) return <Notice tone="warning" title="Backup is on hold" message={failureMessage} />;
  return <Notice tone="error" title="The last backup failed" message={failureMessage} />;
}
