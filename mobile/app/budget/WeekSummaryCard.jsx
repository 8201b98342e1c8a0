import { countDaysBetween } from '@doughkeep/core/dates';
import { formatCount } from '@doughkeep/core/text';
import checkMarkButton from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import moneyWithWings from '@iconify-icons/fluent-emoji-flat/money-with-wings';
import warning from '@iconify-icons/fluent-emoji-flat/warning';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useTheme } from '@/context/ThemeContext';
import { useMoney } from '@/hooks/useMoney';

const STATUS_STYLES = {
  within: { background: 'accent', barColor: 'primary', illustration: checkMarkButton, label: 'On track' },
  warning: { background: 'tintOrange', barColor: 'warning', illustration: warning, label: 'Nearly spent' },
  over: { background: 'tintRed', barColor: 'danger', illustration: moneyWithWings, label: 'Over budget' },
};

/** What is spent and left of the current budget `week`. The children form a row under a divider. */
export function WeekSummaryCard({ week, onPress, children }) {
  const { colors } = useTheme();
  const { formatAmount } = useMoney();
  const today = useAppStore((state) => state.today);
  const { background, barColor, illustration, label } = STATUS_STYLES[week.status];
  const remainingDayCount = countDaysBetween(today, week.endDate) + 1;

  return (
    <Card background={background} style={styles.card} onPress={onPress}>
      <Column gap={0}>
        <Row gap={4} justify="space-between" wrap>
          <AppText variant="label">{week.remaining < 0 ? 'Over by' : 'Left this week'}</AppText>
          <Badge label={label} illustration={illustration} />
        </Row>
        <Figure size={42}>{formatAmount(Math.abs(week.remaining))}</Figure>
      </Column>
      <ProgressBar progress={week.spent / week.budget} label="Budget spent" color={barColor} height={12} />
      <Row gap={4} justify="space-between" wrap>
        <AppText variant="captionStrong">{`${formatAmount(week.spent)} of ${formatAmount(week.budget)} spent`}</AppText>
        <AppText variant="caption">
          {remainingDayCount === 1 ? 'Last day' : `${formatCount(remainingDayCount, 'day')} to go`}
        </AppText>
      </Row>
      {children && (
        <Row gap={8} style={[styles.footer, { borderColor: colors.track }]}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: SPACING.page },
  footer: { marginTop: 4, paddingTop: 12, borderTopWidth: 1 },
});
