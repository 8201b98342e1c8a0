import { formatDate } from '@doughkeep/core/dates';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SPACING } from '@/constants/theme';
import { AnswerButtons } from './AnswerButtons';

export function BackfillCard({ date }) {
  return (
    <Card background="surface" style={styles.card}>
      <Row wrap>
        <Column gap={2} style={styles.question}>
          <AppText variant="strong">And yesterday?</AppText>
          <AppText variant="caption" color="textMuted">
            Did you order {formatDate(date, 'weekday')}?
          </AppText>
        </Column>
        <AnswerButtons date={date} isCompact gap={8} style={styles.buttons} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.gap },
  question: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexGrow: 1, flexBasis: 132 },
});
