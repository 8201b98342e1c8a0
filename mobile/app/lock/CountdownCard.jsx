import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Illustration } from '@/components/Illustration';
import { Column } from '@/components/Layout';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const MAX_RING_SIZE = 224;
const MAX_WINDOW_HEIGHT_RATIO = 0.27;
// The ring is drawn in a 100 by 100 view box.
const RING_PROPS = { cx: 50, cy: 50, r: 46, strokeWidth: 7.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

function ProgressRing({ progress, size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING_PROPS} stroke={colors.track} />
        <Circle
          {...RING_PROPS}
          stroke={colors.brand}
          strokeLinecap="round"
          strokeDasharray={[Math.max(progress * CIRCUMFERENCE, 1), CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

/** A lock that is in force: the remaining `figure` and its `unit`, in a ring filled to `progress` (0 to 1). */
export function CountdownCard({ illustration, progress, figure, unit, title, subtitle }) {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_RING_SIZE, Math.round(height * MAX_WINDOW_HEIGHT_RATIO));

  return (
    <Card background="brandGreen" style={styles.card}>
      <View accessible style={[styles.dial, { width: size, height: size, paddingHorizontal: size * 0.14 }]}>
        <ProgressRing progress={progress} size={size} />
        <Illustration source={illustration} size={size * 0.17} />
        <Figure size={size * 0.27} align="center">
          {figure}
        </Figure>
        <AppText variant="label" align="center" maxFontSizeMultiplier={1.2} style={styles.unit}>
          {unit}
        </AppText>
      </View>
      <Column gap={0}>
        <Heading align="center">{title}</Heading>
        <AppText variant="label" align="center">
          {subtitle}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card, paddingVertical: 24 },
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
  unit: { marginTop: -8, marginBottom: 6 },
});
