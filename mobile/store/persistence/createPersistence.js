/** Loads and saves the persisted fields of every slice, and deletes the photos that no field refers to. */
import { createTaskQueue } from '@doughkeep/core/tasks';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { SLICES } from '../slices';
import { createFieldStorage } from './createFieldStorage';
import { NewerVersionError } from './migrations';

const FIELD_SCHEMAS = Object.assign({}, ...SLICES.map((slice) => slice.schemas));

const persistedFieldsSchema = z.object(FIELD_SCHEMAS);

export function selectPersistedFields(state) {
  return Object.fromEntries(Object.keys(FIELD_SCHEMAS).map((field) => [field, state[field]]));
}

function listPhotoNames(fields) {
  return SLICES.flatMap((slice) => slice.listPhotoNames?.(fields) ?? []);
}

export function createPersistence({ set, get, services }) {
  const fieldStorage = createFieldStorage(services.storage, FIELD_SCHEMAS);
  const trackedPhotoNames = new Set();
  const enqueueTask = createTaskQueue();
  let hydration = null;
  let savedFields = null;

  function trackPhotos(photoNames) {
    for (const name of photoNames) trackedPhotoNames.add(name);
  }

  async function deleteUnusedPhotos() {
    const usedNames = new Set([get(), savedFields].filter(Boolean).flatMap(listPhotoNames));
    const unusedNames = [...trackedPhotoNames].filter((name) => !usedNames.has(name));
    for (const name of unusedNames) trackedPhotoNames.delete(name);
    // A photo that cannot be deleted now is found again by the next hydration.
    await services.photos.deletePhotos(unusedNames).catch(console.warn);
  }

  async function loadState() {
    try {
      const fields = await fieldStorage.loadFields();
      if (fields !== null) {
        // The loaded objects are kept instead of the parsed copies: saves detect changes by identity.
        persistedFieldsSchema.parse(fields);
        savedFields = selectPersistedFields(fields);
        set(savedFields);
      }
    } catch (error) {
      hydration = null;
      set({ storageStatus: error instanceof NewerVersionError ? 'newer_version' : 'unreadable' });
      return false;
    }
    await services.photos.listPhotoNames().then(trackPhotos, console.warn);
    await deleteUnusedPhotos();
    set({ storageStatus: 'ready' });
    return true;
  }

  async function writeState() {
    if (get().storageStatus !== 'ready') return false;
    const fields = selectPersistedFields(get());
    if (shallow(fields, savedFields) && !get().hasSaveFailed) return true;

    try {
      await fieldStorage.saveFields(fields);
    } catch (error) {
      if (error instanceof z.ZodError) console.error(error);
      set({ hasSaveFailed: true });
      return false;
    }
    savedFields = fields;
    if (get().hasSaveFailed) set({ hasSaveFailed: false });
    await deleteUnusedPhotos();
    return true;
  }

  return {
    /** @type {'loading'|'ready'|'unreadable'|'newer_version'} Nothing is written unless it is "ready". */
    storageStatus: 'loading',
    hasSaveFailed: false,

    /** Loads the saved state once, and resolves whether it is ready. A later call retries a failure. */
    hydrateState() {
      hydration ??= loadState();
      return hydration;
    },

    /** Saves the current state after any save in progress, and resolves whether it succeeded. */
    saveState() {
      trackPhotos(listPhotoNames(get()));
      return enqueueTask(writeState);
    },
  };
}
