import { formatDate } from '@doughkeep/core/dates';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ListIcon } from '@/components/ListSection';
import { RowCard } from '@/components/RowCard';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';
import { useMoney } from '@/hooks/useMoney';
import { getOrderTitle, joinDetails } from '../../orders/OrderRow';
import { describeFlag } from './describeFlag';

function formatOrderDate({ date }) {
  return date && formatDate(date, 'shortWithYear');
}

/** An order that needs the user's attention, with the ways to settle it. */
export function FlaggedRow({ row, onAccept, onEdit }) {
  const money = useMoney();
  const { order, replacedOrder, exclusion } = row;
  const { message, acceptLabel, editLabel } = describeFlag(row, money);
  const subtitleLines = [
    formatOrderDate(order),
    message,
    replacedOrder && `Replaces the ${money.formatAmount(replacedOrder.total)} you logged that day`,
  ];

  return (
    <RowCard
      background="tintOrange"
      illustration={getCuisineIllustration(order.cuisine)}
      title={getOrderTitle(order)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      trailing={
        order.total !== null && (
          <AppText variant="button" color={exclusion ? 'textMuted' : 'text'}>
            {money.formatAmount(order.total)}
          </AppText>
        )
      }
    >
      <Row gap={8} wrap>
        <Button
          label={editLabel}
          icon="create-outline"
          variant="tonal"
          isCompact
          style={styles.action}
          onPress={onEdit}
        />
        {acceptLabel && (
          <Button label={acceptLabel} variant="tonal" isCompact style={styles.action} onPress={onAccept} />
        )}
      </Row>
    </RowCard>
  );
}

/** A duplicate or cancelled order, which the user can count anyway. */
export function LeftOutRow({ row, onAccept }) {
  const money = useMoney();
  const { order, exclusion } = row;
  const { message, acceptLabel } = describeFlag(row, money);
  const details = joinDetails(formatOrderDate(order), order.total > 0 && money.formatAmount(order.total));

  return (
    <RowCard
      leading={
        <ListIcon
          name={exclusion === 'cancelled' ? 'close-circle-outline' : 'copy-outline'}
          color="textMuted"
        />
      }
      title={getOrderTitle(order)}
      subtitle={`${message}\n${details}`.trim()}
      trailing={
        <Button label={acceptLabel} variant="link" isCompact style={styles.link} onPress={onAccept} />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  link: { paddingHorizontal: 0 },
});
