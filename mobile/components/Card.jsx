import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { Touchable } from './Touchable';

// These backgrounds are the same in both schemes, so their content needs a fixed scheme too.
const FIXED_SCHEMES = { brand: 'light', brandGreen: 'dark' };

/** A rounded container: filled with a `background` color token, or outlined without one. */
export function Card({ background, onPress, style, children, ...containerProps }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const scheme = FIXED_SCHEMES[background];
  const fillStyle = background
    ? { backgroundColor: colors[background] }
    : { borderWidth: 1, borderColor: colors.border };

  return (
    <Container onPress={onPress} style={[styles.card, fillStyle, style]} {...containerProps}>
      {scheme ? <ThemeProvider scheme={scheme}>{children}</ThemeProvider> : children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: SPACING.card, borderRadius: RADII.card, overflow: 'hidden' },
});
