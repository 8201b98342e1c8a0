import coin from '@iconify-icons/fluent-emoji-flat/coin';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import moneyWithWings from '@iconify-icons/fluent-emoji-flat/money-with-wings';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { useMoney } from '@/hooks/useMoney';
import { describeItemizedShare } from '../../spending/describeSpending';
import { FeeBreakdown } from '../../spending/FeeBreakdown';
import { PageHeadline, PageTitle, ScenePage } from './PageLayouts';
import { SlideIn } from './SlideIn';

function UnknownFeesPage() {
  const navigation = useNavigation();
  return (
    <ScenePage scene={{ source: magnifyingGlass, leftSource: receipt, rightSource: coin }}>
      <Column gap={8}>
        <PageTitle align="center">How much of it wasn’t even food?</PageTitle>
        <AppText align="center">
          Fees and tips hide on receipts. Add a screenshot of one and we’ll show you their share.
        </AppText>
      </Column>
      <Column align="center">
        <Button
          label="Add a receipt"
          icon="add"
          variant="tonal"
          onPress={() => navigation.navigate('Import')}
        />
      </Column>
    </ScenePage>
  );
}

export function FeesPage({ reveal: { summary, insights }, isReached }) {
  const { formatAmount } = useMoney();
  const { fees } = insights;
  if (fees === null) return <UnknownFeesPage />;

  return (
    <ScenePage scene={{ source: moneyWithWings, leftSource: receipt, rightSource: coin }}>
      <PageHeadline
        lead={fees.isLowerBound ? 'Fees and tips took at least' : 'Fees and tips took'}
        figure={`${fees.percent}%`}
        caption={summary.estimated ? 'of the orders you logged' : 'of everything you spent'}
      />
      <SlideIn isVisible={isReached}>
        <Card background="background">
          <AppText variant="heading">
            {fees.isLowerBound
              ? describeItemizedShare(fees)
              : `That’s ${formatAmount(fees.amount)} you never got to eat.`}
          </AppText>
          <FeeBreakdown fees={fees} />
        </Card>
      </SlideIn>
    </ScenePage>
  );
}
