import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import unlocked from '@iconify-icons/fluent-emoji-flat/unlocked';
import { useNavigation } from '@react-navigation/native';
import { LOCK_PROBLEMS } from '@/app/lock/lockProblems';
import { RowCard } from '@/components/RowCard';
import { useBlock } from '@/hooks/useBlock';
import { useGymMode } from '@/hooks/useGymMode';
import { useBlockerStatus, useIsLocked } from '@/hooks/useLock';

/** For the top of Home: a lock that the phone cannot enforce, or a block that has just been completed. */
export function LockAlertCard() {
  const navigation = useNavigation();
  const { block, status } = useBlock();
  const isLocked = useIsLocked();
  const isGymModeOn = useGymMode().isOn;
  const problem = LOCK_PROBLEMS[useBlockerStatus()];

  if (problem && (isLocked || isGymModeOn)) {
    return (
      <RowCard
        background="tintRed"
        illustration={unlocked}
        title={problem.title}
        subtitle={`${status === 'active' ? 'Your block' : 'Gym mode'} isn’t working. Tap to fix it.`}
        onPress={() => navigation.navigate(status === 'active' ? 'Block' : 'GymMode')}
      />
    );
  }

  if (status !== 'completed') return null;
  return (
    <RowCard
      background="tintGreen"
      illustration={trophy}
      title={`You finished your ${block.length_days}-day block`}
      subtitle="See how it went."
      onPress={() => navigation.navigate('Block')}
    />
  );
}
