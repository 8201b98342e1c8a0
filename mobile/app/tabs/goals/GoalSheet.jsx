import { useController } from 'react-hook-form';
import { AmountField } from '@/components/AmountField';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { useGoalForm } from '@/hooks/useGoalForm';
import { useMoney } from '@/hooks/useMoney';
import { GoalPhotoField } from './GoalPhotoField';
import { GoalSheetFooter } from './GoalSheetFooter';

const POSITION_LABELS = ['First', 'Second', 'Third'];

function PositionField({ control, positionCount }) {
  const { field } = useController({ control, name: 'position' });
  return (
    <Column gap={8}>
      <AppText variant="strong">Save for this one</AppText>
      <Row role="radiogroup" aria-label="Save for this one" gap={8} wrap>
        {POSITION_LABELS.slice(0, positionCount).map((label, index) => (
          <Chip
            key={label}
            label={label}
            isSelected={field.value === index + 1}
            onPress={() => field.onChange(index + 1)}
          />
        ))}
      </Row>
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
