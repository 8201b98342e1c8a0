import { AmountField } from './AmountField';

/** The `total` field of a logged order. `isUsualTotal` says that it still holds the average order. */
export function OrderTotalField({ control, currency, isUsualTotal }) {
  return (
    <AmountField
      control={control}
      name="total"
      label={isUsualTotal ? 'Order total · your usual, tap to change' : 'Order total'}
      aria-label="Order total"
      currency={currency}
      isLarge
      selectTextOnFocus
    />
  );
}
