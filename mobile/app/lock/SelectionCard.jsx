import { formatSelection } from '@doughkeep/core/locks';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import { RowCard } from '@/components/RowCard';
import { useAppStore } from '@/context/StoreContext';
import { useBlockerStatus } from '@/hooks/useLock';
import { useOpenLockSetup } from './useOpenLockSetup';

const UNREADY_SUBTITLES = {
  checking: 'Checking…',
  needs_permission: 'Needs your permission first',
  needs_selection: 'Choose which ones to block',
};

/** The selection that blocks and gym mode share. Pressing it edits the selection. */
export function SelectionCard() {
  const selection = useAppStore((state) => state.lockSelection);
  const subtitle = UNREADY_SUBTITLES[useBlockerStatus()] ?? formatSelection(selection);
  const openLockSetup = useOpenLockSetup();

  return (
    <RowCard
      background="tintBlue"
      illustration={shield}
      title="Apps and websites"
      subtitle={subtitle}
      onPress={openLockSetup}
    />
  );
}
