import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { showToast } from './ToastHost';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  outline: { border: 'text', foreground: 'text' },
  tonal: { background: 'background', foreground: 'text' },
  danger: { border: 'danger', foreground: 'danger' },
  text: { foreground: 'text' },
  link: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

/**
 * A pill button. While a promise returned by `onPress` is pending, it shows a spinner and ignores
 * further presses. A rejection that `onPress` does not handle is reported in a toast.
 */
export function Button({ label, icon, variant = 'primary', isCompact, onPress, style, ...touchableProps }) {
  const { colors } = useTheme();
  const [isBusy, setIsBusy] = useState(false);
  // Two presses can arrive before the render that shows isBusy.
  const isBusyRef = useRef(false);
  const { background, border, foreground } = VARIANTS[variant];

  async function handlePress() {
    if (isBusyRef.current) return;
    const result = onPress();
    if (!result?.then) return;

    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await result;
    } catch (error) {
      console.error(error);
      showToast('That didn’t work. Please try again.');
    }
    isBusyRef.current = false;
    setIsBusy(false);
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] ?? 'transparent' },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 17 : 20} color={foreground} />}
      <AppText variant={isCompact ? 'strong' : 'button'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
  },
  compact: { minHeight: SIZES.touchTarget, gap: 6, paddingHorizontal: 12, paddingVertical: 4 },
});
