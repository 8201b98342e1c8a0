import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** A decorative picture. `source` is a single import from @iconify-icons/fluent-emoji-flat. */
export const Illustration = memo(function Illustration({ source, size, style }) {
  const xml = `<svg viewBox="0 0 ${source.width} ${source.height}">${source.body}</svg>`;
  return (
    <View aria-hidden style={style}>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
});

/** An illustration centered on a disc of diameter `size`. */
export function IllustrationDisc({ source, size = 44, background = 'disc', style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }, style]}>
      <Illustration source={source} size={Math.round(size * 0.62)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
