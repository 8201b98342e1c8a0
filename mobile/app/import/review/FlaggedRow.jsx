import { formatDate } from '@doughkeep/core/dates';
import { StyleSheet } from 'react-native';
import { OrderCard } from '@/app/orders/OrderCard';
import { describeOrder } from '@/app/orders/orderText';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { useMoney } from '@/hooks/useMoney';
import { useFlagText } from './useFlagText';

/** An order that needs the user's attention, with the ways to settle it. */
export function FlaggedRow({ row, onAccept, onFix, onEdit }) {
  const { formatAmount } = useMoney();
  const { order, replacedOrder } = row;
  const { message, acceptLabel, editLabel } = useFlagText(row);
  const dateText = order.date && formatDate(order.date, 'shortWithYear');
  const replacement =
    replacedOrder && `Replaces the ${formatAmount(replacedOrder.total)} you logged that day.`;
  const buttonProps = { variant: 'tonal', isCompact: true, style: styles.button };

  return (
    <Card background="tintOrange" style={styles.card}>
      <OrderCard
        order={order}
        details={describeOrder(order, dateText, formatAmount)}
        background="tintOrange"
        onPress={onEdit}
      />
      <Column gap={10} style={styles.flag}>
        <AppText variant="captionStrong">{[message, replacement].filter(Boolean).join(' ')}</AppText>
        <Row gap={8} wrap>
          <Button label={editLabel} onPress={onFix} {...buttonProps} />
          {acceptLabel && <Button label={acceptLabel} onPress={onAccept} {...buttonProps} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  flag: { marginTop: -3, paddingHorizontal: 14, paddingBottom: 13 },
  button: { flexGrow: 1, minWidth: '45%' },
});
