import { formatInstantDay, formatInstantTime } from '@doughkeep/core/dates';
import { countBlockDays } from '@doughkeep/core/locks';
import { formatCount } from '@doughkeep/core/text';
import flexedBiceps from '@iconify-icons/fluent-emoji-flat/flexed-biceps';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/RowCard';
import { useBlock } from '@/hooks/useBlock';
import { useBudget } from '@/hooks/useBudget';
import { useGymMode } from '@/hooks/useGymMode';
import { useBlockerStatus } from '@/hooks/useLock';
import { PlusInvitationCard } from './PlusInvitationCard';

function BlockStatusCard() {
  const navigation = useNavigation();
  const { block, now } = useBlock();
  const { remainingDayCount } = countBlockDays(block, now);

  return (
    <RowCard
      background="tintGreen"
      illustration={locked}
      title="Delivery apps blocked"
      subtitle={`${formatCount(remainingDayCount, 'day')} left · ends ${formatInstantDay(block.ends_at, now)}`}
      onPress={() => navigation.navigate('Block')}
    />
  );
}

function describeGymStatus({ gymMode, now, isGymLocked, hasLostAccess }) {
  if (isGymLocked) {
    return {
      title: 'Nice workout',
      subtitle: `Delivery is locked until ${formatInstantTime(gymMode.lock_until, now)}`,
    };
  }
  if (hasLostAccess)
    return { background: 'tintRed', title: 'Gym mode can’t see workouts', subtitle: 'Tap to fix it.' };
  return {
    title: 'Gym mode is on',
    subtitle: `Locks for ${formatCount(gymMode.lock_hours, 'hour')} after a workout`,
  };
}

function GymStatusCard() {
  const navigation = useNavigation();
  const statusProps = describeGymStatus(useGymMode());
  return (
    <RowCard
      background="tintPurple"
      illustration={flexedBiceps}
      onPress={() => navigation.navigate('GymMode')}
      {...statusProps}
    />
  );
}

/** For Home: the locks that the phone can enforce. LockAlertCard reports those that it cannot. */
export function PlusStatusCards() {
  const isBlockerReady = useBlockerStatus() === 'ready';
  const hasBlock = useBlock().status === 'active';
  const hasBudget = useBudget().currentWeek !== null;
  const { isOn, isGymLocked } = useGymMode();
  const hasGymMode = isOn || isGymLocked;

  if (!hasBlock && !hasBudget && !hasGymMode) return <PlusInvitationCard />;
  if (!isBlockerReady) return null;
  return (
    <>
      {hasBlock && <BlockStatusCard />}
      {hasGymMode && <GymStatusCard />}
    </>
  );
}
