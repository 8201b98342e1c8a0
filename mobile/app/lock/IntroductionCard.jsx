import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { SPACING } from '@/constants/theme';

const MAX_ILLUSTRATION_SIZE = 96;
const MAX_WINDOW_WIDTH_RATIO = 0.23;

/** Says what a kind of lock does, at the top of the screen that sets it up. */
export function IntroductionCard({ background, illustration, title, message }) {
  const { width } = useWindowDimensions();
  return (
    <Card background={background} style={styles.card}>
      <Row>
        <Column flex={1} gap={4}>
          <Heading variant="title">{title}</Heading>
          <AppText variant="caption">{message}</AppText>
        </Column>
        <IllustrationDisc
          source={illustration}
          size={Math.min(MAX_ILLUSTRATION_SIZE, width * MAX_WINDOW_WIDTH_RATIO)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.page },
});
