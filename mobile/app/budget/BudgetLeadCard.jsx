import sportsMedal from '@iconify-icons/fluent-emoji-flat/sports-medal';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { Row } from '@/components/Layout';
import { RowText } from '@/components/RowText';
import { useTheme } from '@/context/ThemeContext';
import { useBudget } from '@/hooks/useBudget';
import { describeWeeksWithin } from './describeWeeksWithin';
import { WeekSummaryCard } from './WeekSummaryCard';

/** Leads Home while budget mode is on. */
export function BudgetLeadCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const budget = useBudget();
  if (budget.currentWeek === null) return null;

  return (
    <WeekSummaryCard week={budget.currentWeek} onPress={() => navigation.navigate('Budget')}>
      <Row gap={8} style={[styles.record, { borderColor: colors.track }]}>
        <Illustration source={sportsMedal} size={22} />
        <RowText title={describeWeeksWithin(budget)} />
        <Icon name="chevron-forward" />
      </Row>
    </WeekSummaryCard>
  );
}

const styles = StyleSheet.create({
  record: { marginTop: 4, paddingTop: 12, borderTopWidth: 1 },
});
