import { useServices } from '@/context/ServicesContext';
import { FRIDGE_REQUEST_KIND } from '@/store/cook/fridgeRequest';
import { useImageRequests } from './useImageRequests';

/** Failures of the image itself, which sending it again cannot fix. */
const PERMANENT_FAILURE_CODES = ['unreadable', 'not_stored', 'image_too_large'];

/**
 * Returns the fridge photo that is not read yet, or null.
 * Its `status` is "reading", "failed", or the queue's wait reason: "offline", "provider" or "busy".
 */
export function useFridgePhoto() {
  const { photos } = useServices();
  const { requests, waitReason } = useImageRequests(FRIDGE_REQUEST_KIND);
  const [request] = requests;
  if (!request) return null;

  return {
    status: request.status === 'failed' ? 'failed' : (waitReason ?? 'reading'),
    failureCode: request.failure_code,
    canRetry: !PERMANENT_FAILURE_CODES.includes(request.failure_code),
    uri: request.photo_name && photos.getPhotoUri(request.photo_name),
  };
}
