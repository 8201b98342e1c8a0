import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** An export also holds addresses, so the picker's copy in the cache directory is deleted once read. */
async function consumeCachedFile(uri) {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export function createDocuments({ readBytes = consumeCachedFile } = {}) {
  return {
    /**
     * Opens the system file picker without a type filter, because Android's providers give CSV files
     * many MIME types.
     *
     * @returns {Promise<{name: string, size?: number, readBytes: Function}[]>} Empty when cancelled.
     */
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
      return (assets ?? []).map(({ name, size, uri }) => ({ name, size, readBytes: () => readBytes(uri) }));
    },
  };
}
