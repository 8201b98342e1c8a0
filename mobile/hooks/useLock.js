import { useAppStore } from '@/context/StoreContext';
import { selectBlockerStatus, selectIsLocked } from '@/store/plus/selectors';

/** Returns whether a block or a gym lock is running, even one that the phone cannot enforce. */
export function useIsLocked() {
  return useAppStore(selectIsLocked);
}

/** @returns {'checking'|'needs_permission'|'needs_selection'|'ready'} */
export function useBlockerStatus() {
  return useAppStore(selectBlockerStatus);
}
