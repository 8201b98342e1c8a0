/**
 * Saves the state's persisted fields atomically on AsyncStorage, which has no transactions on iOS.
 *
 * Each field is one entry, and an array is one entry per CHUNK_LENGTH items. A save writes changed entries
 * under new keys and then replaces the manifest that lists the keys. Until that last write, the previous
 * manifest and all of its entries are intact.
 */
import { z } from 'zod';
import { assertVersionNotNewer, DATA_VERSION, migrateFields } from './migrations';

const MANIFEST_KEY = 'doughkeep/manifest';
const ENTRY_KEY_PREFIX = 'doughkeep/entry/';
const CHUNK_LENGTH = 500;
// Written before the first entries, to tell an interrupted first save from a lost manifest.
const NO_DATA_MANIFEST = 'null';

const manifestSchema = z.object({
  version: z.int().positive(),
  generation: z.int(),
  keys: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
});

function splitIntoChunks(items) {
  return Array.from({ length: Math.ceil(items.length / CHUNK_LENGTH) }, (_, chunkIndex) =>
    items.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH),
  );
}

function isSameEntry(savedValue, value) {
  if (!Array.isArray(value)) return value === savedValue;
  return value.length === savedValue?.length && value.every((item, index) => item === savedValue[index]);
}

export function createFieldStorage(storage, schemasByField) {
  let generation = 0;
  let savedKeysByField = {};
  let savedValuesByKey = new Map();

  async function listEntryKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(ENTRY_KEY_PREFIX));
  }

  /** Resolves the saved fields at DATA_VERSION, or null on a first launch. Rejects on unreadable data. */
  async function loadFields() {
    const manifestText = await storage.getItem(MANIFEST_KEY);
    if (manifestText === NO_DATA_MANIFEST) return null;
    if (manifestText === null) {
      if ((await listEntryKeys()).length > 0) throw new Error(`Entries exist without ${MANIFEST_KEY}`);
      return null;
    }
    const manifestJson = JSON.parse(manifestText);
    // A newer version may also have changed the manifest's shape.
    assertVersionNotNewer(manifestJson.version);
    const manifest = manifestSchema.parse(manifestJson);

    const valuesByKey = new Map();
    for (const [key, text] of await storage.multiGet(Object.values(manifest.keys).flat())) {
      if (text === null) throw new Error(`The manifest lists the missing entry ${key}`);
      valuesByKey.set(key, JSON.parse(text));
    }

    const fields = {};
    for (const [field, keys] of Object.entries(manifest.keys)) {
      fields[field] = Array.isArray(keys)
        ? keys.flatMap((key) => valuesByKey.get(key))
        : valuesByKey.get(keys);
    }

    generation = manifest.generation;
    savedKeysByField = manifest.keys;
    savedValuesByKey = valuesByKey;
    return migrateFields(fields, manifest.version);
  }

  /** Assigns each entry of `fields` its saved key when it is unchanged, and otherwise a new key. */
  function assignKeys(fields) {
    const keysByField = {};
    const valuesByKey = new Map();

    for (const [field, value] of Object.entries(fields)) {
      const savedKeys = [savedKeysByField[field]].flat();
      const entryValues = Array.isArray(value) ? splitIntoChunks(value) : [value];
      const keys = entryValues.map((entryValue, entryIndex) => {
        const savedKey = savedKeys[entryIndex];
        const isUnchanged = isSameEntry(savedValuesByKey.get(savedKey), entryValue);
        // An invalid entry would make the next launch unreadable, so it fails this save instead.
        if (!isUnchanged) schemasByField[field].parse(entryValue);
        const key = isUnchanged ? savedKey : `${ENTRY_KEY_PREFIX}${field}/${entryIndex}/${generation}`;
        valuesByKey.set(key, entryValue);
        return key;
      });
      keysByField[field] = Array.isArray(value) ? keys : keys[0];
    }
    return { keysByField, valuesByKey };
  }

  /** Removes replaced entries, and those that an interrupted save left behind. */
  async function removeUnlistedEntries() {
    const unlistedKeys = (await listEntryKeys()).filter((key) => !savedValuesByKey.has(key));
    if (unlistedKeys.length > 0) await storage.multiRemove(unlistedKeys);
  }

  /** Saves `fields`, whose values must be treated as immutable. Calls must not overlap. */
  async function saveFields(fields) {
    generation += 1;
    const { keysByField, valuesByKey } = assignKeys(fields);
    const changedEntries = [...valuesByKey]
      .filter(([key]) => !savedValuesByKey.has(key))
      .map(([key, value]) => [key, JSON.stringify(value)]);

    if (savedValuesByKey.size === 0) await storage.setItem(MANIFEST_KEY, NO_DATA_MANIFEST);
    if (changedEntries.length > 0) await storage.multiSet(changedEntries);
    await storage.setItem(
      MANIFEST_KEY,
      JSON.stringify({ version: DATA_VERSION, generation, keys: keysByField }),
    );
    savedKeysByField = keysByField;
    savedValuesByKey = valuesByKey;
    await removeUnlistedEntries();
  }

  return { loadFields, saveFields };
}
