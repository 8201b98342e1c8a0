import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import flexedBiceps from '@iconify-icons/fluent-emoji-flat/flexed-biceps';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { EqualRow, Row } from '@/components/Layout';
import { RADII } from '@/constants/theme';
import { usePlusGate } from '@/hooks/usePlusGate';

const FEATURES = [
  { routeName: 'Block', label: 'Block apps', illustration: locked, background: 'tintGreen' },
  { routeName: 'Budget', label: 'Budget', illustration: barChart, background: 'tintBlue' },
  { routeName: 'GymMode', label: 'Gym mode', illustration: flexedBiceps, background: 'tintPurple' },
];

/** Leads to blocking, budget mode and gym mode, through the paywall for a free user. */
export function PlusInvitationCard() {
  const { hasPlus, openPlusScreen } = usePlusGate();

  return (
    <Card>
      <Row justify="space-between">
        <Heading>Give willpower a hand</Heading>
        {!hasPlus && <Badge label="Plus" background="brand" color="onBrand" />}
      </Row>
      <EqualRow gap={8}>
        {FEATURES.map(({ routeName, label, illustration, background }) => (
          <Card
            key={routeName}
            background={background}
            style={styles.tile}
            onPress={() => openPlusScreen(routeName)}
          >
            <Illustration source={illustration} size={32} />
            <AppText variant="captionStrong" align="center">
              {label}
            </AppText>
          </Card>
        ))}
      </EqualRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 12,
    borderRadius: RADII.field,
  },
});
