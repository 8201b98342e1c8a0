import { formatCount } from '@doughkeep/core/text';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useCheckIn, useLifetimeMoneyKept } from '@/hooks/useCheckIns';
import { useMoney } from '@/hooks/useMoney';
import { useStreak } from '@/hooks/useStreak';
import { WeekStrip } from './WeekStrip';

const SHORT_FIGURE_LENGTH = 9;
const NARROW_WINDOW_WIDTH = 360;

/** The illustration gives up width to a long figure, and on a narrow screen. */
function getIllustrationSize(figureText, windowWidth) {
  if (figureText.length > SHORT_FIGURE_LENGTH) return 52;
  return windowWidth < NARROW_WINDOW_WIDTH ? 76 : 96;
}

/** The credit of the "No" that is being celebrated. */
function CreditBadge() {
  const { formatAmount } = useMoney();
  const checkIn = useCheckIn(useAppStore((state) => state.celebratedDate));
  if (checkIn === null) return null;

  return (
    <Animated.View entering={ZoomIn} style={styles.credit}>
      <Badge label={`+${formatAmount(checkIn.credited_amount)}`} background="brandGreen" color="white" />
    </Animated.View>
  );
}

export function StreakCard() {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { formatAmount } = useMoney();
  const { clean_days: cleanDays, money_kept: moneyKept } = useStreak();
  const lifetimeMoneyKept = useLifetimeMoneyKept();
  const moneyKeptText = formatAmount(moneyKept);

  return (
    <Card background="brand" style={styles.card}>
      <Row align="flex-start">
        <Column flex={1} gap={2}>
          <AppText variant="label">Money kept</AppText>
          <Figure size={46}>{moneyKeptText}</Figure>
          <Badge label={formatCount(cleanDays, 'clean day')} illustration={cleanDays > 0 ? fire : seedling} />
        </Column>
        <IllustrationDisc source={moneyBag} size={getIllustrationSize(moneyKeptText, width)} />
        <CreditBadge />
      </Row>
      <WeekStrip onPress={() => navigation.navigate('Spending', { tab: 'calendar' })} />
      {lifetimeMoneyKept > moneyKept && (
        <AppText variant="caption">
          You’ve kept <AppText variant="captionStrong">{formatAmount(lifetimeMoneyKept)}</AppText> since you
          started.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: SPACING.page, paddingBottom: SPACING.card },
  credit: { position: 'absolute', top: -8, right: -8 },
});
