import { StyleSheet } from 'react-native';
import { RADII } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Figure } from './Figure';
import { Column, EqualRow } from './Layout';

/** A row of equally sized `figures` (`[{label, text, color}]`) inside a filled card. */
export function FigureStrip({ figures }) {
  const [longestText] = figures.map(({ text }) => text).sort((first, second) => second.length - first.length);

  return (
    <Card background="background" style={styles.strip}>
      <EqualRow gap={0}>
        {figures.map(({ label, text, color }) => (
          <Column key={label} accessible gap={0}>
            <Figure size={20} sizingText={longestText} color={color} align="center">
              {text}
            </Figure>
            <AppText variant="caption" color="textMuted" align="center">
              {label}
            </AppText>
          </Column>
        ))}
      </EqualRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: 10, paddingHorizontal: 2, borderRadius: RADII.field },
});
