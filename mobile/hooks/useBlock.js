import { getBlockStatus } from '@doughkeep/core/locks';
import { useAppStore } from '@/context/StoreContext';

/** `status` is that of getBlockStatus, except that a block whose outcome has been seen counts as "none". */
export function useBlock() {
  const block = useAppStore((state) => state.block);
  const now = useAppStore((state) => state.now);
  const status = getBlockStatus(block, now);
  return { block, now, status: status !== 'active' && block?.is_outcome_seen ? 'none' : status };
}
