import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Layout';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppStore } from '@/context/StoreContext';
import { CharacterCard } from './CharacterCard';
import { listCardStatistics } from './listCardStatistics';
import { SlideIn } from './SlideIn';

export function CharacterPage({ reveal, isReached, cardRef }) {
  const locale = useAppStore((state) => state.locale);
  const [isTotalShown, setIsTotalShown] = useState(false);
  const totalLine = `${reveal.summary.estimated ? 'About ' : ''}${reveal.totalText} on delivery`;

  return (
    <Column gap={8} justify="center" style={styles.page}>
      <SlideIn isVisible={isReached}>
        <CharacterCard
          ref={cardRef}
          character={reveal.character}
          statistics={listCardStatistics(reveal, locale)}
          totalLine={isTotalShown ? totalLine : null}
        />
      </SlideIn>
      <SwitchRow title="Show my total on the card" value={isTotalShown} onChange={setIsTotalShown} />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
