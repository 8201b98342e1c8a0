import { formatDate } from '@doughkeep/core/dates';
import { StyleSheet, View } from 'react-native';
import { getOrderTitle, joinDetails } from '@/app/orders/orderText';
import { ListIcon } from '@/components/ListSection';
import { RowCard } from '@/components/RowCard';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useMoney } from '@/hooks/useMoney';
import { LinkButton } from './LinkButton';
import { useFlagText } from './useFlagText';

/** A duplicate or cancelled order, which the user can count anyway. */
export function LeftOutRow({ row, onAccept }) {
  const { formatAmount } = useMoney();
  const hasLargeText = useHasLargeText();
  const { order, exclusion } = row;
  const { message, acceptLabel } = useFlagText(row);
  const details = joinDetails(
    order.date && formatDate(order.date, 'shortWithYear'),
    order.total > 0 && formatAmount(order.total),
  );
  const acceptButton = <LinkButton label={acceptLabel} onPress={onAccept} />;

  return (
    <RowCard
      leading={
        <View style={styles.icon}>
          <ListIcon
            name={exclusion === 'cancelled' ? 'close-circle-outline' : 'copy-outline'}
            color="textMuted"
          />
        </View>
      }
      title={getOrderTitle(order)}
      subtitle={`${message}\n${details}`.trim()}
      trailing={!hasLargeText && acceptButton}
    >
      {hasLargeText && acceptButton}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  // Aligns the text with that of the rows that start with an illustration.
  icon: { paddingHorizontal: 2 },
});
