import { findNextMilestone } from '@doughkeep/core/checkIns';
import { addDaysToDate, formatDate } from '@doughkeep/core/dates';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { useCheckIn } from '@/hooks/useCheckIns';
import { useMoney } from '@/hooks/useMoney';
import { useStreak } from '@/hooks/useStreak';
import { AnswerButtons } from './AnswerButtons';

function useCardText(date, checkIn) {
  const { formatAmount } = useMoney();
  const isToday = useAppStore((state) => state.today === date);
  const dailySpend = useAppStore((state) => state.profile.usual_daily_spend);
  const nextMilestone = findNextMilestone(useStreak().clean_days);

  if (checkIn?.ordered) return { title: 'Order logged', message: 'It happens. Every day is a fresh start.' };
  if (checkIn) {
    const encouragement = nextMilestone ? `Next stop: ${nextMilestone} days.` : 'Nicely done.';
    return {
      title: 'That’s a clean day',
      message: `${formatAmount(checkIn.credited_amount)} stays with you. ${encouragement}`,
    };
  }
  if (isToday) {
    return {
      title: 'Did you order today?',
      message: `A day without delivery keeps ${formatAmount(dailySpend)}.`,
    };
  }
  return {
    title: 'Did you order yesterday?',
    message: `It’s past midnight, so let’s finish ${formatDate(date, 'weekday')} first.`,
  };
}

function LogOrderButton({ label, date, isDisabled }) {
  const logOrder = useAppStore((state) => state.logOrder);
  return (
    <Button
      label={label}
      variant="link"
      isCompact
      isDisabled={isDisabled}
      style={styles.link}
      onPress={() => logOrder(date)}
    />
  );
}

/** The main question of Home. `date` is today, or yesterday in the first hours after midnight. */
export function CheckInCard({ date }) {
  const yesterday = addDaysToDate(
    useAppStore((state) => state.today),
    -1,
  );
  const checkIn = useCheckIn(date);
  const wasYesterdayClean = useCheckIn(yesterday)?.ordered === false;
  const { title, message } = useCardText(date, checkIn);
  // Answering the card below moves the link to where the second press of a double tap would land.
  const isBackfilling = useAppStore((state) => state.celebratedDate === addDaysToDate(date, -1));

  return (
    <Card>
      <Column gap={2}>
        <Heading>{title}</Heading>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </Column>
      <AnswerButtons date={date} />
      {checkIn && <LogOrderButton label="Log an order" date={date} isDisabled={isBackfilling} />}
      {!checkIn && wasYesterdayClean && (
        <LogOrderButton label="Log an order for yesterday" date={yesterday} isDisabled={isBackfilling} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -6, marginBottom: -10 },
});
