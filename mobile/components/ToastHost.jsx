import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';

/** Shows a short notice and reads it to screen readers. */
export function showToast(message) {
  // A toast appears in the topmost host. Deferring it lets a closing sheet unmount its host first.
  setTimeout(() => Toast.show({ type: 'notice', text1: message }));
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.toast, { backgroundColor: colors.text }]}>
      <AppText variant="strong" color="background" align="center">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  notice: ({ text1, isVisible }) => (isVisible ? <ToastMessage message={text1} /> : null),
};

/** Draws toasts. The app has one host, and each sheet has another because a Modal covers the app's. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="notice" config={TOAST_CONFIG} topOffset={insets.top + SPACING.gap} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACING.page,
    paddingHorizontal: 20,
    paddingVertical: 13,
    borderRadius: RADII.sheet,
    boxShadow: '0 6px 20px rgba(8, 14, 10, 0.25)',
  },
});
