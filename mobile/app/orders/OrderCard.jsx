import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';
import { useMoney } from '@/hooks/useMoney';
import { getOrderTitle } from './orderText';

const MIN_TITLE_WIDTH = 110;

/**
 * An order's cuisine, restaurant, total and `details`. The total moves to its own line when it would
 * squeeze the restaurant.
 */
export function OrderCard({ order, details, background, onPress }) {
  const { formatAmount } = useMoney();
  const { fontScale } = useWindowDimensions();

  return (
    <Card background={background} style={styles.card} onPress={onPress}>
      <Row>
        <IllustrationDisc source={getCuisineIllustration(order.cuisine)} />
        <Column flex={1} gap={2}>
          <Row gap={2} align="flex-start" wrap>
            <AppText
              variant="strong"
              numberOfLines={2}
              style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
            >
              {getOrderTitle(order)}
            </AppText>
            {order.total !== null && <AppText variant="button">{formatAmount(order.total)}</AppText>}
          </Row>
          {details !== '' && (
            <AppText variant="caption" color="textMuted">
              {details}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 13, paddingHorizontal: 14 },
  title: { flexGrow: 1, paddingRight: 8 },
});
