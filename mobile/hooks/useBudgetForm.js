import { listBudgetSuggestions } from '@doughkeep/core/budget';
import { createAmountField, formatAmountInput, parseAmount } from '@doughkeep/core/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAppStore } from '@/context/StoreContext';

/** The weekly budget. `currentBudget` is null when budget mode is being switched on. */
export function useBudgetForm({ currentBudget, onSaved }) {
  const { currency, usual_daily_spend: dailySpend } = useAppStore((state) => state.profile);
  const setWeeklyBudget = useAppStore((state) => state.setWeeklyBudget);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ budget: createAmountField(currency) })),
    defaultValues: { budget: formatAmountInput(currentBudget, currency) },
  });
  const budgetText = useWatch({ control, name: 'budget' });
  const usualWeeklySpend = (dailySpend ?? 0) * 7;

  function chooseSuggestion(amount) {
    setValue('budget', formatAmountInput(amount, currency), { shouldDirty: true, shouldValidate: true });
  }

  function saveBudget({ budget }) {
    setWeeklyBudget(budget);
    onSaved();
  }

  return {
    control,
    isDirty: formState.isDirty,
    enteredBudget: parseAmount(budgetText, currency),
    usualWeeklySpend,
    suggestions: listBudgetSuggestions(usualWeeklySpend, currency),
    chooseSuggestion,
    submitBudget: handleSubmit(saveBudget),
  };
}
