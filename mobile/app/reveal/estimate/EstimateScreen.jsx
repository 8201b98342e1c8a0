import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { BrandScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/ToastHost';
import { useEstimateForm } from '@/hooks/useEstimateForm';
import { useOpenReveal } from '@/hooks/useOpenReveal';
import { EstimateFields } from './EstimateFields';
import { EstimatePreview } from './EstimatePreview';

/** Saving leads to the Reveal, or back to the previous screen with the route param `isForCheckIn`. */
export function EstimateScreen({ navigation, route }) {
  const isForCheckIn = route.params?.isForCheckIn ?? false;
  const openReveal = useOpenReveal();
  const form = useEstimateForm({ onSaved: handleSaved });
  const [blockedAction, setBlockedAction] = useState(null);
  // handleSaved navigates before the next render could switch the guard off.
  const isSavedRef = useRef(false);

  usePreventRemove(form.hasUnsavedChanges, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function handleSaved() {
    isSavedRef.current = true;
    if (isForCheckIn) {
      navigation.goBack();
      showToast('All set. You can check in now.');
    } else {
      openReveal();
    }
  }

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const header = (
    <>
      <ScreenHeader title="Quick estimate" buttonBackground="track" onBack={navigation.goBack} />
      <EstimatePreview estimate={form.draftEstimate} isForCheckIn={isForCheckIn} />
    </>
  );

  return (
    <BrandScreen
      header={header}
      footer={
        <Button label={isForCheckIn ? 'Save estimate' : 'Reveal my total'} onPress={form.submitEstimate} />
      }
    >
      <EstimateFields form={form} />
      {blockedAction && (
        <ConfirmSheet
          title="Leave the estimate?"
          message="Your answers won’t be saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={handleDiscard}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </BrandScreen>
  );
}
