import { formatDate } from '@doughkeep/core/dates';
import { useMoney } from '@/hooks/useMoney';
import { OrderCard } from './OrderCard';
import { describeOrder } from './orderText';

/** An order in a list that is grouped by month. */
export function OrderRow({ order, background, onPress }) {
  const { formatAmount } = useMoney();
  const dateText = order.date === null ? 'No date' : formatDate(order.date, 'short');
  const details = describeOrder(order, dateText, formatAmount);
  return <OrderCard order={order} details={details} background={background} onPress={onPress} />;
}
