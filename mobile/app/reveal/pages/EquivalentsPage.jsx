import { hasLocalPrices } from '@doughkeep/core/equivalents';
import { formatNumber } from '@doughkeep/core/money';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { REVEAL_ILLUSTRATIONS } from '@/constants/revealIllustrations';
import { getTint, RADII } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useIsShortWindow } from '../useIsShortWindow';
import { PageTitle } from './PageLayouts';
import { SlideIn } from './SlideIn';

function EquivalentCard({ equivalent: { count, label, illustration }, tint }) {
  const locale = useAppStore((state) => state.locale);
  const isShortWindow = useIsShortWindow();
  return (
    <Card background="background" accessible style={isShortWindow ? styles.shortCard : styles.card}>
      <Row gap={16}>
        <IllustrationDisc
          source={REVEAL_ILLUSTRATIONS[illustration]}
          size={isShortWindow ? 52 : 80}
          background={tint}
          style={styles.illustration}
        />
        <Column flex={1} gap={0}>
          <Figure size={isShortWindow ? 24 : 38}>{formatNumber(count, locale)}</Figure>
          <AppText variant="label">{label}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function EquivalentsPage({ reveal: { totalText, equivalents }, isReached }) {
  const currency = useAppStore((state) => state.profile.currency);
  return (
    <>
      <PageTitle>{`${totalText} could\nhave been…`}</PageTitle>
      {equivalents.map((equivalent, index) => (
        <SlideIn key={equivalent.illustration} isVisible={isReached} index={index}>
          <EquivalentCard equivalent={equivalent} tint={getTint(index)} />
        </SlideIn>
      ))}
      <AppText variant="caption" align="center">
        {hasLocalPrices(currency)
          ? 'Any one of these, at typical prices.'
          : 'Any one of these, at converted US prices.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  shortCard: { padding: 6 },
  illustration: { borderRadius: RADII.field },
});
