import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { IllustrationScene } from '@/components/IllustrationScene';
import { Column } from '@/components/Layout';
import { useIsShortWindow } from '../useIsShortWindow';

/** A vertically centered page under an optional illustration. `scene` holds IllustrationScene's props. */
export function ScenePage({ scene, children }) {
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap={isShortWindow ? 10 : 28} justify="center" style={styles.page}>
      {scene && <IllustrationScene {...scene} />}
      {children}
    </Column>
  );
}

export function PageTitle(headingProps) {
  return <Heading variant={useIsShortWindow() ? 'title' : 'display'} {...headingProps} />;
}

/** One sentence around a large figure. Screen readers get `finalFigure` while `figure` is counting up. */
export function PageHeadline({ lead, figure, finalFigure = figure, caption }) {
  const isShortWindow = useIsShortWindow();
  return (
    <Column
      gap={0}
      accessible
      role="heading"
      aria-label={`${lead} ${finalFigure} ${caption.replace('\n', ', ')}`}
    >
      <AppText variant="button" align="center">
        {lead}
      </AppText>
      <Figure size={isShortWindow ? 48 : 80} sizingText={finalFigure} align="center">
        {figure}
      </Figure>
      <AppText variant={isShortWindow ? 'label' : 'body'} align="center">
        {caption}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
