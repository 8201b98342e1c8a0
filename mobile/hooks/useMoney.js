import { formatAmount, formatCompactAmount, formatRoundedAmount } from '@doughkeep/core/money';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Returns the profile currency, and core's amount formatters bound to it and to the device locale. */
export function useMoney() {
  const currency = useAppStore((state) => state.profile.currency);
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
