import { formatDate } from '@doughkeep/core/dates';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { OrderTotalField } from '@/components/OrderTotalField';
import { useAppStore } from '@/context/StoreContext';
import { useGoals } from '@/hooks/useGoals';
import { useLoggedOrderForm } from '@/hooks/useLoggedOrderForm';
import { useMoney } from '@/hooks/useMoney';

/** Follows a "Yes" or "Log an order". The `order` is already recorded, so closing the sheet keeps it. */
export function OrderLoggedSheet({ order }) {
  const { currency, formatAmount } = useMoney();
  const [firstGoal] = useGoals().unfinishedGoals;
  const confirmLoggedOrder = useAppStore((state) => state.confirmLoggedOrder);
  const undoLoggedOrder = useAppStore((state) => state.undoLoggedOrder);
  const { control, isDirty, submitTotal } = useLoggedOrderForm(order);

  const footer = (
    <>
      <Button label="Done" onPress={submitTotal} />
      <Button label="Undo, I didn’t order" variant="text" isCompact onPress={undoLoggedOrder} />
    </>
  );

  return (
    <BottomSheet title="It happens." footer={footer} hasUnsavedChanges={isDirty} onClose={confirmLoggedOrder}>
      <AppText color="textMuted">
        {formatDate(order.date, 'weekday')}’s order is logged, and your streak starts again.
        {firstGoal?.saved > 0 &&
          ` The ${formatAmount(firstGoal.saved)} you’ve put toward “${firstGoal.name}” stays.`}
      </AppText>
      <OrderTotalField control={control} currency={currency} isUsualTotal={!isDirty && order.total > 0} />
    </BottomSheet>
  );
}
