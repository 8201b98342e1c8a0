import { selectImageRequests, selectWaitReason } from '../imageQueue/selectors';

/** @returns {'pending'|'reading'|'failed'|'review'|null} Null when no import is in progress. */
export function selectImportStatus(state) {
  const statuses = selectImageRequests(state, 'screenshot').map((request) => request.status);
  if (statuses.includes('queued')) return selectWaitReason(state) === null ? 'reading' : 'pending';
  if (statuses.includes('failed')) return 'failed';
  return state.draftOrders.length > 0 ? 'review' : null;
}
