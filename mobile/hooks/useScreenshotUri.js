import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';

/** Returns the URI of the image of a request, or null when `requestId` has no stored image. */
export function useScreenshotUri(requestId) {
  const { photos } = useServices();
  const photoName = useAppStore(
    (state) => state.imageRequests.find(({ id }) => id === requestId)?.photo_name,
  );
  return photoName ? photos.getPhotoUri(photoName) : null;
}
