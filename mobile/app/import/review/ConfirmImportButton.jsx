import { formatCount } from '@doughkeep/core/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';
import { useOpenReveal } from '@/hooks/useOpenReveal';

function getLabel({ orderCount, updatedCount }) {
  if (orderCount > 0) return `Confirm ${formatCount(orderCount, 'order')}`;
  return updatedCount > 0 ? `Update ${formatCount(updatedCount, 'order')}` : 'Done';
}

/** Ends the review, after asking if that would drop orders whose amount is not settled. */
export function ConfirmImportButton({ summary }) {
  const navigation = useNavigation();
  const confirmImport = useAppStore((state) => state.confirmImport);
  const closeImport = useAppStore((state) => state.closeImport);
  const openReveal = useOpenReveal();
  const [isAsking, setIsAsking] = useState(false);

  function finishReview() {
    setIsAsking(false);
    if (summary.orderCount + summary.updatedCount > 0) {
      confirmImport();
      openReveal();
    } else {
      closeImport();
      showToast('Nothing new to add');
      navigation.goBack();
    }
  }

  return (
    <>
      <Button
        label={getLabel(summary)}
        isDisabled={summary.excessCount > 0}
        onPress={summary.unresolvedCount > 0 ? () => setIsAsking(true) : finishReview}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Leave out ${formatCount(summary.unresolvedCount, 'order')}?`}
          message="Orders with no total, or in another currency, only count once you’ve checked the amount."
          confirmLabel="Leave out and continue"
          cancelLabel="Take a look"
          onConfirm={finishReview}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
