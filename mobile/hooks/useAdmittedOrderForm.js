import { calculateAverageOrderValue } from '@doughkeep/core/checkIns';
import { createAmountField, formatAmountInput } from '@doughkeep/core/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppStore } from '@/context/StoreContext';

/** The total of the order that "I ordered" is about to record. It starts as the average order, if any. */
export function useAdmittedOrderForm({ onAdmitted }) {
  const currency = useAppStore((state) => state.profile.currency);
  const averageTotal = useAppStore(({ orders, estimate }) => calculateAverageOrderValue(orders, estimate));
  const admitOrder = useAppStore((state) => state.admitOrder);
  const hasAverage = averageTotal > 0;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ total: createAmountField(currency) })),
    defaultValues: { total: hasAverage ? formatAmountInput(averageTotal, currency) : '' },
  });

  function saveOrder({ total }) {
    admitOrder(total);
    onAdmitted();
  }

  return { control, isUsualTotal: !formState.isDirty && hasAverage, submitOrder: handleSubmit(saveOrder) };
}
