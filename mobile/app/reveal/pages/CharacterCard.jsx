import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { Illustration } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { REVEAL_ILLUSTRATIONS } from '@/constants/revealIllustrations';
import { DARK_COLORS, RADII, SPACING } from '@/constants/theme';
import { ThemeProvider } from '@/context/ThemeContext';
import { useIsShortWindow } from '../useIsShortWindow';

/** The card is shared as an image, so it keeps its proportions at any system font scale. */
function CardText(textProps) {
  return <AppText align="center" maxFontSizeMultiplier={1.2} {...textProps} />;
}

function CharacterPortrait({ character: { animal, accessories, colors }, size }) {
  const [topAccessory, bottomAccessory] = accessories.map((name) => REVEAL_ILLUSTRATIONS[name]);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors.disc }]}>
      <Illustration source={REVEAL_ILLUSTRATIONS[animal]} size={size * 0.72} />
      <Illustration source={sparkles} size={size * 0.18} style={styles.sparkles} />
      <Illustration source={topAccessory} size={size * 0.24} style={styles.topAccessory} />
      <Illustration source={bottomAccessory} size={size * 0.32} style={styles.bottomAccessory} />
    </View>
  );
}

/** The view behind `ref` is captured as the shared image. `totalLine` is null unless the user opts in. */
export function CharacterCard({ ref, character, statistics, totalLine }) {
  const isShortWindow = useIsShortWindow();
  const { name, line, colors } = character;

  return (
    <View
      ref={ref}
      collapsable={false}
      testID="character-card"
      style={[styles.card, isShortWindow && styles.shortCard, { backgroundColor: colors.card }]}
    >
      <ThemeProvider scheme="dark">
        <CardText variant="label">My delivery character</CardText>
        <CharacterPortrait character={character} size={isShortWindow ? 96 : 200} />
        <Column gap={2} style={styles.text}>
          <Figure
            role="heading"
            size={isShortWindow ? 24 : 32}
            align="center"
            style={{ color: colors.title }}
          >
            {name}
          </Figure>
          <CardText variant={isShortWindow ? 'caption' : 'body'} style={styles.line}>
            {line}
          </CardText>
        </Column>
        <Column gap={8} style={styles.statistics}>
          <Row justify="space-evenly" align="flex-start" gap={8}>
            {statistics.map(({ value, label }) => (
              <Column key={label} gap={0} accessible style={styles.statistic}>
                <CardText variant={isShortWindow ? 'strong' : 'heading'}>{value}</CardText>
                <CardText variant="caption">{label}</CardText>
              </Column>
            ))}
          </Row>
          {totalLine && (
            <CardText variant="heading" style={[styles.total, { color: colors.title }]}>
              {totalLine}
            </CardText>
          )}
        </Column>
        <Logo size={24} />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: SPACING.card,
    paddingVertical: 22,
    borderRadius: RADII.sheet,
  },
  shortCard: { gap: 10, paddingHorizontal: 10, paddingVertical: 14 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  sparkles: { position: 'absolute', top: '8%', left: '-18%' },
  topAccessory: { position: 'absolute', top: '-2%', right: '-20%', transform: [{ rotate: '10deg' }] },
  bottomAccessory: { position: 'absolute', bottom: '-4%', right: '-8%', transform: [{ rotate: '12deg' }] },
  text: { alignSelf: 'stretch' },
  line: { alignSelf: 'center', maxWidth: 240 },
  statistics: {
    alignSelf: 'stretch',
    paddingHorizontal: 6,
    paddingVertical: 12,
    borderRadius: RADII.field,
    backgroundColor: DARK_COLORS.track,
  },
  statistic: { flexShrink: 1 },
  total: { marginHorizontal: 10, paddingTop: 8, borderTopWidth: 1, borderColor: DARK_COLORS.track },
});
