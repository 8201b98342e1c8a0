import { CURRENCIES } from '@doughkeep/core/money';
import { TextField } from './TextField';

/** A TextField for an amount of `currency`. Validate it with createAmountField. */
export function AmountField({ currency, ...fieldProps }) {
  const { symbol, exponent } = CURRENCIES[currency];
  return <TextField prefix={symbol} inputMode={exponent === 0 ? 'numeric' : 'decimal'} {...fieldProps} />;
}
