/** The persistent queue of images for the backend's reader. A request stays until its feature removes it. */
import { z } from 'zod';
import { REQUEST_KINDS } from './requestKinds';
import { startImageSender } from './startImageSender';

const imageRequestSchema = z.object({
  id: z.string(),
  kind: z.string(),
  // Null until the image is converted and stored, and when that fails.
  photo_name: z.string().nullable(),
  status: z.enum(['queued', 'done', 'failed']),
  failure_code: z.string().nullable(),
});

const QUEUED_FIELDS = { status: 'queued', failure_code: null };
const NOT_STORED_FIELDS = { status: 'failed', failure_code: 'not_stored' };

function createActions({ set, get, services: { ids, photos } }) {
  function updateImageRequests(isTarget, changes) {
    if (!get().imageRequests.some(isTarget)) return;
    set(({ imageRequests }) => ({
      imageRequests: imageRequests.map((request) =>
        isTarget(request) ? { ...request, ...changes } : request,
      ),
    }));
  }

  async function storePhoto({ id, kind }, uri) {
    const isTarget = (request) => request.id === id;
    if (!get().imageRequests.some(isTarget)) return;
    try {
      const photoName = await photos.savePhoto(uri, { maxWidth: REQUEST_KINDS[kind].maxWidth });
      if (get().imageRequests.some(isTarget)) updateImageRequests(isTarget, { photo_name: photoName });
      else await photos.deletePhotos([photoName]);
    } catch {
      updateImageRequests(isTarget, NOT_STORED_FIELDS);
    }
  }

  return {
    updateImageRequests,

    /** Queues one request per URI at once, then stores the images one by one. Never rejects. */
    async enqueueImages(kind, uris) {
      const requests = uris.map(() => ({ id: ids.createId(), kind, photo_name: null, ...QUEUED_FIELDS }));
      set(({ imageRequests }) => ({ imageRequests: [...imageRequests, ...requests] }));
      for (const [index, request] of requests.entries()) await storePhoto(request, uris[index]);
    },

    /** Queues the failed requests of `kind` again, except those without a stored image. */
    retryImageRequests(kind) {
      updateImageRequests(
        (request) => request.kind === kind && request.status === 'failed' && request.photo_name !== null,
        QUEUED_FIELDS,
      );
    },

    /** Removes requests, which aborts those in flight and releases their photos. */
    removeImageRequests(isTarget) {
      if (!get().imageRequests.some(isTarget)) return;
      set(({ imageRequests }) => ({ imageRequests: imageRequests.filter((request) => !isTarget(request)) }));
    },

    acceptProvider(providerName) {
      set({ acceptedProviderName: providerName });
    },
  };
}

function selectIsQueueActive({ isOnline, imageRequests }) {
  return isOnline && imageRequests.some((request) => request.status === 'queued');
}

function startEffects({ store, services }) {
  const { updateImageRequests, removeImageRequests } = store.getState();
  // The app ended before it stored these images.
  updateImageRequests((request) => request.status === 'queued' && !request.photo_name, NOT_STORED_FIELDS);

  function enforceConsent({ profile, acceptedProviderName }) {
    if (profile.ai_allowed) return;
    removeImageRequests((request) => request.status !== 'done');
    if (acceptedProviderName !== null) store.setState({ acceptedProviderName: null });
  }

  // A request can fail before the system reports the lost connection.
  function retryUnreachableRequests() {
    updateImageRequests((request) => request.failure_code === 'unreachable', QUEUED_FIELDS);
  }

  return [
    store.subscribe(enforceConsent),
    store.subscribe((state) => state.isOnline, retryUnreachableRequests),
    // The provider can change between batches, or during a wait for the connection.
    store.subscribe(selectIsQueueActive, () => store.setState({ reader: null })),
    startImageSender({ store, services }),
  ];
}

export const imageQueueSlice = {
  schemas: { imageRequests: z.array(imageRequestSchema), acceptedProviderName: z.string().nullable() },

  createInitialState: () => ({
    imageRequests: [],
    acceptedProviderName: null,
    // The GET /reader response for the queued requests; null before it arrives.
    reader: null,
    // True while a Retry-After delay runs.
    isReaderBusy: false,
  }),

  createActions,
  startEffects,
  listPhotoNames: ({ imageRequests }) => imageRequests.flatMap((request) => request.photo_name ?? []),
};
