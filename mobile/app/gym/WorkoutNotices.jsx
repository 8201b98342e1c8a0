import { formatInstant } from '@doughkeep/core/dates';
import { hasRecentWorkout } from '@doughkeep/core/locks';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import redHeart from '@iconify-icons/fluent-emoji-flat/red-heart';
import runningShoe from '@iconify-icons/fluent-emoji-flat/running-shoe';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/RowCard';
import { useServices } from '@/context/ServicesContext';
import { useGymMode } from '@/hooks/useGymMode';
import { HEALTH_STORE_NAME } from './healthStoreName';

const ACCESS_PROBLEMS = {
  denied: {
    title: 'We can’t see your workouts',
    subtitle: `Gym mode stays off until Doughkeep may read workouts in ${HEALTH_STORE_NAME}.`,
    actionLabel: `Open ${HEALTH_STORE_NAME}`,
  },
  update_required: {
    title: `${HEALTH_STORE_NAME} needs an update`,
    subtitle: 'Install the latest version, then come back to switch on gym mode.',
    actionLabel: `Update ${HEALTH_STORE_NAME}`,
  },
  unavailable: {
    title: 'Not available on this phone',
    subtitle: `Gym mode reads workouts from ${HEALTH_STORE_NAME}, which this phone doesn’t have.`,
  },
};

function HealthStoreCard({ actionLabel, ...cardProps }) {
  const { workouts } = useServices();
  return (
    <RowCard {...cardProps}>
      {actionLabel && (
        <Button label={actionLabel} variant="tonal" isCompact onPress={workouts.openPermissionSettings} />
      )}
    </RowCard>
  );
}

/** Says why workouts cannot be read, for any `workoutAccess` other than "granted". */
export function WorkoutAccessNotice({ workoutAccess }) {
  const problem = ACCESS_PROBLEMS[workoutAccess] ?? ACCESS_PROBLEMS.denied;
  return <HealthStoreCard role="alert" background="tintRed" illustration={redHeart} {...problem} />;
}

/** The latest workout, or a hint without one: iOS reports a denied permission as having no workouts. */
export function LastWorkoutNotice() {
  const { gymMode, now } = useGymMode();

  if (hasRecentWorkout(gymMode, now)) {
    const subtitle = `Ended ${formatInstant(gymMode.last_workout_end, now)}`;
    return (
      <RowCard
        background="tintGreen"
        illustration={runningShoe}
        title="Your last workout"
        subtitle={subtitle}
      />
    );
  }
  return (
    <HealthStoreCard
      background="tintOrange"
      illustration={magnifyingGlass}
      title="No recent workouts found"
      subtitle={`Been training? Check that ${HEALTH_STORE_NAME} shares your workouts with Doughkeep.`}
      actionLabel={`Open ${HEALTH_STORE_NAME}`}
    />
  );
}
