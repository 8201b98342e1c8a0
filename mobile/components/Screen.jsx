import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { ADD_BUTTON_SIZE } from './AddButton';
import { FormScrollView } from './FormScrollView';
import { useHasLargeText } from './useHasLargeText';

/** The page padding and gap, also for the `contentContainerStyle` of a screen's own list. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.gap,
  paddingHorizontal: SPACING.page,
  paddingTop: 4,
  paddingBottom: SPACING.page,
};

/**
 * A page that keeps clear of the system bars and the keyboard. Its content scrolls between a fixed
 * `header` and `footer`. A screen with its own list or pager sets `isScrollable` to false.
 */
export function Screen({
  background = 'background',
  header,
  footer,
  overlay,
  isScrollable = true,
  refreshControl,
  children,
}) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const footerBorderColor = background === 'background' ? colors.border : 'transparent';
  // With large text, a fixed footer would leave the content too little room.
  const isFooterScrolling = useHasLargeText() && isScrollable;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors[background], paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {/* Android draws edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={[SCREEN_CONTENT_STYLE, overlay && styles.overlayClearance]}
            refreshControl={refreshControl}
          >
            {children}
            {isFooterScrolling && <View style={styles.scrollingFooter}>{footer}</View>}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && !isFooterScrolling && (
          <View style={[styles.footer, { borderColor: footerBorderColor }]}>{footer}</View>
        )}
        {overlay}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A full-bleed yellow ("brand") or aqua ("accent") page, which uses the light tokens in both schemes. */
export function BrandScreen({ background = 'brand', ...screenProps }) {
  return (
    <ThemeProvider scheme="light">
      <Screen background={background} {...screenProps} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlayClearance: { paddingBottom: ADD_BUTTON_SIZE + 2 * SPACING.page },
  scrollingFooter: { gap: 8, marginTop: 'auto' },
  footer: {
    gap: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
  },
});
