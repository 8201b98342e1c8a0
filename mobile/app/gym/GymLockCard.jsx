import { formatInstant, formatInstantTime } from '@doughkeep/core/dates';
import { measureGymLock } from '@doughkeep/core/locks';
import { pluralizeNoun } from '@doughkeep/core/text';
import flexedBiceps from '@iconify-icons/fluent-emoji-flat/flexed-biceps';
import { CountdownCard } from '@/app/lock/CountdownCard';
import { useBlock } from '@/hooks/useBlock';
import { useGymMode } from '@/hooks/useGymMode';

function describeRemainingTime(minuteCount) {
  if (minuteCount < 60) return { figure: minuteCount, unit: `${pluralizeNoun(minuteCount, 'minute')} left` };
  return {
    figure: `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`,
    unit: 'hours left',
  };
}

export function GymLockCard() {
  const { gymMode, now } = useGymMode();
  const hasBlock = useBlock().status === 'active';
  const { remainingMinuteCount, progress } = measureGymLock(gymMode, now);

  return (
    <CountdownCard
      illustration={flexedBiceps}
      progress={progress}
      title={`Locked until ${formatInstantTime(gymMode.lock_until, now)}`}
      subtitle={
        hasBlock
          ? 'Your block carries on after that'
          : `Workout ended ${formatInstant(gymMode.last_workout_end, now)}`
      }
      {...describeRemainingTime(remainingMinuteCount)}
    />
  );
}
