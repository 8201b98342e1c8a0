import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Illustration } from '@/components/Illustration';
import { TEXT_STYLES } from '@/constants/theme';

/**
 * A half-width card for one fact: a `figure` that shrinks to one line, or a `text` that wraps.
 * Each of the `details` takes one line underneath.
 */
export function StatTile({
  illustration,
  background,
  label,
  figure,
  figureSize = TEXT_STYLES.heading.fontSize,
  text,
  details,
}) {
  return (
    <Card background={background} accessible style={styles.tile}>
      <Illustration source={illustration} size={32} style={styles.illustration} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {figure ? (
        <Figure size={figureSize}>{figure}</Figure>
      ) : (
        <AppText variant="heading" numberOfLines={2}>
          {text}
        </AppText>
      )}
      {details.map((detail) => (
        <AppText key={detail} variant="caption" color="textMuted" numberOfLines={1}>
          {detail}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: 14 },
  illustration: { marginBottom: 6 },
});
