import { formatDateNear } from '@doughkeep/core/dates';
import { calculateProgress, calculateProgressPercentage } from '@doughkeep/core/goals';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useGoalProjection } from '@/hooks/useGoals';
import { useMoney } from '@/hooks/useMoney';
import { GoalPicture } from './GoalPicture';

const MAX_PICTURE_WINDOW_HEIGHT_RATIO = 0.32;

function describeProjection(projection, today) {
  if (projection === null) return 'Every clean day brings it closer';
  if (projection.cleanDayCount === 1) return 'One more clean day and it’s yours';
  return `Keep it up and it’s yours on ${formatDateNear(projection.date, today, 'long')}`;
}

/** The large card of the goal in position 1. */
export function GoalCard({ goal, onPress }) {
  const { height } = useWindowDimensions();
  const { formatAmount } = useMoney();
  const today = useAppStore((state) => state.today);
  const projection = useGoalProjection(goal);

  const progressText = `${calculateProgressPercentage(goal)}% ${goal.photo_file_name ? 'in focus' : 'there'}`;

  return (
    <Card accessibilityHint="Edits the goal" style={styles.card} onPress={onPress}>
      <GoalPicture goal={goal} style={{ maxHeight: height * MAX_PICTURE_WINDOW_HEIGHT_RATIO }} />
      <Row justify="space-between" wrap style={styles.badges}>
        <Badge label={progressText} />
        <Badge label="Edit" />
      </Row>
      <Column gap={10} style={styles.details}>
        <Row justify="space-between" wrap style={styles.titleRow}>
          <AppText variant="heading">{goal.name}</AppText>
          <AppText variant="label" color="textMuted">
            <AppText variant="strong">{formatAmount(goal.saved)}</AppText> of {formatAmount(goal.target)}
          </AppText>
        </Row>
        <ProgressBar progress={calculateProgress(goal)} label="Progress" />
        <AppText variant="caption" color="textMuted">
          {describeProjection(projection, today)}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  badges: { position: 'absolute', top: 14, left: 14, right: 14 },
  details: { padding: SPACING.card },
  titleRow: { rowGap: 2 },
});
