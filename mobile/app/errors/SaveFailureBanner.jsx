import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { RowText } from '@/components/RowText';
import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useTheme } from '@/context/ThemeContext';

/** Stays under every screen for as long as the state in memory is not saved. */
export function SaveFailureBanner() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useAppStore((state) => state.hasSaveFailed);
  const saveState = useAppStore((state) => state.saveState);

  if (!hasSaveFailed) return null;

  return (
    <Row
      role="alert"
      aria-live="assertive"
      style={[styles.banner, { backgroundColor: colors.tintRed, paddingBottom: insets.bottom + SPACING.gap }]}
    >
      <RowText title="Your last change isn’t saved" subtitle="Free up some space on your phone." />
      <Button label="Try again" isCompact onPress={saveState} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.page, paddingTop: SPACING.gap },
});
