import { BUDGET_WARNING_PERCENT } from '@doughkeep/core/budget';
import coin from '@iconify-icons/fluent-emoji-flat/coin';
import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OrderRow } from '@/app/orders/OrderRow';
import { StoredOrderSheet } from '@/app/spending/StoredOrderSheet';
import { OrderLoggedSheet } from '@/app/tabs/home/OrderLoggedSheet';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { StateMessage } from '@/components/StateMessage';
import { getTint } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useUndoableOrder } from '@/hooks/useCheckIns';
import { usePlusGate } from '@/hooks/usePlusGate';
import { WeekSummaryCard } from './WeekSummaryCard';

const STATUS_MESSAGES = {
  warning: `You’ve reached ${BUDGET_WARNING_PERCENT}% of this week’s budget.`,
  over: 'Nothing is blocked, and Monday starts fresh.',
};

/** The summary and the orders of the current budget `week`. */
export function CurrentWeek({ week }) {
  const isFocused = useIsFocused();
  const { hasPlus, openPlusScreen } = usePlusGate();
  const today = useAppStore((state) => state.today);
  const logOrder = useAppStore((state) => state.logOrder);
  const loggedOrder = useUndoableOrder();
  const [selectedOrder, setSelectedOrder] = useState(null);

  return (
    <>
      <WeekSummaryCard week={week}>
        {week.status !== 'within' && (
          <AppText variant="caption" aria-live="polite">
            {STATUS_MESSAGES[week.status]}
          </AppText>
        )}
      </WeekSummaryCard>
      {!hasPlus && (
        <Notice tone="warning" message="Plus has ended, so your budget stops after Sunday.">
          <Button label="Keep it going" variant="tonal" isCompact onPress={() => openPlusScreen('Budget')} />
        </Notice>
      )}

      <Row gap={0} justify="space-between" wrap style={styles.heading}>
        <Heading>This week</Heading>
        <Button label="Log an order" icon="add" variant="link" isCompact onPress={() => logOrder(today)} />
      </Row>
      {week.orders.map((order, rowIndex) => (
        <OrderRow
          key={order.id}
          order={order}
          background={getTint(rowIndex)}
          onPress={() => setSelectedOrder(order)}
        />
      ))}
      {week.orders.length === 0 && (
        <StateMessage
          source={greenSalad}
          leftSource={cooking}
          rightSource={coin}
          background="tintGreen"
          title="No orders yet"
          message="Any you log or import this week count toward your budget."
        />
      )}

      {selectedOrder && <StoredOrderSheet order={selectedOrder} onClose={() => setSelectedOrder(null)} />}
      {isFocused && loggedOrder && !selectedOrder && (
        <OrderLoggedSheet key={loggedOrder.id} order={loggedOrder} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -12, marginVertical: -4 },
});
