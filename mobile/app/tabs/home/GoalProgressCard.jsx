import { calculateProgress, calculateProgressPercentage } from '@doughkeep/core/goals';
import { formatCount } from '@doughkeep/core/text';
import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import { useNavigation } from '@react-navigation/native';
import { GoalThumbnail } from '@/app/tabs/goals/GoalPicture';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { RowCard } from '@/components/RowCard';
import { useGoalProjection, useGoals } from '@/hooks/useGoals';
import { useMoney } from '@/hooks/useMoney';

function FirstGoalCard({ goal, onPress }) {
  const { formatAmount } = useMoney();
  const projection = useGoalProjection(goal);
  const remainderText = projection
    ? formatCount(projection.cleanDayCount, 'more clean day')
    : formatAmount(goal.target - goal.saved);

  return (
    <Card background="tintBlue" onPress={onPress}>
      <Row>
        <GoalThumbnail goal={goal} size={72} />
        <Column flex={1} gap={8}>
          <Row align="flex-start">
            <Column flex={1}>
              <AppText variant="strong" numberOfLines={2}>
                {goal.name}
              </AppText>
            </Column>
            <AppText variant="strong">{calculateProgressPercentage(goal)}%</AppText>
          </Row>
          <ProgressBar progress={calculateProgress(goal)} label="Progress" />
          <AppText variant="caption" color="textMuted">
            {remainderText} to go
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** The progress of the goal in position 1, or an invitation to add one. */
export function GoalProgressCard() {
  const navigation = useNavigation();
  const { formatAmount } = useMoney();
  const { unfinishedGoals, unallocatedAmount } = useGoals();
  const [firstGoal] = unfinishedGoals;

  if (firstGoal) return <FirstGoalCard goal={firstGoal} onPress={() => navigation.navigate('Goals')} />;

  return (
    <RowCard
      background="tintBlue"
      illustration={bullseye}
      title="Pick something to save for"
      subtitle={
        unallocatedAmount > 0
          ? `You have a ${formatAmount(unallocatedAmount)} head start.`
          : 'Every clean day brings it closer.'
      }
      onPress={() => navigation.navigate('Goals', { isAdding: true })}
    />
  );
}
