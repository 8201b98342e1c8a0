import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/BottomSheet';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const PHONE_ASPECT_RATIO = 9 / 19.5;

/** Shows a whole screenshot at the width of the sheet, however tall it is. */
export function ScreenshotSheet({ uri, onClose }) {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(PHONE_ASPECT_RATIO);

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  return (
    <BottomSheet title="Your screenshot" onClose={onClose}>
      <Image
        accessible
        aria-label="The screenshot that this order was read from"
        source={{ uri }}
        style={[styles.image, { aspectRatio, borderColor: colors.border }]}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderWidth: 1, borderRadius: RADII.card },
});
