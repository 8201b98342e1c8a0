import { useController } from 'react-hook-form';
import { AmountField } from '@/components/AmountField';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ChipRow } from '@/components/ChipRow';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { useGoalForm } from '@/hooks/useGoalForm';
import { useMoney } from '@/hooks/useMoney';
import { GoalPhotoField } from './GoalPhotoField';
import { GoalSheetFooter } from './GoalSheetFooter';

const POSITION_OPTIONS = [
  { value: 1, label: 'First' },
  { value: 2, label: 'Second' },
  { value: 3, label: 'Third' },
];

function PositionField({ control, positionCount }) {
  const { field } = useController({ control, name: 'position' });
  return (
    <Column gap={8}>
      <AppText variant="strong">Save for this one</AppText>
      <ChipRow
        options={POSITION_OPTIONS.slice(0, positionCount)}
        value={field.value}
        onChange={field.onChange}
      />
    </Column>
  );
}

/** Edits `goal`, or adds a goal when it is undefined. */
export function GoalSheet({ goal, suggestedName, onClose }) {
  const { currency } = useMoney();
  const { control, isDirty, isTargetReached, positionCount, submitGoal } = useGoalForm({
    goal,
    suggestedName,
    onSubmitted: handleSubmitted,
  });

  // The store refuses the change when the subscription lapsed while the sheet was open.
  function handleSubmitted(isAccepted) {
    if (isAccepted) onClose();
    else showToast('Saving for more than one goal needs Plus.');
  }

  return (
    <BottomSheet
      title={goal ? 'Edit goal' : 'New goal'}
      footer={<GoalSheetFooter goal={goal} label="Save goal" onPress={submitGoal} />}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="What are you saving for?" autoCapitalize="sentences" />
      <AmountField control={control} name="target" label="What does it cost?" currency={currency} />
      {isTargetReached && (
        <Notice tone="success" message="You’ve already kept that much, so saving completes this goal." />
      )}
      {positionCount > 1 && <PositionField control={control} positionCount={positionCount} />}
      <GoalPhotoField control={control} goal={goal} />
    </BottomSheet>
  );
}
