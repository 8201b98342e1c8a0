import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column } from '@/components/Layout';
import { useMoney } from '@/hooks/useMoney';
import { useSumFormatter } from '@/hooks/useSumFormatter';
import { describeTotal } from './describeSpending';
import { MonthlyChart } from './MonthlyChart';

export function TotalCard({ summary, monthPages }) {
  const money = useMoney();
  const formatSum = useSumFormatter();
  const isEmpty = summary.orderCount === 0 && summary.estimated === null;

  return (
    <Card>
      <Column gap={0} accessible>
        <Figure>{formatSum(summary.total)}</Figure>
        <AppText variant="caption" color="textMuted">
          {isEmpty ? 'No orders so far.' : describeTotal(summary, money)}
        </AppText>
      </Column>
      {monthPages.length > 0 && <MonthlyChart monthPages={monthPages} />}
    </Card>
  );
}
