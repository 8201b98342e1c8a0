import { formatCount } from '@doughkeep/core/text';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';
import { useOpenReveal } from '@/hooks/useOpenReveal';

export function ConfirmImportButton({ summary: { orderCount, updatedCount, unresolvedCount, excessCount } }) {
  const navigation = useNavigation();
  const confirmImport = useAppStore((state) => state.confirmImport);
  const closeImport = useAppStore((state) => state.closeImport);
  const openReveal = useOpenReveal();

  function handleConfirm() {
    confirmImport();
    openReveal();
  }

  function handleFinish() {
    closeImport();
    showToast('Nothing new to add');
    navigation.goBack();
  }

  if (orderCount === 0 && updatedCount > 0) {
    return <Button label={`Update ${formatCount(updatedCount, 'order')}`} onPress={handleConfirm} />;
  }
  if (orderCount === 0 && unresolvedCount === 0) return <Button label="Done" onPress={handleFinish} />;
  return (
    <Button
      label={`Confirm ${formatCount(orderCount, 'order')}`}
      isDisabled={orderCount === 0 || excessCount > 0}
      onPress={handleConfirm}
    />
  );
}
