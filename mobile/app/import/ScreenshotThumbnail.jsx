import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/context/ThemeContext';
import { useScreenshotUri } from '@/hooks/useScreenshotUri';

export function ScreenshotThumbnail({ requestId, width = 44 }) {
  const { colors } = useTheme();
  const uri = useScreenshotUri(requestId);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {uri ? (
        // "resize" makes Android decode a small bitmap instead of the whole screenshot.
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 0.66,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 10,
    overflow: 'hidden',
  },
});
