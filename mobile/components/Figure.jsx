import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FONTS } from '@/constants/theme';
import { AppText } from './AppText';

// The width of a Poppins Bold digit, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.64;
// Small figures follow the system's text size up to this size. Larger ones are legible already.
const MAX_SCALED_SIZE = 36;

/**
 * A large one-line figure that fills its parent's width and shrinks from `size` to fit it.
 * An animated figure passes its final text as `sizingText`, so that its size stays constant.
 */
export function Figure({ children, sizingText = String(children), size = 36, style, ...textProps }) {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const scaledSize = Math.max(size, Math.min(size * fontScale, MAX_SCALED_SIZE));
  const fittedSize = Math.floor(width / (sizingText.length * CHARACTER_WIDTH_RATIO));
  const fontSize = fittedSize > 0 ? Math.min(scaledSize, fittedSize) : scaledSize;

  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <AppText
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: fontSize * 1.3, letterSpacing: -fontSize / 50 }, style]}
        {...textProps}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  text: { fontFamily: FONTS.heading },
});
