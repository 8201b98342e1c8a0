import { useAppStore } from '@/context/StoreContext';
import { MAX_CONCURRENT_IMAGE_COUNT } from '@/store/imageQueue/startImageSender';
import { selectImportStatus } from '@/store/import/selectors';
import { useImageRequests } from './useImageRequests';

/** Describes the import in progress. Its `status` is null when there is none. */
export function useImportProgress() {
  const status = useAppStore(selectImportStatus);
  const hasDrafts = useAppStore((state) => state.draftOrders.length > 0);
  const { requests, waitReason } = useImageRequests('screenshot');
  const queuedRequests = requests.filter((request) => request.status === 'queued');

  return {
    status,
    hasDrafts,
    waitReason,
    requests,
    activeRequests: waitReason === null ? queuedRequests.slice(0, MAX_CONCURRENT_IMAGE_COUNT) : [],
    queuedCount: queuedRequests.length,
    failedRequests: requests.filter((request) => request.status === 'failed'),
  };
}
