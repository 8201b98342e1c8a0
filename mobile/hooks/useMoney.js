import { formatAmount, formatCompactAmount, formatRoundedAmount } from '@doughkeep/core/money';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Returns core's amount formatters, bound to the device locale and the profile or `otherCurrency`. */
export function useMoney(otherCurrency) {
  const currency = useAppStore((state) => otherCurrency ?? state.profile.currency);
  const locale = useAppStore((state) => state.locale);

  return useMemo(
    () => ({
      currency,
      formatAmount: (amount) => formatAmount(amount, currency, locale),
      formatRoundedAmount: (amount) => formatRoundedAmount(amount, currency, locale),
      formatCompactAmount: (amount) => formatCompactAmount(amount, currency, locale),
    }),
    [currency, locale],
  );
}
