import { findNextMilestone } from '@doughkeep/core/checkIns';
import { addDaysToDate, formatDate } from '@doughkeep/core/dates';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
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

/** The links that amend an answer: that of `date`, and a "No" of the date before while it is yesterday. */
function LogOrderLinks({ date, isAnswered }) {
  const previousDate = addDaysToDate(date, -1);
  const isToday = useAppStore((state) => state.today === date);
  const canAmendYesterday = useCheckIn(previousDate)?.ordered === false && isToday;
  const logOrder = useAppStore((state) => state.logOrder);
  // Answering the card below moves a link to where the second press of a double tap would land.
  const isDisabled = useAppStore((state) => state.celebratedDate === previousDate);
  if (!isAnswered && !canAmendYesterday) return null;

  const linkProps = { variant: 'link', isCompact: true, isDisabled, style: styles.link };
  return (
    <Row gap={0} wrap style={styles.links}>
      {isAnswered && <Button label="Log an order" onPress={() => logOrder(date)} {...linkProps} />}
      {canAmendYesterday && (
        <Button
          label={isAnswered ? 'Log one for yesterday' : 'Log an order for yesterday'}
          onPress={() => logOrder(previousDate)}
          {...linkProps}
        />
      )}
    </Row>
  );
}

/** The main question of Home. `date` is today, or yesterday in the first hours after midnight. */
export function CheckInCard({ date }) {
  const checkIn = useCheckIn(date);
  const { title, message } = useCardText(date, checkIn);

  return (
    <Card>
      <Column gap={2}>
        <Heading>{title}</Heading>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </Column>
      <AnswerButtons date={date} />
      <LogOrderLinks date={date} isAnswered={checkIn !== null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -6, marginBottom: -10 },
  link: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
});
