import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';

export const MAX_SCREENSHOT_COUNT = 30;

/**
 * Returns a function that opens the photo picker and queues the picked screenshots.
 * It resolves `{queuedCount, skippedCount}`: older Android pickers ignore MAX_SCREENSHOT_COUNT.
 */
export function usePickScreenshots() {
  const { photos } = useServices();
  const enqueueImages = useAppStore((state) => state.enqueueImages);

  return async function pickScreenshots() {
    const pickedUris = await photos.pickImages({ limit: MAX_SCREENSHOT_COUNT });
    const uris = pickedUris.slice(0, MAX_SCREENSHOT_COUNT);
    enqueueImages('screenshot', uris);
    return { queuedCount: uris.length, skippedCount: pickedUris.length - uris.length };
  };
}
