import { AmountField } from '@/components/AmountField';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/ChipRow';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';
import { useBudgetForm } from '@/hooks/useBudgetForm';
import { useMoney } from '@/hooks/useMoney';

/** Changes or stops the weekly budget, or starts one when `currentBudget` is null. */
export function BudgetSheet({ currentBudget, onClose }) {
  const { currency, formatRoundedAmount } = useMoney();
  const stopBudget = useAppStore((state) => state.stopBudget);
  const form = useBudgetForm({ currentBudget, onSaved: onClose });
  const isNew = currentBudget === null;

  function handleStop() {
    stopBudget();
    onClose();
    showToast('Budget mode is off');
  }

  const footer = (
    <>
      <Button label={isNew ? 'Start my budget' : 'Save budget'} onPress={form.submitBudget} />
      {!isNew && <Button label="Turn off budget mode" variant="dangerText" isCompact onPress={handleStop} />}
    </>
  );

  return (
    <BottomSheet title="Your budget" footer={footer} hasUnsavedChanges={form.isDirty} onClose={onClose}>
      <AppText color="textMuted">
        {form.usualWeeklySpend > 0 &&
          `You usually spend about ${formatRoundedAmount(form.usualWeeklySpend)} a week. `}
        {isNew ? 'Weeks run Monday to Sunday.' : 'Past weeks keep the budget they had.'}
      </AppText>
      <AmountField
        control={form.control}
        name="budget"
        label="Weekly budget"
        currency={currency}
        isLarge
        selectTextOnFocus
      />
      <ChipRow
        options={form.suggestions.map((amount) => ({ value: amount, label: formatRoundedAmount(amount) }))}
        value={form.enteredBudget}
        onChange={form.chooseSuggestion}
      />
    </BottomSheet>
  );
}
