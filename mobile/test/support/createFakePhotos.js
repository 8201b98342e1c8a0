/** An in-memory photo store. A photo's content is the text of the URI that it was saved from. */
export function createFakePhotos() {
  const base64ByName = new Map();
  let savedCount = 0;

  async function savePhotoFromBase64(base64) {
    savedCount += 1;
    const name = `photo-${savedCount}.jpg`;
    base64ByName.set(name, base64);
    return name;
  }

  return {
    pickImages: jest.fn(async () => []),
    savePhoto: jest.fn((sourceUri) => savePhotoFromBase64(btoa(sourceUri))),
    savePhotoFromBase64,
    getPhotoUri: (name) => `file:///photos/${name}`,
    readPhotoAsBase64: async (name) => base64ByName.get(name),
    listPhotoNames: async () => [...base64ByName.keys()],
    async deletePhotos(names) {
      for (const name of names) base64ByName.delete(name);
    },
  };
}
