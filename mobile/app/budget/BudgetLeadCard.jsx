import sportsMedal from '@iconify-icons/fluent-emoji-flat/sports-medal';
import { useNavigation } from '@react-navigation/native';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { RowText } from '@/components/RowText';
import { useBudget } from '@/hooks/useBudget';
import { describeWeeksWithin } from './describeWeeksWithin';
import { WeekSummaryCard } from './WeekSummaryCard';

/** Leads Home while budget mode is on. */
export function BudgetLeadCard() {
  const navigation = useNavigation();
  const budget = useBudget();
  if (budget.currentWeek === null) return null;

  return (
    <WeekSummaryCard week={budget.currentWeek} onPress={() => navigation.navigate('Budget')}>
      <Illustration source={sportsMedal} size={22} />
      <RowText title={describeWeeksWithin(budget)} />
      <Icon name="chevron-forward" />
    </WeekSummaryCard>
  );
}
