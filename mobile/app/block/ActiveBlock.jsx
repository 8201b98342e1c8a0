import { formatInstant, formatInstantDay } from '@doughkeep/core/dates';
import { countBlockDays } from '@doughkeep/core/locks';
import { formatCount, pluralizeNoun } from '@doughkeep/core/text';
import hourglassNotDone from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import { useNavigation } from '@react-navigation/native';
import { AdmitOrderButton } from '@/app/lock/AdmitOrderButton';
import { CountdownCard } from '@/app/lock/CountdownCard';
import { LockProblemCard } from '@/app/lock/LockProblemCard';
import { LOCK_PROBLEMS } from '@/app/lock/lockProblems';
import { HungryCard } from '@/app/tabs/cook/HungryCard';
import { Notice } from '@/components/Notice';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useBlock } from '@/hooks/useBlock';
import { useBlockerStatus } from '@/hooks/useLock';
import { usePlusGate } from '@/hooks/usePlusGate';
import { ExtendBlockButton } from './ExtendBlockButton';
import { SelectionTiles } from './SelectionTiles';

export function ActiveBlock() {
  const navigation = useNavigation();
  const { block, now } = useBlock();
  const { hasPlus } = usePlusGate();
  const blockerStatus = useBlockerStatus();

  const problem = LOCK_PROBLEMS[blockerStatus];
  const isEnforced = blockerStatus === 'ready';
  const { elapsedDayCount, remainingDayCount } = countBlockDays(block, now);
  const endText =
    remainingDayCount > 1 ? formatInstantDay(block.ends_at, now) : formatInstant(block.ends_at, now);

  return (
    <Screen
      header={<ScreenHeader title="Your block" onBack={navigation.goBack} />}
      footer={<AdmitOrderButton />}
    >
      {problem ? (
        <>
          <LockProblemCard problem={problem} />
          <RowCard
            illustration={hourglassNotDone}
            title={`${formatCount(remainingDayCount, 'day')} left of ${block.length_days}`}
            subtitle={`Still ends ${endText}`}
          />
        </>
      ) : (
        <CountdownCard
          illustration={locked}
          progress={elapsedDayCount / block.length_days}
          figure={remainingDayCount}
          unit={`${pluralizeNoun(remainingDayCount, 'day')} left`}
          title={
            elapsedDayCount === 0
              ? 'Day one starts now'
              : `${elapsedDayCount} of ${block.length_days} days done`
          }
          subtitle={`Opens again ${endText}`}
        />
      )}
      {isEnforced && <SelectionTiles />}
      <HungryCard />
      {isEnforced && <ExtendBlockButton />}
      {!hasPlus && <Notice message="Plus has ended, and this block runs to its last day." />}
    </Screen>
  );
}
