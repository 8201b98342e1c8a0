/** Downloads the backup for the user to inspect, and replaces the device's data with it on request. */
import { mergePlusBackup } from '../plus/backup';
import { createAccountScope, NO_BACKUP_STATUS } from './accountState';
import { parseBackupData } from './backupFormat';

/**
 * A validated backup from the backend.
 *
 * @typedef {{revision: number, updatedAt: string, fields: Object, photos: Object}} RemoteBackup
 */

/** Stores the photos of `remoteBackup` under new names, and resolves a Map from old name to new. */
async function savePhotos(remoteBackup, photos) {
  const newNamesByName = new Map();
  for (const [name, base64] of Object.entries(remoteBackup.photos)) {
    newNamesByName.set(name, await photos.savePhotoFromBase64(base64));
  }
  return newNamesByName;
}

function buildRestoredState(state, fields, newNamesByName) {
  return {
    ...fields,
    ...mergePlusBackup(state, fields),
    profile: { ...state.profile, ...fields.profile, has_finished_onboarding: true },
    goals: fields.goals.map((goal) => ({
      ...goal,
      photo_file_name: newNamesByName.get(goal.photo_file_name) ?? null,
    })),
    // These announce results for the check-ins and the kitchen that the backup replaces.
    reachedMilestone: null,
    photoIngredientIds: null,
  };
}

function createActions({ set, get, services: { accountApi, photos } }) {
  return {
    /** @returns {Promise<RemoteBackup|null>} Null when the account has no backup. */
    async fetchBackup() {
      const scope = createAccountScope({ set, get });
      const { backupStatus } = get();
      try {
        const { revision, updated_at: updatedAt, data } = await accountApi.fetchBackup();
        scope.assertCurrent();
        return { revision, updatedAt, ...parseBackupData(data) };
      } catch (error) {
        if (error.code !== 'backup_not_found') throw error;
        // Another device may have deleted the backup. A changed status means that an upload has started since.
        if (get().backupStatus === backupStatus) scope.setIfCurrent({ backupStatus: NO_BACKUP_STATUS });
        return null;
      }
    },

    /** @param {RemoteBackup} remoteBackup */
    async restoreBackup(remoteBackup, { isAutomatic }) {
      const scope = createAccountScope({ set, get });
      const { fields, revision, updatedAt } = remoteBackup;
      const newNamesByName = await savePhotos(remoteBackup, photos);
      if (!scope.isCurrent()) await photos.deletePhotos([...newNamesByName.values()]);
      scope.assertCurrent();

      // Amounts that stay on the device, such as those of an unconfirmed import, take the backup's currency.
      const { currency } = fields.profile;
      if (currency !== get().profile.currency) get().changeCurrency(currency, { shouldConvert: true });
      set({
        ...buildRestoredState(get(), fields, newNamesByName),
        backupStatus: { ...NO_BACKUP_STATUS, revision, backed_up_at: updatedAt, is_automatic: isAutomatic },
      });
    },
  };
}

export const restoreSlice = { createActions };
