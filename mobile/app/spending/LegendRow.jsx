import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** One entry of a chart's legend: a dot in an optional theme `color` token, a label and a value. */
export function LegendRow({ color, label, value }) {
  const { colors } = useTheme();
  return (
    <Row gap={8} accessible>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  label: { flexGrow: 1 },
  value: { flexShrink: 0 },
});
