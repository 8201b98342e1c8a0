import { useState } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useAppStore } from '@/context/StoreContext';

/** The header action that abandons the import in progress, after asking. */
export function DiscardImportButton({ onDiscarded }) {
  const discardImport = useAppStore((state) => state.discardImport);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    discardImport();
    onDiscarded?.();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Discard this import" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this import?"
          message="Nothing from it will be added. Orders you saved earlier stay as they are."
          confirmLabel="Discard import"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
