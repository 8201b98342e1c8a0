import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import flexedBiceps from '@iconify-icons/fluent-emoji-flat/flexed-biceps';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import { AppText } from '@/components/AppText';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { getTint } from '@/constants/theme';

const FEATURES = [
  { illustration: shield, label: 'Block delivery apps and their websites' },
  { illustration: barChart, label: 'Cut back with a weekly budget' },
  { illustration: bullseye, label: 'Save for three goals at once' },
  { illustration: broccoli, label: 'Turn a fridge photo into dinner' },
  { illustration: flexedBiceps, label: 'Lock the apps after a workout' },
];

export function PlusFeatures() {
  return (
    <Column gap={8}>
      {FEATURES.map(({ illustration, label }, rowIndex) => (
        <Row key={label}>
          <IllustrationDisc source={illustration} background={getTint(rowIndex)} />
          <AppText variant="label">{label}</AppText>
        </Row>
      ))}
    </Column>
  );
}
