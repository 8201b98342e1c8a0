import { createGoalFormSchema } from '@doughkeep/core/goals';
import { formatAmountInput, parseAmount } from '@doughkeep/core/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useGoals } from './useGoals';

const PHOTO_MAX_WIDTH = 1080;

/**
 * Edits `goal`, or adds a goal when it is undefined. A picked photo is stored only on submit.
 * `onSubmitted` receives whether the store accepted the change.
 */
export function useGoalForm({ goal, suggestedName = '', onSubmitted }) {
  const { photos } = useServices();
  const { editableGoals, unallocatedAmount } = useGoals();
  const currency = useAppStore((state) => state.profile.currency);
  const addGoal = useAppStore((state) => state.addGoal);
  const updateGoal = useAppStore((state) => state.updateGoal);
  const moveGoal = useAppStore((state) => state.moveGoal);

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createGoalFormSchema(currency).loose()),
    defaultValues: {
      name: goal?.name ?? suggestedName,
      target: formatAmountInput(goal?.target ?? null, currency),
      photo: { fileName: goal?.photo_file_name ?? null, pickedUri: null },
      position: goal ? editableGoals.indexOf(goal) + 1 : null,
    },
  });
  const typedTarget = parseAmount(useWatch({ control, name: 'target' }), currency);

  async function saveGoal({ name, target, photo, position }) {
    const photoFileName = photo.pickedUri
      ? await photos.savePhoto(photo.pickedUri, { maxWidth: PHOTO_MAX_WIDTH })
      : photo.fileName;
    const fields = { name, target, photo_file_name: photoFileName };
    if (goal) moveGoal(goal.id, position);
    onSubmitted(goal ? updateGoal(goal.id, fields) : addGoal(fields));
  }

  return {
    control,
    isDirty: formState.isDirty,
    isTargetReached: typedTarget > 0 && typedTarget <= (goal?.saved ?? unallocatedAmount),
    positionCount: goal ? editableGoals.length : 0,
    submitGoal: handleSubmit(saveGoal),
  };
}
