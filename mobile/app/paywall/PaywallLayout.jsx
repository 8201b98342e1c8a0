import locked from '@iconify-icons/fluent-emoji-flat/locked';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Heading } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { useHasLargeText } from '@/components/useHasLargeText';
import { RADII, SPACING } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';

function Headline({ variant }) {
  return (
    <Heading variant={variant} maxFontSizeMultiplier={1.1}>
      Make it stick with{' '}
      <AppText variant={variant} color="primary" maxFontSizeMultiplier={1.1}>
        Plus
      </AppText>
    </Heading>
  );
}

function PaywallHeader({ isCompact, onClose }) {
  const closeButton = <IconButton icon="close" label="Close" background="track" onPress={onClose} />;
  return (
    <Row align={isCompact ? 'center' : 'flex-end'} gap={isCompact ? SPACING.gap : 4} style={styles.header}>
      {isCompact && closeButton}
      <Column flex={1} gap={10}>
        {!isCompact && closeButton}
        <Headline variant={isCompact ? 'title' : 'display'} />
      </Column>
      <IllustrationDisc source={locked} size={isCompact ? 56 : 108} style={styles.illustration} />
    </Row>
  );
}

/** A yellow header above a panel that follows the color scheme. With large text, the `footer` scrolls too. */
export function PaywallLayout({ isCompact, footer, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.page, { backgroundColor: colors.brand, paddingTop: insets.top }]}>
      <StatusBar style="dark" />
      <ThemeProvider scheme="light">
        <PaywallHeader isCompact={isCompact} onClose={onClose} />
      </ThemeProvider>
      <View style={[styles.panel, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}>
          {children}
          {hasLargeText && <View>{footer}</View>}
        </ScrollView>
        {!hasLargeText && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingHorizontal: SPACING.page, paddingTop: 8, paddingBottom: 14 },
  illustration: { transform: [{ rotate: '10deg' }] },
  panel: { flex: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, overflow: 'hidden' },
  content: { justifyContent: 'space-between', gap: SPACING.card, paddingTop: SPACING.page, paddingBottom: 4 },
  footer: { paddingHorizontal: SPACING.page, paddingTop: 8 },
});
