import { EditSheetFooter } from '@/components/EditSheetFooter';
import { useAppStore } from '@/context/StoreContext';
import { useMoney } from '@/hooks/useMoney';

/** The main button of a goal's sheet, beside a delete button when `goal` is already stored. */
export function GoalSheetFooter({ goal, label, onPress }) {
  const { formatAmount } = useMoney();
  const deleteGoal = useAppStore((state) => state.deleteGoal);
  const balanceNote = goal?.saved > 0 ? `\nIts ${formatAmount(goal.saved)} goes to your next one.` : '';

  return (
    <EditSheetFooter
      label={label}
      deleteLabel="Delete goal"
      deleteQuestion={`Delete this goal?${balanceNote}`}
      onPress={onPress}
      onDelete={goal && (() => deleteGoal(goal.id))}
    />
  );
}
