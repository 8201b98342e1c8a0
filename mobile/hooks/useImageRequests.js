import { useAppStore } from '@/context/StoreContext';
import { selectImageRequests, selectWaitReason } from '@/store/imageQueue/selectors';

/** Returns the image requests of `kind` in picker order, and the reason that queued ones are not sent. */
export function useImageRequests(kind) {
  const requests = useAppStore((state) => selectImageRequests(state, kind));
  const waitReason = useAppStore(selectWaitReason);
  return { requests, waitReason };
}
