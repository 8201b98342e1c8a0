import { createEstimateFormSchema } from '@doughkeep/core/estimate';
import { formatAmountInput } from '@doughkeep/core/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAppStore } from '@/context/StoreContext';

function toFormValues(estimate, currency) {
  if (estimate === null) return { orders_per_week: '', avg_order: '', years: '' };
  return {
    orders_per_week: String(estimate.orders_per_week),
    avg_order: formatAmountInput(estimate.avg_order, currency),
    years: String(estimate.years),
  };
}

/** The quick estimate. `draftEstimate` follows the text, and is null while any field is invalid. */
export function useEstimateForm({ onSaved }) {
  const estimate = useAppStore((state) => state.estimate);
  const currency = useAppStore((state) => state.profile.currency);
  const locale = useAppStore((state) => state.locale);
  const saveEstimate = useAppStore((state) => state.saveEstimate);
  const schema = useMemo(() => createEstimateFormSchema(currency, locale), [currency, locale]);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: toFormValues(estimate, currency),
    mode: 'onTouched',
  });
  const texts = useWatch({ control });

  return {
    control,
    texts,
    draftEstimate: schema.safeParse(texts).data ?? null,
    hasUnsavedChanges: formState.isDirty,
    setText: (name, text) =>
      setValue(name, text, { shouldDirty: true, shouldValidate: true, shouldTouch: true }),
    submitEstimate: handleSubmit((fields) => {
      saveEstimate(fields);
      onSaved();
    }),
  };
}
