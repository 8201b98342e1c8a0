import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { memo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { OrderRow } from '@/app/orders/OrderRow';
import { AppText, Heading } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { StateMessage } from '@/components/StateMessage';
import { getTint, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useMoney } from '@/hooks/useMoney';

function MonthHeader({ title, total }) {
  const { colors } = useTheme();
  const { formatAmount } = useMoney();
  return (
    <Row justify="space-between" wrap style={[styles.header, { backgroundColor: colors.background }]}>
      <Heading>{title}</Heading>
      <AppText variant="label" color="textMuted">
        {formatAmount(total)}
      </AppText>
    </Row>
  );
}

// SectionList renders every mounted row again as its window moves.
const OrderListItem = memo(function OrderListItem({ order, background, onSelectOrder }) {
  return (
    <View style={styles.item}>
      <OrderRow order={order} background={background} onPress={() => onSelectOrder(order)} />
    </View>
  );
});

/** The virtualized list of the `sections` from useOrderSearch. */
export function OrderList({ sections, onSelectOrder }) {
  return (
    <SectionList
      sections={sections}
      keyExtractor={(order) => order.id}
      renderSectionHeader={({ section }) => <MonthHeader title={section.title} total={section.total} />}
      renderItem={({ item, index }) => (
        <OrderListItem order={item} background={getTint(index)} onSelectOrder={onSelectOrder} />
      )}
      ListEmptyComponent={
        <StateMessage
          source={magnifyingGlass}
          title="No match"
          message="Try a restaurant, cuisine, month or total."
        />
      }
      stickySectionHeadersEnabled
      initialNumToRender={16}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
  header: { rowGap: 0, paddingVertical: 10 },
  item: { paddingBottom: 8 },
});
