import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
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

const PERIOD_LABELS = { all: 'All time', year: 'This year', month: 'This month' };

export function InsightsTab() {
  const [period, setPeriod] = useState('all');
  const hasSpending = useHasSpending();
  const { summary, insights, monthPages } = usePeriodSpending(period);

  if (!hasSpending) {
    return (
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <NoSpendingMessage />
      </ScrollView>
    );
  }

  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.periods}
        contentContainerStyle={styles.periodsContent}
      >
        {Object.entries(PERIOD_LABELS).map(([value, label]) => (
          <Chip key={value} label={label} isSelected={value === period} onPress={() => setPeriod(value)} />
        ))}
      </ScrollView>
      <TotalCard key={period} label={PERIOD_LABELS[period]} summary={summary} monthPages={monthPages} />
      {insights.cuisines.length > 0 && <CuisinesCard cuisines={insights.cuisines} />}
      <InsightTiles insights={insights} />
      {insights.restaurants.length > 1 && <RestaurantsCard restaurants={insights.restaurants} />}
      {summary.orderCount > 0 && <FeesCard fees={insights.fees} />}
      <DailySpendCard />
      <SpendingActions />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  periods: { flexGrow: 0, marginHorizontal: -SPACING.page },
  periodsContent: { gap: 6, paddingHorizontal: SPACING.page },
});
