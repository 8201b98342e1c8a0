import { calculateEstimatedDailySpend } from '@doughkeep/core/dailySpend';
import { calculateEstimateTotal, calculateYearlySpend } from '@doughkeep/core/estimate';
import { CURRENCIES } from '@doughkeep/core/money';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { SPACING } from '@/constants/theme';
import { useMoney } from '@/hooks/useMoney';
import { useSumFormatter } from '@/hooks/useSumFormatter';
import { useIsShortWindow } from '../useIsShortWindow';

// The card does not scroll, so larger text would leave no room for a field above the keyboard.
const MAX_FONT_SCALE = 1.2;

/** The live result: the total or the daily spend. */
export function EstimatePreview({ estimate, isForDailySpend }) {
  const { currency, formatRoundedAmount } = useMoney();
  const formatSum = useSumFormatter();
  const isShortWindow = useIsShortWindow();
  const calculateResult = isForDailySpend ? calculateEstimatedDailySpend : calculateEstimateTotal;

  return (
    <Card
      background="brandGreen"
      accessible
      aria-live="polite"
      style={[styles.card, isShortWindow && styles.shortCard]}
    >
      <AppText
        variant={isShortWindow ? 'captionStrong' : 'label'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {isForDailySpend ? 'A day without delivery keeps' : 'You’ve spent about'}
      </AppText>
      <Figure size={isShortWindow ? 28 : 52} color="brand" align="center">
        {estimate ? formatSum(calculateResult(estimate)) : `${CURRENCIES[currency].symbol}???`}
      </Figure>
      <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {estimate
          ? `That’s ${formatRoundedAmount(calculateYearlySpend(estimate))} a year.`
          : 'Three rough answers will tell us.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginHorizontal: SPACING.page, marginBottom: 8 },
  shortCard: { paddingVertical: 8 },
});
