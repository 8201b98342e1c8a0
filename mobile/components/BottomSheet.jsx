import { useState } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { EqualRow, Row } from './Layout';
import { SheetModal } from './SheetModal';
import { useSheetMotion } from './useSheetMotion';

function DiscardPrompt({ onKeep, onDiscard }) {
  return (
    <>
      <AppText role="alert" variant="strong" align="center">
        Throw away your changes?
      </AppText>
      <EqualRow>
        <Button label="Discard" variant="danger" onPress={onDiscard} />
        <Button label="Keep editing" onPress={onKeep} />
      </EqualRow>
    </>
  );
}

/**
 * A modal sheet, open for as long as it is mounted. The backdrop, the close button, a downward drag
 * and Android's back button call `onClose`, after a question if the sheet `hasUnsavedChanges`.
 * A sheet opened from a sheet must be rendered inside it.
 */
export function BottomSheet({ title, footer, hasUnsavedChanges, isScrollable = true, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  const { dragGesture, sheetStyle, backdropStyle } = useSheetMotion(requestClose);
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };

  return (
    <SheetModal label={title} onRequestClose={requestClose}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={{ flexGrow: 1, minHeight: insets.top + SPACING.gap }}
          onPress={requestClose}
        />
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            colorStyle,
            { paddingBottom: insets.bottom },
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.track }]} />
              <Row justify="space-between">
                <Heading variant="title">{title}</Heading>
                <IconButton icon="close" label="Close" onPress={requestClose} />
              </Row>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          <View style={styles.footer}>
            {isConfirmingDiscard ? (
              <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
            ) : (
              footer
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  fullHeight: { height: '100%' },
  header: { gap: 6, paddingHorizontal: SPACING.page, paddingVertical: 10 },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: RADII.pill },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
  footer: { gap: 8, paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
});
