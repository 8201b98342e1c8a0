import { randomUUID } from 'expo-crypto';
import { delMany, entries, set } from 'idb-keyval';
import { convertToJpeg, pickImages } from '@/services/photos/images';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

function readAsDataUri(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

/** Keeps photos in IndexedDB as data URIs, since a browser has no document directory. */
export async function createBrowserPhotos() {
  const urisByName = new Map(await entries());

  async function storeDataUri(dataUri) {
    const name = `${randomUUID()}.jpg`;
    urisByName.set(name, dataUri);
    await set(name, dataUri);
    return name;
  }

  return {
    pickImages,
    async savePhoto(sourceUri, { maxWidth }) {
      const jpegBlob = await fetchBlob(await convertToJpeg(sourceUri, maxWidth));
      return storeDataUri(await readAsDataUri(jpegBlob));
    },
    savePhotoFromBase64: (base64) => storeDataUri(`${DATA_URI_PREFIX}${base64}`),
    getPhotoUri: (name) => urisByName.get(name),
    readPhotoAsBase64: async (name) => urisByName.get(name).slice(DATA_URI_PREFIX.length),
    readPhotoAsBlob: (name) => fetchBlob(urisByName.get(name)),
    listPhotoNames: async () => [...urisByName.keys()],
    async deletePhotos(names) {
      for (const name of names) urisByName.delete(name);
      await delMany(names);
    },
  };
}
