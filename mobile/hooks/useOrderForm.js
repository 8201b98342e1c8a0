import { inferCuisine } from '@doughkeep/core/cuisines';
import { buildOrder } from '@doughkeep/core/orders';
import { createOrderFormSchema, toOrderFormValues } from '@doughkeep/core/review';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useAppStore } from '@/context/StoreContext';

/** The form for a stored or draft `order`, or for a new order dated today when there is none. */
export function useOrderForm({ order, onSave }) {
  const currency = useAppStore((state) => state.profile.currency);
  const today = useAppStore((state) => state.today);
  const initialOrder = order ?? buildOrder({ date: today, total: null });
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createOrderFormSchema(initialOrder, currency)),
    defaultValues: toOrderFormValues(initialOrder, currency),
  });
  const [restaurant, cuisine, date] = useWatch({ control, name: ['restaurant', 'cuisine', 'date'] });

  return {
    control,
    currency,
    date,
    cuisine: cuisine ?? inferCuisine(restaurant),
    hasUnsavedChanges: formState.isDirty,
    setField: (name, value) => setValue(name, value, { shouldDirty: true }),
    submitOrder: handleSubmit((fields) => onSave(fields)),
  };
}
