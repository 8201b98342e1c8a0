import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Chip } from './Chip';

/**
 * One choice among `options` (`[{value, label}]`). The chips fill the row, or scroll through the
 * `parentPadding` on each side when they overflow it.
 */
export function ChipRow({ options, value, parentPadding = SPACING.page, onChange }) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {options.map((option) => (
        <View key={option.value} style={styles.option}>
          <Chip
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { flexGrow: 1, gap: 6 },
  option: { flexGrow: 1 },
});
