/** Stores JPEG files by name. The state holds names only, since the iOS document path changes on update. */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { convertToJpeg, pickImages } from './images';

export function createPhotos() {
  const directory = new Directory(Paths.document, 'photos');

  function createPhotoFile() {
    directory.create({ idempotent: true });
    return new File(directory, `${randomUUID()}.jpg`);
  }

  return {
    pickImages,

    /** Stores the image at `sourceUri` as a JPEG of at most `maxWidth`, and resolves its name. */
    async savePhoto(sourceUri, { maxWidth }) {
      const file = createPhotoFile();
      await new File(await convertToJpeg(sourceUri, maxWidth)).move(file);
      // The copy from the picker or camera would otherwise remain after the stored photo is deleted.
      if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
      return file.name;
    },

    async savePhotoFromBase64(base64) {
      const file = createPhotoFile();
      file.write(base64, { encoding: 'base64' });
      return file.name;
    },

    getPhotoUri: (name) => new File(directory, name).uri,

    readPhotoAsBase64: (name) => new File(directory, name).base64(),

    /** Resolves a Blob for FormData: expo/fetch rejects React Native's `{uri, name, type}` parts. */
    readPhotoAsBlob: async (name) => new File(directory, name),

    listPhotoNames: async () => (directory.exists ? directory.list().map((file) => file.name) : []),

    async deletePhotos(names) {
      for (const name of names) {
        const file = new File(directory, name);
        if (file.exists) file.delete();
      }
    },
  };
}
