import { formatInstant } from '@doughkeep/core/dates';
import { buildBlock, formatSelection } from '@doughkeep/core/locks';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FactList } from '@/components/FactList';
import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useBlock } from '@/hooks/useBlock';

const BLOCK_TERMS = [
  {
    icon: 'lock-closed-outline',
    tint: 'tintOrange',
    title: 'There’s no secret way out',
    subtitle: 'Ending it early means tapping “I ordered”, which resets your streak.',
  },
  {
    icon: 'calendar-outline',
    tint: 'tintPurple',
    title: 'It outlasts your subscription',
    subtitle: 'If you cancel Plus or it runs out, the block still runs to its last day.',
  },
];

export function StartBlockSheet({ lengthDays, onClose }) {
  const { haptics } = useServices();
  const { now } = useBlock();
  const selection = useAppStore((state) => state.lockSelection);
  const startBlock = useAppStore((state) => state.startBlock);

  async function handleConfirm() {
    const isStarted = await startBlock(lengthDays);
    onClose();
    if (isStarted) haptics.playSuccess();
    else showToast('Your phone didn’t allow the block, so it hasn’t started.');
  }

  return (
    <ConfirmSheet
      title={`Block for ${lengthDays} days?`}
      message={`This shuts ${formatSelection(selection)} until ${formatInstant(buildBlock(lengthDays, now).ends_at, now)}.`}
      confirmLabel="Start my block"
      cancelLabel="Not yet"
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <FactList facts={BLOCK_TERMS} />
    </ConfirmSheet>
  );
}
