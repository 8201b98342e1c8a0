import { formatCount } from '@doughkeep/core/text';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { EqualRow } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { useAppStore } from '@/context/StoreContext';
import { useBestStreak, useLifetimeMoneyKept } from '@/hooks/useCheckIns';
import { useMoney } from '@/hooks/useMoney';
import { CheckInCalendar } from './CheckInCalendar';
import { StatTile } from './StatTile';

const FIGURE_SIZE = 28;

export function CalendarTab() {
  const navigation = useNavigation();
  const checkIns = useAppStore((state) => state.checkIns);
  const today = useAppStore((state) => state.today);
  const bestStreak = useBestStreak();
  const moneyKept = useLifetimeMoneyKept();
  const { formatAmount } = useMoney();

  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      {checkIns.length === 0 ? (
        <RowCard
          background="tintGreen"
          illustration={seedling}
          title="Start your streak"
          subtitle="Clean days turn green here."
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      ) : (
        <EqualRow>
          <StatTile
            illustration={fire}
            background="tintOrange"
            label="Best streak"
            figure={formatCount(bestStreak.clean_days, 'day')}
            figureSize={FIGURE_SIZE}
            details={['without delivery']}
          />
          <StatTile
            illustration={moneyBag}
            background="tintGreen"
            label="Lifetime kept"
            figure={formatAmount(moneyKept)}
            figureSize={FIGURE_SIZE}
            details={['over all streaks']}
          />
        </EqualRow>
      )}
      <CheckInCalendar checkIns={checkIns} today={today} />
    </ScrollView>
  );
}
