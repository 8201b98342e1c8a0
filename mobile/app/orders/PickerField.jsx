import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Looks like a TextField, and opens a sheet in which to choose its value. */
export function PickerField({ label, valueText, illustration, isDisabled, onPress }) {
  const { colors } = useTheme();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      isDisabled={isDisabled}
      style={[styles.box, { backgroundColor: colors.surface }]}
      onPress={handlePress}
    >
      <Row justify="space-between">
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <Icon name={isDisabled ? 'lock-closed' : 'chevron-down'} size={14} color="textMuted" />
      </Row>
      <Row gap={8} style={styles.value}>
        {illustration && <Illustration source={illustration} size={22} />}
        <AppText variant="button" maxFontSizeMultiplier={1.5}>
          {valueText}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 16, paddingRight: 12, paddingTop: 11, paddingBottom: 7, borderRadius: RADII.field },
  value: { minHeight: 32 },
});
