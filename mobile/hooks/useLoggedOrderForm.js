import { createAmountField, formatAmountInput } from '@doughkeep/core/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppStore } from '@/context/StoreContext';

/** Corrects the total of the `order` that a check-in has just recorded. */
export function useLoggedOrderForm(order) {
  const currency = useAppStore((state) => state.profile.currency);
  const updateOrder = useAppStore((state) => state.updateOrder);
  const confirmLoggedOrder = useAppStore((state) => state.confirmLoggedOrder);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ total: createAmountField(currency) })),
    defaultValues: { total: formatAmountInput(order.total, currency) },
  });

  function saveTotal({ total }) {
    updateOrder(order.id, { total });
    confirmLoggedOrder();
  }

  return { control, isDirty: formState.isDirty, submitTotal: handleSubmit(saveTotal) };
}
