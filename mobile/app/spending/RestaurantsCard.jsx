import { formatCount } from '@doughkeep/core/text';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { getTint } from '@/constants/theme';
import { useMoney } from '@/hooks/useMoney';

const TOP_RESTAURANT_COUNT = 5;

export function RestaurantsCard({ restaurants }) {
  const { formatRoundedAmount } = useMoney();
  return (
    <Card>
      <Heading>Top restaurants</Heading>
      {restaurants.slice(0, TOP_RESTAURANT_COUNT).map(({ name, orderCount, total, percent }, index) => (
        <Row key={name} accessible>
          <Badge label={index + 1} background={getTint(index)} style={styles.rank} />
          <Column flex={1} gap={2}>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatCount(orderCount, 'order')} · {formatRoundedAmount(total)}
            </AppText>
          </Column>
          <AppText variant="strong">{percent}%</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: { alignSelf: 'center', justifyContent: 'center', minWidth: 34, minHeight: 34 },
});
