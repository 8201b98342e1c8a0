import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAppStore } from '@/context/StoreContext';

export function ClearKitchenButton() {
  const clearKitchen = useAppStore((state) => state.clearKitchen);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button isCompact label="Start over" variant="dangerText" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Start over?"
          message="This clears your ingredients and the meal ideas that came from them."
          confirmLabel="Clear ingredients"
          onConfirm={clearKitchen}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
