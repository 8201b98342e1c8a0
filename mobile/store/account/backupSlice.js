/** Manual and automatic uploads of the backup, and its deletion. */
import { toInstant } from '@doughkeep/core/dates';
import { createTaskQueue } from '@doughkeep/core/tasks';
import { getFailureCode } from './AccountError';
import { createAccountScope, NO_BACKUP_STATUS } from './accountState';
import { buildBackupData } from './backupFormat';
import { selectIsAutomaticBackupAllowed, selectIsBackupDue } from './backupSchedule';
import { subscribeWhileOnline } from './subscribeWhileOnline';

function createActions({ set, get, services: { accountApi, clock, ids, photos } }) {
  const enqueueTask = createTaskQueue();

  /** Runs `runTask(scope)` after the earlier backup tasks, for the account that is signed in now. */
  function enqueueAccountTask(runTask) {
    const scope = createAccountScope({ set, get });
    return enqueueTask(() => runTask(scope));
  }

  function updateStatus(scope, changes) {
    scope.setIfCurrent({ backupStatus: { ...get().backupStatus, ...changes } });
  }

  async function uploadData(scope, data) {
    // Repeating the id of an unanswered request avoids a conflict with this device's own upload.
    const requestId = get().backupStatus.pending_request_id ?? ids.createId();
    updateStatus(scope, { pending_request_id: requestId });
    await get().saveState();
    scope.assertCurrent();
    const upload = { base_revision: get().backupStatus.revision, request_id: requestId, data };
    const { revision, is_duplicate: isDuplicate } = await accountApi.uploadBackup(upload);
    updateStatus(scope, { revision, pending_request_id: null });
    // The backend still holds the data of the unanswered request, so `data` follows under a new id.
    if (isDuplicate) await uploadData(scope, data);
  }

  async function uploadBackup(scope) {
    try {
      await uploadData(scope, await buildBackupData(get(), photos));
    } catch (error) {
      const failure = { code: getFailureCode(error), failed_at: toInstant(clock.getNow()) };
      // A 401 is reported by the sign-in screen, and must not delay the backup after that sign-in.
      if (error.status !== 401) updateStatus(scope, { failure });
      return failure.code;
    }
    updateStatus(scope, {
      backed_up_at: toInstant(clock.getNow()),
      is_automatic: selectIsAutomaticBackupAllowed(get()),
      failure: null,
    });
    return null;
  }

  return {
    /** Resolves the failure code, or null on success. */
    backUpData: () => enqueueAccountTask(uploadBackup),

    /** Like backUpData, in place of the `revision` that the user chose to discard. A later one conflicts. */
    overwriteBackup: (revision) =>
      enqueueAccountTask((scope) => {
        updateStatus(scope, { revision, pending_request_id: null });
        return uploadBackup(scope);
      }),

    backUpDataIfDue: () =>
      enqueueAccountTask(async (scope) => {
        if (scope.isCurrent() && selectIsBackupDue(get())) await uploadBackup(scope);
      }),

    deleteBackup: () =>
      enqueueAccountTask(async (scope) => {
        scope.assertCurrent();
        await accountApi.deleteBackup();
        updateStatus(scope, NO_BACKUP_STATUS);
      }),

    setAutomaticBackup(isAutomatic) {
      set(({ backupStatus }) => ({ backupStatus: { ...backupStatus, is_automatic: isAutomatic } }));
    },
  };
}

function selectScheduleInputs({ backupStatus, profile }) {
  return [backupStatus.is_automatic, profile.signed_in_user_id];
}

export const backupSlice = {
  createActions,

  startEffects: ({ store }) => [
    subscribeWhileOnline(store, selectScheduleInputs, store.getState().backUpDataIfDue),
  ],
};
