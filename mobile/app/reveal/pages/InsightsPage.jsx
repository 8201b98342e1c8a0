import { StyleSheet } from 'react-native';
import { InsightTiles } from '@/app/spending/InsightTiles';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';
import { getTint, SPACING } from '@/constants/theme';
import { PageTitle } from './PageLayouts';
import { SlideIn } from './SlideIn';

const TOP_CUISINE_COUNT = 3;

function TopCuisinesCard({ cuisines }) {
  return (
    <Card background="background">
      <Heading>Top cuisines</Heading>
      {cuisines.slice(0, TOP_CUISINE_COUNT).map(({ name, percent }, index) => (
        <Row key={name}>
          <IllustrationDisc source={getCuisineIllustration(name)} background={getTint(index)} />
          <Column flex={1} gap={4}>
            <Row justify="space-between" aria-hidden>
              <AppText variant="label">{name}</AppText>
              <AppText variant="strong">{percent}%</AppText>
            </Row>
            <ProgressBar progress={percent / 100} label={name} color="violet" height={8} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function InsightsPage({ reveal: { insights }, isReached }) {
  return (
    <>
      <PageTitle>You have a type</PageTitle>
      {insights.cuisines.length > 0 && (
        <SlideIn isVisible={isReached}>
          <TopCuisinesCard cuisines={insights.cuisines} />
        </SlideIn>
      )}
      <SlideIn isVisible={isReached} index={1} style={styles.tiles}>
        <InsightTiles insights={insights} background="background" />
      </SlideIn>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.gap },
});
