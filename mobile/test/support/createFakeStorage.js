/** An in-memory AsyncStorage that, like the iOS one, writes the entries of a multiSet one by one. */
export function createFakeStorage() {
  const entries = new Map();
  const writtenKeys = [];
  let remainingWriteCount = Infinity;

  async function setItem(key, value) {
    if (remainingWriteCount === 0) throw new Error(`The fake storage refused to write ${key}`);
    remainingWriteCount -= 1;
    entries.set(key, value);
    writtenKeys.push(key);
  }

  return {
    entries,
    writtenKeys,
    setItem,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
    /** Accepts `writeCount` more writes and rejects the rest. Infinity repairs the storage. */
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
