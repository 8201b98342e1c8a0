import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Illustration } from '@/components/Illustration';

/** A half-width card for one fact: a `figure` that shrinks to one line, or a `name` that wraps. */
export function StatTile({ illustration, background, label, figure, name, detail }) {
  return (
    <Card background={background} accessible style={styles.tile}>
      <Illustration source={illustration} size={32} style={styles.illustration} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {figure ? (
        <Figure size={19}>{figure}</Figure>
      ) : (
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: 14 },
  illustration: { marginBottom: 6 },
});
