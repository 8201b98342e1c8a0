import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import { useNavigation } from '@react-navigation/native';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { describeItemizedShare } from './describeSpending';
import { FeeBreakdown } from './FeeBreakdown';

/** Shows a FeeSummary, or invites the user to add a receipt when `fees` is null. */
export function FeesCard({ fees }) {
  const navigation = useNavigation();

  if (fees === null) {
    return (
      <RowCard
        background="tintRed"
        illustration={receipt}
        title="Add a receipt"
        subtitle="It shows what went to fees and tips."
        onPress={() => navigation.navigate('Import')}
      />
    );
  }

  return (
    <Card>
      <Column gap={2}>
        <Row justify="space-between" gap={0} wrap>
          <Heading>Fees and tips</Heading>
          <AppText variant="heading" color="primary">
            {fees.isLowerBound ? `at least ${fees.percent}%` : `${fees.percent}%`}
          </AppText>
        </Row>
        {fees.isLowerBound && (
          <AppText variant="caption" color="textMuted">
            {describeItemizedShare(fees)}
          </AppText>
        )}
      </Column>
      <FeeBreakdown fees={fees} />
    </Card>
  );
}
