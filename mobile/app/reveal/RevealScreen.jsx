import { hasHabitInsights } from '@doughkeep/core/insights';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { NoSpendingMessage } from '@/app/spending/NoSpendingMessage';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { EqualRow } from '@/components/Layout';
import { Pager } from '@/components/Pager';
import { BrandScreen, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LIGHT_COLORS } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useHasSpending } from '@/hooks/useHasSpending';
import { useReveal } from '@/hooks/useReveal';
import { CharacterPage } from './pages/CharacterPage';
import { EquivalentsPage } from './pages/EquivalentsPage';
import { FeesPage } from './pages/FeesPage';
import { InsightsPage } from './pages/InsightsPage';
import { TotalPage } from './pages/TotalPage';
import { RevealHeader } from './RevealHeader';

/** Lists the pages that have data. `openLabel` is on the previous page's button. */
function listPages({ equivalents, insights }) {
  return [
    { key: 'total', Page: TotalPage, background: 'brand' },
    { key: 'fees', Page: FeesPage, background: 'peach', openLabel: 'Where did it go?' },
    equivalents.length > 0 && {
      key: 'equivalents',
      Page: EquivalentsPage,
      background: 'accent',
      openLabel: 'What could it have bought?',
    },
    hasHabitInsights(insights) && {
      key: 'insights',
      Page: InsightsPage,
      background: 'lavender',
      openLabel: 'Show my habits',
    },
    { key: 'character', Page: CharacterPage, background: 'brand', openLabel: 'Meet my character' },
  ].filter(Boolean);
}

/** The route param `isReplay` changes the label of the last button. */
export function RevealScreen({ navigation, route }) {
  const reveal = useReveal();
  const hasSpending = useHasSpending();
  const { haptics, sharing } = useServices();
  const [pageKey, setPageKey] = useState('total');
  const cardRef = useRef(null);

  const pages = listPages(reveal);
  // The current page can lose its data, as when the state is replaced while the Reveal is in the stack.
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ key }) => key === pageKey),
  );
  const nextPage = pages[pageIndex + 1];
  const backgroundColor = LIGHT_COLORS[pages[pageIndex].background];
  const backgroundStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(backgroundColor) }));

  if (!hasSpending) {
    return (
      <Screen header={<ScreenHeader backIcon="close" backLabel="Close" onBack={navigation.goBack} />}>
        <NoSpendingMessage />
      </Screen>
    );
  }

  function handleChangePage(index) {
    if (index === pageIndex) return;
    haptics.playTap();
    setPageKey(pages[index].key);
  }

  const buttons = nextPage ? (
    <Button label={nextPage.openLabel} onPress={() => handleChangePage(pageIndex + 1)} />
  ) : (
    <EqualRow>
      <Button
        label="Share"
        icon="share-outline"
        variant="outline"
        onPress={() => sharing.shareView({ fileName: 'my-delivery-character.png', viewRef: cardRef })}
      />
      <Button label={route.params?.isReplay ? 'Done' : 'Start saving'} onPress={navigation.goBack} />
    </EqualRow>
  );

  return (
    <Animated.View style={[styles.fill, backgroundStyle]}>
      {/* The screen has no background of its own, so that the animated color shows through. */}
      <BrandScreen
        background={null}
        header={<RevealHeader pageIndex={pageIndex} pageCount={pages.length} onClose={navigation.goBack} />}
        footer={
          <>
            {buttons}
            <DoubleTapGuard key={pageKey} />
          </>
        }
        isScrollable={false}
      >
        <Pager pageIndex={pageIndex} onChangePage={handleChangePage}>
          {pages.map(({ key, Page }, index) => (
            <Page key={key} reveal={reveal} isReached={index <= pageIndex} cardRef={cardRef} />
          ))}
        </Pager>
      </BrandScreen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
