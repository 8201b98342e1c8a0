import flexedBiceps from '@iconify-icons/fluent-emoji-flat/flexed-biceps';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import runningShoe from '@iconify-icons/fluent-emoji-flat/running-shoe';
import { useEffect } from 'react';
import { AdmitOrderButton } from '@/app/lock/AdmitOrderButton';
import { IntroductionCard } from '@/app/lock/IntroductionCard';
import { LockProblemCard } from '@/app/lock/LockProblemCard';
import { LOCK_PROBLEMS } from '@/app/lock/lockProblems';
import { SelectionCard } from '@/app/lock/SelectionCard';
import { PlusRequiredScreen } from '@/app/paywall/PlusRequiredScreen';
import { HungryCard } from '@/app/tabs/cook/HungryCard';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactList } from '@/components/FactList';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppStore } from '@/context/StoreContext';
import { useGymMode } from '@/hooks/useGymMode';
import { useBlockerStatus } from '@/hooks/useLock';
import { usePlusGate } from '@/hooks/usePlusGate';
import { GymControls } from './GymControls';
import { GymLockCard } from './GymLockCard';

const DESCRIPTION = 'Delivery apps lock for a few hours after you train, right when you’re hungriest.';

const GYM_MODE_TERMS = [
  {
    icon: 'lock-closed-outline',
    tint: 'background',
    title: 'A lock runs to its end',
    subtitle: 'Only “I ordered” lifts it, and that resets your streak.',
  },
  {
    icon: 'heart-outline',
    tint: 'background',
    title: 'Workouts stay on this phone',
    subtitle: 'We only look at when one ended.',
  },
];

function LeadCard() {
  const { isOn, isGymLocked } = useGymMode();
  const problem = LOCK_PROBLEMS[useBlockerStatus()];

  if (problem && (isOn || isGymLocked)) return <LockProblemCard problem={problem} />;
  if (isGymLocked) return <GymLockCard />;
  return (
    <IntroductionCard
      background="accent"
      illustration={flexedBiceps}
      title={'Train, then\neat at home'}
      message={DESCRIPTION}
    />
  );
}

export function GymModeScreen({ navigation }) {
  const { hasPlus } = usePlusGate();
  const { isOn, isGymLocked, hasLostAccess } = useGymMode();
  const syncWorkouts = useAppStore((state) => state.syncWorkouts);
  const disableGymMode = useAppStore((state) => state.disableGymMode);

  useEffect(() => {
    syncWorkouts();
  }, [syncWorkouts]);

  if (!hasPlus && !isGymLocked) {
    return (
      <PlusRequiredScreen
        featureName="Gym mode"
        message={DESCRIPTION}
        source={flexedBiceps}
        leftSource={runningShoe}
        rightSource={locked}
        background="tintPurple"
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Gym mode" onBack={navigation.goBack} />}
      footer={isGymLocked && <AdmitOrderButton />}
    >
      <LeadCard />
      {isGymLocked && <HungryCard />}
      {hasPlus ? (
        <GymControls />
      ) : (
        <Notice message="Plus has ended. This lock finishes, and no new one starts." />
      )}
      <SelectionCard />
      {!isOn && !isGymLocked && (
        <Card background="surface">
          <FactList facts={GYM_MODE_TERMS} />
        </Card>
      )}
      {hasLostAccess && <Button label="Stop using gym mode" variant="text" onPress={disableGymMode} />}
    </Screen>
  );
}
