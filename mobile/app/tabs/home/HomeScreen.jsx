import { formatDate, NIGHT_END_HOUR } from '@doughkeep/core/dates';
import { useIsFocused } from '@react-navigation/native';
import { LockAlertCard } from '@/app/block/LockAlertCard';
import { PlusStatusCards } from '@/app/block/PlusStatusCards';
import { BudgetLeadCard } from '@/app/budget/BudgetLeadCard';
import { PendingImportCard } from '@/app/import/PendingImportCard';
import { HungryCard } from '@/app/tabs/cook/HungryCard';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useAppStore } from '@/context/StoreContext';
import { useCelebrationRedirect } from '@/hooks/useCelebrationRedirect';
import { usePromptDates, useUndoableOrder } from '@/hooks/useCheckIns';
import { BackfillCard } from './BackfillCard';
import { CheckInCard } from './CheckInCard';
import { CleanDayCelebration } from './CleanDayCelebration';
import { EstimateRequiredCard } from './EstimateRequiredCard';
import { GoalProgressCard } from './GoalProgressCard';
import { OrderLoggedSheet } from './OrderLoggedSheet';
import { ReminderOfferCard } from './ReminderOfferCard';
import { StreakCard } from './StreakCard';

function getGreeting(hour) {
  if (hour < NIGHT_END_HOUR) return 'Still up?';
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Hello there' : 'Good evening';
}

export function HomeScreen({ navigation }) {
  const isFocused = useIsFocused();
  const today = useAppStore((state) => state.today);
  const hour = useAppStore((state) => state.now.getHours());
  const hasDailySpend = useAppStore((state) => state.profile.usual_daily_spend !== null);
  const celebratedDate = useAppStore((state) => state.celebratedDate);
  const { promptDate, backfillDate } = usePromptDates();
  const undoableOrder = useUndoableOrder();
  useCelebrationRedirect();

  const header = (
    <TabHeader title={getGreeting(hour)} caption={formatDate(today, 'longWithWeekday')}>
      <IconButton
        icon="stats-chart-outline"
        label="Your spending"
        onPress={() => navigation.navigate('Spending')}
      />
      <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </TabHeader>
  );

  return (
    <>
      <Screen header={header}>
        <LockAlertCard />
        <BudgetLeadCard />
        <StreakCard />
        {hasDailySpend ? <CheckInCard date={promptDate} /> : <EstimateRequiredCard />}
        {hasDailySpend && backfillDate && <BackfillCard date={backfillDate} />}
        <ReminderOfferCard />
        <PendingImportCard />
        <GoalProgressCard />
        <PlusStatusCards />
        <HungryCard />
      </Screen>
      {isFocused && undoableOrder && <OrderLoggedSheet key={undoableOrder.id} order={undoableOrder} />}
      {celebratedDate && <CleanDayCelebration key={celebratedDate} />}
    </>
  );
}
