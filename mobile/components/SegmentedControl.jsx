import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** Switches between views. `options` is `[{value, label}]`. */
export function SegmentedControl({ options, value, onChange }) {
  const { colors, isDark } = useTheme();
  const selectedStyle = { backgroundColor: isDark ? colors.border : colors.background };

  return (
    <Row role="tablist" gap={0} align="stretch" style={[styles.track, { backgroundColor: colors.surface }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && selectedStyle]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant={isSelected ? 'strong' : 'label'}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADII.pill },
  segment: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', borderRadius: RADII.pill },
});
