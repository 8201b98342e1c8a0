import { formatDateNear, toLocalDate } from '@doughkeep/core/dates';
import { formatCount } from '@doughkeep/core/text';
import { Icon } from '@/components/Icon';
import { RowCard } from '@/components/RowCard';
import { useAppStore } from '@/context/StoreContext';
import { useGoalProjection } from '@/hooks/useGoals';
import { useMoney } from '@/hooks/useMoney';
import { GoalThumbnail } from './GoalPicture';

/** An unfinished goal after position 1. */
export function QueuedGoalRow({ goal, isReadOnly, background, onPress }) {
  const { formatAmount } = useMoney();
  const projection = useGoalProjection(goal);

  const details = [`${formatAmount(goal.saved)} of ${formatAmount(goal.target)}`];
  if (isReadOnly) details.push('On hold');
  else if (projection) details.push(formatCount(projection.cleanDayCount, 'clean day'));

  return (
    <RowCard
      background={isReadOnly ? 'surface' : background}
      leading={<GoalThumbnail goal={goal} />}
      title={goal.name}
      subtitle={details.join(' · ')}
      trailing={isReadOnly ? <Icon name="lock-closed-outline" color="textMuted" /> : null}
      onPress={onPress}
    />
  );
}

export function CompletedGoalRow({ goal, onPress }) {
  const { formatAmount } = useMoney();
  const today = useAppStore((state) => state.today);
  const completionDate = toLocalDate(new Date(goal.completed_at));

  return (
    <RowCard
      background="tintGreen"
      leading={<GoalThumbnail goal={goal} />}
      title={goal.name}
      subtitle={`${formatAmount(goal.saved)} · ${formatDateNear(completionDate, today, 'short')}`}
      trailing={<Icon name="checkmark-circle" size={24} color="success" />}
      onPress={onPress}
    />
  );
}
