import { listExtensionLengths } from '@doughkeep/core/locks';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';
import { useBlock } from '@/hooks/useBlock';
import { usePlusGate } from '@/hooks/usePlusGate';
import { BlockLengthOptions } from './BlockLengthOptions';

/** Offers a subscriber the lengths above that of the active block. */
export function ExtendBlockButton() {
  const { block, now } = useBlock();
  const { hasPlus } = usePlusGate();
  const extendBlock = useAppStore((state) => state.extendBlock);
  // Null while the sheet is closed.
  const [lengthDays, setLengthDays] = useState(null);

  const lengths = listExtensionLengths(block);
  if (!hasPlus || lengths.length === 0) return null;

  function handleConfirm() {
    extendBlock(lengthDays);
    setLengthDays(null);
    showToast(`Your block is now ${lengthDays} days`);
  }

  return (
    <>
      <Button
        label="Make it longer"
        icon="add-circle-outline"
        variant="link"
        isCompact
        onPress={() => setLengthDays(lengths[0])}
      />
      {lengthDays !== null && (
        <ConfirmSheet
          title="Make it longer?"
          message="The days you’ve done still count. It can’t be shortened again, and it keeps running if Plus ends."
          confirmLabel={`Extend to ${lengthDays} days`}
          cancelLabel="Not now"
          onConfirm={handleConfirm}
          onClose={() => setLengthDays(null)}
        >
          <BlockLengthOptions
            lengths={lengths}
            startDate={new Date(block.starts_at)}
            now={now}
            value={lengthDays}
            onChange={setLengthDays}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
