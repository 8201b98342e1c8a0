import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useMoney } from '@/hooks/useMoney';
import { LegendRow } from './LegendRow';

/** How the itemized orders of a FeeSummary split into food, fees and tips. */
export function FeeBreakdown({ fees }) {
  const { colors } = useTheme();
  const { formatAmount } = useMoney();
  const parts = [
    { label: 'Food', amount: fees.itemizedFoodAmount, color: 'primary' },
    { label: 'Fees', amount: fees.fees, color: 'brand' },
    { label: 'Tips', amount: fees.tips, color: 'violet' },
  ].filter(({ amount }) => amount > 0);

  return (
    <Column gap={8}>
      <Row gap={2} align="stretch" style={styles.bar}>
        {parts.map(({ label, amount, color }) => (
          <View key={label} style={{ flex: amount, backgroundColor: colors[color] }} />
        ))}
      </Row>
      {parts.map(({ label, amount, color }) => (
        <LegendRow key={label} color={color} label={label} value={formatAmount(amount)} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 16, marginBottom: 4, borderRadius: RADII.pill, overflow: 'hidden' },
});
