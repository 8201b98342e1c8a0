import { formatDate } from '@doughkeep/core/dates';
import { formatCount } from '@doughkeep/core/text';
import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { useMoney } from '@/hooks/useMoney';

function describeBasis(basis, formatAmount) {
  const daysText = formatCount(Math.round(basis.day_count), 'day');
  if (basis.source === 'estimate') {
    return `That’s your ${formatAmount(basis.total)} estimate, spread over its ${daysText}.`;
  }
  const dateText = formatDate(basis.calculated_on, 'shortWithYear');
  return `That’s ${formatAmount(basis.total)} of orders, spread over the ${daysText} up to ${dateText}.`;
}

/** The usual daily spend and how it was calculated, or the step that would supply it. */
export function DailySpendCard() {
  const navigation = useNavigation();
  const dailySpend = useAppStore((state) => state.profile.usual_daily_spend);
  const basis = useAppStore((state) => state.dailySpendBasis);
  const isHistoryUnconfirmed = useAppStore((state) => state.historyStatus === 'unconfirmed');
  const { formatAmount } = useMoney();

  return (
    <Card background="accent">
      <Row>
        <Column flex={1} gap={0} accessible>
          <AppText variant="label">Your usual daily spend</AppText>
          <Figure size={32}>{dailySpend === null ? 'Not set yet' : formatAmount(dailySpend)}</Figure>
        </Column>
        <IllustrationDisc source={moneyBag} size={56} />
      </Row>
      <Column gap={4}>
        {basis && <AppText variant="strong">{describeBasis(basis, formatAmount)}</AppText>}
        <AppText variant="caption">
          {dailySpend === null
            ? 'Check-ins need it to count the money you keep.'
            : 'Every clean day keeps this much. It only changes when you import orders or redo the estimate.'}
        </AppText>
      </Column>
      {isHistoryUnconfirmed && (
        <Button
          label="Work it out from my orders"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('WholeHistory')}
        />
      )}
      {dailySpend === null && (
        <Button
          label="Estimate it"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('Estimate')}
        />
      )}
    </Card>
  );
}
