import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PendingDeletionNotice } from '@/app/auth/PendingDeletionNotice';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Pager } from '@/components/Pager';
import { BrandScreen } from '@/components/Screen';
import { LIGHT_COLORS, SPACING } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { PlatformScene } from './PlatformScene';
import { WELCOME_PANELS } from './welcomePanels';

function WelcomePanel({ title: [titleStart, highlight, titleEnd], message, pictures }) {
  const isDeletingAccount = useAppStore((state) => state.accountDeletion !== null);
  return (
    <Column justify="center" style={styles.panel}>
      {isDeletingAccount ? <PendingDeletionNotice /> : <PlatformScene pictures={pictures} />}
      <Heading variant="display" align="center">
        {titleStart}
        <AppText variant="display" color="brandGreen">
          {highlight}
        </AppText>
        {titleEnd}
      </Heading>
      <AppText align="center">{message}</AppText>
    </Column>
  );
}

export function WelcomeScreen({ navigation }) {
  const [panelIndex, setPanelIndex] = useState(0);
  const isLastPanel = panelIndex === WELCOME_PANELS.length - 1;

  function handleNext() {
    if (isLastPanel) navigation.navigate('Guess');
    else setPanelIndex(panelIndex + 1);
  }

  const header = (
    <Row justify="space-between" style={styles.header}>
      <Logo />
      <Button label="Skip" variant="text" isCompact onPress={() => navigation.navigate('Guess')} />
    </Row>
  );

  const footer = (
    <>
      <Row gap={6} justify="center" style={styles.dots}>
        {WELCOME_PANELS.map((_, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, dotIndex === panelIndex && styles.currentDot]} />
        ))}
      </Row>
      <Button label={isLastPanel ? 'Get started' : 'Next'} onPress={handleNext} />
      <AppText variant="caption" align="center">
        No account needed. No ads.
      </AppText>
    </>
  );

  return (
    <BrandScreen header={header} footer={footer} isScrollable={false}>
      <Pager pageIndex={panelIndex} onChangePage={setPanelIndex}>
        {WELCOME_PANELS.map((panel) => (
          <WelcomePanel key={panel.message} {...panel} />
        ))}
      </Pager>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.page, paddingRight: 8, paddingTop: 8 },
  panel: { flexGrow: 1 },
  dots: { marginBottom: 10 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: LIGHT_COLORS.text, opacity: 0.25 },
  currentDot: { width: 24, opacity: 1 },
});
