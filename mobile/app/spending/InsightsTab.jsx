import { useState } from 'react';
import { ScrollView } from 'react-native';
import { ChipRow } from '@/components/ChipRow';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { useHasSpending } from '@/hooks/useHasSpending';
import { usePeriodSpending } from '@/hooks/usePeriodSpending';
import { CuisinesCard } from './CuisinesCard';
import { DailySpendCard } from './DailySpendCard';
import { FeesCard } from './FeesCard';
import { InsightTiles } from './InsightTiles';
import { NoSpendingMessage } from './NoSpendingMessage';
import { RestaurantsCard } from './RestaurantsCard';
import { SpendingActions } from './SpendingActions';
import { TotalCard } from './TotalCard';

const PERIODS = [
  { value: 'all', label: 'All time' },
  { value: 'year', label: 'This year' },
  { value: 'month', label: 'This month' },
];

function PeriodInsights() {
  const [period, setPeriod] = useState('all');
  const { summary, insights, monthPages } = usePeriodSpending(period);
  const hasDatedOrders = monthPages.length > 0;
  // An imported receipt would replace the estimated total, so only a total of orders invites one.
  const isOrderTotal = summary.orderCount > 0 && summary.estimated === null;

  return (
    <>
      {hasDatedOrders && <ChipRow options={PERIODS} value={period} onChange={setPeriod} />}
      <TotalCard key={period} summary={summary} monthPages={monthPages} />
      {insights.cuisines.length > 0 && <CuisinesCard cuisines={insights.cuisines} />}
      <InsightTiles insights={insights} />
      {insights.restaurants.length > 1 && <RestaurantsCard restaurants={insights.restaurants} />}
      {(insights.fees !== null || isOrderTotal) && <FeesCard fees={insights.fees} />}
    </>
  );
}

export function InsightsTab() {
  const hasSpending = useHasSpending();
  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      {hasSpending ? (
        <>
          <PeriodInsights />
          <DailySpendCard />
          <SpendingActions />
        </>
      ) : (
        <NoSpendingMessage />
      )}
    </ScrollView>
  );
}
