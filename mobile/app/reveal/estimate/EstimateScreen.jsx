import { hasImportedOrder } from '@doughkeep/core/insights';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { BrandScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/ToastHost';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useAppStore } from '@/context/StoreContext';
import { useEstimateForm } from '@/hooks/useEstimateForm';
import { useOpenReveal } from '@/hooks/useOpenReveal';
import { EstimateFields } from './EstimateFields';
import { EstimatePreview } from './EstimatePreview';

/** Saving leads to the Reveal. Once imported orders supply the total, only the daily spend is estimated. */
export function EstimateScreen({ navigation }) {
  const isForDailySpend = useAppStore((state) => hasImportedOrder(state.orders));
  const isHistoryComplete = useAppStore((state) => state.historyStatus === 'complete');
  const openReveal = useOpenReveal();
  const form = useEstimateForm({ onSaved: handleSaved });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.hasUnsavedChanges, {
    title: 'Leave the estimate?',
    message: 'Your answers won’t be saved.',
  });

  function handleSaved() {
    allowLeaving();
    if (isForDailySpend) {
      navigation.goBack();
      showToast('Estimate saved');
    } else {
      openReveal();
    }
  }

  const header = (
    <>
      <ScreenHeader title="Quick estimate" buttonBackground="track" onBack={navigation.goBack} />
      <EstimatePreview estimate={form.draftEstimate} isForDailySpend={isForDailySpend} />
    </>
  );
  const submitLabel = isForDailySpend ? 'Save estimate' : 'Reveal my total';

  return (
    <BrandScreen header={header} footer={<Button label={submitLabel} onPress={form.submitEstimate} />}>
      {isHistoryComplete && (
        <Notice message="Your orders set your daily spend. This stands in when none are recent." />
      )}
      <EstimateFields form={form} />
      {discardSheet}
    </BrandScreen>
  );
}
