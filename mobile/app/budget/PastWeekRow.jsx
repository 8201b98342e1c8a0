import { formatDate, formatDateNear } from '@doughkeep/core/dates';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { useAppStore } from '@/context/StoreContext';
import { useMoney } from '@/hooks/useMoney';

export function PastWeekRow({ week }) {
  const { formatAmount } = useMoney();
  const today = useAppStore((state) => state.today);
  const isOver = week.status === 'over';
  const differenceText = `${formatAmount(Math.abs(week.remaining))} ${isOver ? 'over' : 'under'}`;
  const color = isOver ? 'danger' : 'success';

  return (
    <Card accessible style={styles.card}>
      <Row gap={4} justify="space-between" wrap>
        <AppText variant="strong">{`${formatDate(week.startDate, 'short')} – ${formatDateNear(week.endDate, today, 'short')}`}</AppText>
        <AppText variant="captionStrong" color={color}>
          {week.remaining === 0 ? 'All spent' : differenceText}
        </AppText>
      </Row>
      <ProgressBar progress={week.spent / week.budget} label="Budget spent" color={color} height={8} />
      <AppText
        variant="caption"
        color="textMuted"
      >{`${formatAmount(week.spent)} of ${formatAmount(week.budget)}`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 13 },
});
