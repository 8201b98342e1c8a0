import { formatInstant } from '@doughkeep/core/dates';
import { describeAccountFailure } from '@/constants/accountFailures';
import { useAppStore } from '@/context/StoreContext';
import { selectHasBackupConflict, selectIsAutomaticBackupAllowed } from '@/store/account/backupSchedule';

export function useBackupStatus() {
  const status = useAppStore((state) => state.backupStatus);
  const now = useAppStore((state) => state.now);

  return {
    lastBackupText: status.backed_up_at && formatInstant(status.backed_up_at, now),
    failureMessage: status.failure && describeAccountFailure(status.failure),
    hasConflict: useAppStore(selectHasBackupConflict),
    isAutomatic: status.is_automatic,
    isAutomaticAllowed: useAppStore(selectIsAutomaticBackupAllowed),
  };
}
