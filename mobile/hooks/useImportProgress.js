import { useAppStore } from '@/context/StoreContext';
import { selectImportStatus } from '@/store/import/selectors';
import { useImageRequests } from './useImageRequests';

/** Describes the import in progress. Its `status` is null when there is none. */
export function useImportProgress() {
  const status = useAppStore(selectImportStatus);
  const hasDrafts = useAppStore((state) => state.draftOrders.length > 0);
  const { requests, waitReason } = useImageRequests('screenshot');

  return {
    status,
    hasDrafts,
    waitReason,
    requests,
    queuedCount: requests.filter((request) => request.status === 'queued').length,
    failedRequests: requests.filter((request) => request.status === 'failed'),
  };
}
