import coin from '@iconify-icons/fluent-emoji-flat/coin';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import moneyWithWings from '@iconify-icons/fluent-emoji-flat/money-with-wings';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import { useNavigation } from '@react-navigation/native';
import { describeItemizedShare } from '@/app/spending/describeSpending';
import { FeeBreakdown } from '@/app/spending/FeeBreakdown';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { useSumFormatter } from '@/hooks/useSumFormatter';
import { useIsShortWindow } from '../useIsShortWindow';
import { PageHeadline, PageTitle, ScenePage } from './PageLayouts';
import { SlideIn } from './SlideIn';

const KNOWN_FEES_SCENE = { source: moneyWithWings, leftSource: receipt, rightSource: coin };
const UNKNOWN_FEES_SCENE = { ...KNOWN_FEES_SCENE, source: magnifyingGlass };

function UnknownFeesPage({ isEstimated }) {
  const navigation = useNavigation();
  return (
    <ScenePage scene={UNKNOWN_FEES_SCENE}>
      <Column gap={8}>
        <PageTitle align="center">{'How much of it\nwasn’t even food?'}</PageTitle>
        <AppText align="center">
          Fees and tips hide on receipts. Screenshot one and we’ll show you their share.
        </AppText>
      </Column>
      <Column align="center">
        <Button
          label="Add a receipt"
          icon="add"
          variant="tonal"
          onPress={() => navigation.navigate('Import')}
        />
        {isEstimated && (
          <AppText variant="caption" align="center">
            Imported orders replace your estimated total.
          </AppText>
        )}
      </Column>
    </ScenePage>
  );
}

export function FeesPage({ reveal: { summary, insights }, isReached }) {
  const formatSum = useSumFormatter();
  const isShortWindow = useIsShortWindow();
  const { fees } = insights;
  if (fees === null) return <UnknownFeesPage isEstimated={summary.estimated !== null} />;

  return (
    <ScenePage scene={isShortWindow ? null : KNOWN_FEES_SCENE}>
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
              : `That’s ${formatSum(fees.amount)} you couldn’t eat.`}
          </AppText>
          <FeeBreakdown fees={fees} />
        </Card>
      </SlideIn>
    </ScenePage>
  );
}
