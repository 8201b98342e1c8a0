import { countBlockDays, formatInstantDay, formatInstantTime } from '@doughkeep/core/locks';
import { formatCount } from '@doughkeep/core/text';
import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import flexedBiceps from '@iconify-icons/fluent-emoji-flat/flexed-biceps';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import { useNavigation } from '@react-navigation/native';
import { Badge } from '@/components/Badge';
import { RowCard } from '@/components/RowCard';
import { useBlock } from '@/hooks/useBlock';
import { useBudget } from '@/hooks/useBudget';
import { useGymMode } from '@/hooks/useGymMode';
import { useBlockerStatus } from '@/hooks/useLock';
import { usePlusGate } from '@/hooks/usePlusGate';

/** Leads to the Plus screen `routeName`, through the paywall for a free user. */
function InvitationCard({ routeName, ...cardProps }) {
  const { hasPlus, openPlusScreen } = usePlusGate();
  const badge = <Badge label="Plus" background="brand" color="onBrand" style={{ alignSelf: 'center' }} />;
  return (
    <RowCard trailing={hasPlus ? null : badge} onPress={() => openPlusScreen(routeName)} {...cardProps} />
  );
}

/** Claims that a lock works, so it is hidden unless the phone enforces it. LockAlertCard reports the rest. */
function WorkingLockCard({ routeName, ...cardProps }) {
  const navigation = useNavigation();
  if (useBlockerStatus() !== 'ready') return null;
  return <RowCard onPress={() => navigation.navigate(routeName)} {...cardProps} />;
}

function BlockCard() {
  const { block, now, status } = useBlock();
  if (status !== 'active') {
    return (
      <InvitationCard
        routeName="Block"
        illustration={shield}
        title="Block delivery apps"
        subtitle="For 30, 90 or 365 days"
      />
    );
  }

  const { remainingDayCount } = countBlockDays(block, now);
  return (
    <WorkingLockCard
      routeName="Block"
      background="tintGreen"
      illustration={locked}
      title="Delivery apps blocked"
      subtitle={`${formatCount(remainingDayCount, 'day')} left · ends ${formatInstantDay(block.ends_at, now)}`}
    />
  );
}

function GymCard() {
  const { gymMode, now, isOn, isGymLocked, hasLostAccess } = useGymMode();
  const cardProps = { routeName: 'GymMode', illustration: flexedBiceps };

  if (isGymLocked) {
    const subtitle = `Gym lock until ${formatInstantTime(gymMode.lock_until, now)}`;
    return (
      <WorkingLockCard {...cardProps} background="tintPurple" title="Nice workout" subtitle={subtitle} />
    );
  }
  if (hasLostAccess) {
    return (
      <InvitationCard
        {...cardProps}
        background="tintRed"
        title="Gym mode can’t see workouts"
        subtitle="Tap to fix it."
      />
    );
  }
  if (isOn) {
    const subtitle = `Locks for ${formatCount(gymMode.lock_hours, 'hour')} after a workout`;
    return (
      <WorkingLockCard {...cardProps} background="tintPurple" title="Gym mode is on" subtitle={subtitle} />
    );
  }
  return <InvitationCard {...cardProps} title="Try gym mode" subtitle="Lock the apps after a workout" />;
}

/** For Home: the state of the block and of gym mode, and an invitation to each Plus feature that is off. */
export function PlusStatusCards() {
  const hasBudget = useBudget().currentWeek !== null;
  const hasBlock = useBlock().status === 'active';
  return (
    <>
      <BlockCard />
      {!hasBudget && !hasBlock && (
        <InvitationCard
          routeName="Budget"
          illustration={barChart}
          title="Set a weekly budget"
          subtitle="Cut back instead of quitting"
        />
      )}
      <GymCard />
    </>
  );
}
