import { formatDate } from '@doughkeep/core/dates';
import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/RowCard';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';
import { useMoney } from '@/hooks/useMoney';

export function getOrderTitle({ restaurant, source }) {
  return restaurant ?? (source === 'checkin' ? 'Check-in order' : 'Delivery order');
}

/** Joins the known `details` of a row into one line. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** An order in a list that is grouped by month. */
export function OrderRow({ order, background, onPress }) {
  const { formatAmount } = useMoney();
  const { date, cuisine, fees, tips, total } = order;
  const subtitleLines = [
    joinDetails(date === null ? 'No date' : formatDate(date, 'short'), cuisine),
    joinDetails(fees > 0 && `${formatAmount(fees)} fees`, tips > 0 && `${formatAmount(tips)} tip`),
  ];

  return (
    <RowCard
      background={background}
      illustration={getCuisineIllustration(cuisine)}
      title={getOrderTitle(order)}
      subtitle={subtitleLines.join('\n').trim()}
      trailing={<AppText variant="button">{formatAmount(total)}</AppText>}
      onPress={onPress}
    />
  );
}
