import cameraWithFlash from '@iconify-icons/fluent-emoji-flat/camera-with-flash';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-right';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { LIGHT_COLORS, RADII } from '@/constants/theme';
import { ThemeProvider } from '@/context/ThemeContext';

const SKETCHED_ORDERS = [
  { source: pizza, tint: 'tintRed', nameWidth: '90%' },
  { source: sushi, tint: 'tintBlue', nameWidth: '68%' },
  { source: taco, tint: 'tintOrange', nameWidth: '80%' },
];

function SketchedOrder({ source, tint, nameWidth }) {
  return (
    <Row gap={8}>
      <IllustrationDisc source={source} size={30} background={tint} />
      <Column flex={1} gap={5}>
        <View style={[styles.line, styles.name, { width: nameWidth }]} />
        <View style={[styles.line, styles.date]} />
      </Column>
      <View style={[styles.line, styles.price]} />
    </Row>
  );
}

/** A drawing of the screen to capture: a delivery app's list of past orders. */
export function CaptureGuide() {
  return (
    <Card aria-hidden background="accent" style={styles.card}>
      <ThemeProvider scheme="light">
        <View>
          <Column gap={9} style={styles.phone}>
            <View style={styles.notch} />
            <AppText variant="heading" allowFontScaling={false} style={styles.title}>
              Past orders
            </AppText>
            {SKETCHED_ORDERS.map((order) => (
              <SketchedOrder key={order.tint} {...order} />
            ))}
          </Column>
          <IllustrationDisc source={magnifyingGlass} size={56} background="brand" style={styles.leftDisc} />
          <IllustrationDisc source={cameraWithFlash} size={64} background="brand" style={styles.rightDisc} />
        </View>
      </ThemeProvider>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 190, alignItems: 'center', paddingTop: 18 },
  phone: {
    width: 168,
    height: 220,
    paddingHorizontal: 13,
    paddingTop: 6,
    borderWidth: 5,
    borderRadius: 30,
    borderColor: LIGHT_COLORS.text,
    backgroundColor: LIGHT_COLORS.background,
  },
  notch: {
    alignSelf: 'center',
    width: 40,
    height: 9,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.text,
  },
  title: { fontSize: 14, lineHeight: 18 },
  line: { height: 6, borderRadius: RADII.pill },
  name: { backgroundColor: LIGHT_COLORS.textMuted },
  date: { width: '48%', backgroundColor: LIGHT_COLORS.border },
  price: { width: 22, height: 8, backgroundColor: LIGHT_COLORS.success },
  leftDisc: { position: 'absolute', left: -46, top: 92, transform: [{ rotate: '-12deg' }] },
  rightDisc: { position: 'absolute', right: -46, top: 0, transform: [{ rotate: '12deg' }] },
});
