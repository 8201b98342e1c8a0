import { formatNumber } from '@doughkeep/core/money';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { LIGHT_COLORS, RADII } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useMoney } from '@/hooks/useMoney';

function describeGuess({ percent, direction }, locale) {
  return direction === 'exact'
    ? 'Your guess was spot on'
    : `Your guess was ${formatNumber(percent, locale)}% off`;
}

const GUESS_LABELS = { low: 'You guessed low', high: 'You guessed high', exact: 'You guessed' };

/** Unlike ProgressBar, the bar has no animation of its own, so it stays in step with the count-up. */
function AmountBar({ label, amountText, fraction, color }) {
  return (
    <Column gap={4} accessible>
      <Row justify="space-between" gap={0} wrap>
        <AppText variant="label">{label}</AppText>
        <AppText variant="strong">{amountText}</AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: LIGHT_COLORS[color] }]} />
      </View>
    </Column>
  );
}

/** Compares the guess with the total as `progress` rises, and states the error once it reaches 1. */
export function GuessCard({ guess, summary, progress, countedText }) {
  const { formatAmount } = useMoney();
  const locale = useAppStore((state) => state.locale);
  const isFinished = progress === 1;
  const maxAmount = Math.max(guess.amount, summary.total);

  return (
    <Card background="background">
      <Heading aria-live="polite">
        {isFinished ? describeGuess(guess, locale) : 'How close were you?'}
      </Heading>
      <AmountBar
        label={isFinished ? GUESS_LABELS[guess.direction] : 'You guessed'}
        amountText={formatAmount(guess.amount)}
        fraction={guess.amount / maxAmount}
        color="accent"
      />
      <AmountBar
        label={summary.estimated ? 'Your estimate' : 'You spent'}
        amountText={countedText}
        fraction={(summary.total * progress) / maxAmount}
        color="primary"
      />
      {guess.direction === 'high' && summary.estimated === null && (
        <AppText variant="caption" color="textMuted">
          Only the orders you’ve added count.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, backgroundColor: LIGHT_COLORS.surface },
  fill: { height: 14, minWidth: 14, borderRadius: RADII.pill },
});
