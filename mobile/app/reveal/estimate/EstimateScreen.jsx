import { Button } from '@/components/Button';
import { BrandScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/ToastHost';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useEstimateForm } from '@/hooks/useEstimateForm';
import { useOpenReveal } from '@/hooks/useOpenReveal';
import { EstimateFields } from './EstimateFields';
import { EstimatePreview } from './EstimatePreview';

/** Saving leads to the Reveal, or back to the previous screen with the route param `isForCheckIn`. */
export function EstimateScreen({ navigation, route }) {
  const isForCheckIn = route.params?.isForCheckIn ?? false;
  const openReveal = useOpenReveal();
  const form = useEstimateForm({ onSaved: handleSaved });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.hasUnsavedChanges, {
    title: 'Leave the estimate?',
    message: 'Your answers won’t be saved.',
  });

  function handleSaved() {
    allowLeaving();
    if (isForCheckIn) {
      navigation.goBack();
      showToast('All set. You can check in now.');
    } else {
      openReveal();
    }
  }

  const header = (
    <>
      <ScreenHeader title="Quick estimate" buttonBackground="track" onBack={navigation.goBack} />
      <EstimatePreview estimate={form.draftEstimate} isForCheckIn={isForCheckIn} />
    </>
  );
  const submitLabel = isForCheckIn ? 'Save estimate' : 'Reveal my total';

  return (
    <BrandScreen header={header} footer={<Button label={submitLabel} onPress={form.submitEstimate} />}>
      <EstimateFields form={form} />
      {discardSheet}
    </BrandScreen>
  );
}
