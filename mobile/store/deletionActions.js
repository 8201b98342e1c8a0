import { createInitialState, SLICES } from './slices';

export function createDeletionActions({ set, get, services }) {
  const { appBlocker, cache, photos, reminders } = services;

  return {
    /**
     * Returns the app to a first launch. The widget and the deletion of a signed-in account follow from
     * the new state through their slices' effects. Rejects when data may remain on the device.
     */
    async deleteEverything() {
      const remainingFields = SLICES.map((slice) => slice.getStateAfterDeletion?.(get()));
      set(Object.assign(createInitialState(services), ...remainingFields));

      const [isSaved] = await Promise.all([
        get().saveState(),
        photos.listPhotoNames().then(photos.deletePhotos),
        cache.deleteCachedFiles(),
        reminders.removeAllReminders(),
        appBlocker.clearData(),
      ]);
      if (!isSaved) throw new Error('deleteEverything could not overwrite the saved state');
    },
  };
}
