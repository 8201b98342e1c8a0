import { roundLargeAmount } from '@doughkeep/core/insights';
import { useMoney } from './useMoney';

/** Returns a formatter for sums: exact when small ("$61.25") and rounded when large ("$6,658"). */
export function useSumFormatter() {
  const { currency, formatAmount } = useMoney();
  return (amount) => formatAmount(roundLargeAmount(amount, currency));
}
