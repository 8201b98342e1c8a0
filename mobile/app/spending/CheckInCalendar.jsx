import { getDayStatus, sumCreditedAmounts } from '@doughkeep/core/checkIns';
import { formatDate, getMonth } from '@doughkeep/core/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { MonthGrid } from '@/components/MonthGrid';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useMoney } from '@/hooks/useMoney';
import { LegendRow } from './LegendRow';

const DAY_STYLES = {
  clean: { background: 'primary', color: 'onPrimary', label: 'clean day' },
  ordered: { background: 'danger', color: 'background', label: 'ordered' },
  unanswered: { background: 'surface', color: 'text', label: 'no check-in' },
  future: { background: 'background', color: 'textMuted', label: 'still to come' },
};

function CalendarDay({ date, status, isToday }) {
  const { colors } = useTheme();
  const { background, color, label } = DAY_STYLES[status];
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'long')}: ${label}`}
      style={[
        styles.day,
        status === 'ordered' && styles.orderDay,
        { backgroundColor: colors[background], borderColor: colors[isToday ? 'text' : background] },
      ]}
    >
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(-2))}
      </AppText>
    </View>
  );
}

/** One month of check-ins, with that month's counts as the legend. */
export function CheckInCalendar({ checkIns, today }) {
  const { formatAmount } = useMoney();
  const [month, setMonth] = useState(getMonth(today));
  const monthCheckIns = checkIns.filter(({ date }) => getMonth(date) === month && date <= today);
  const orderDayCount = monthCheckIns.filter(({ ordered }) => ordered).length;

  return (
    <Card>
      <MonthGrid
        month={month}
        maxMonth={getMonth(today)}
        onChangeMonth={setMonth}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            status={getDayStatus(monthCheckIns, date, today)}
            isToday={date === today}
          />
        )}
      />
      <Column gap={8}>
        <LegendRow color="primary" label="Clean days" value={monthCheckIns.length - orderDayCount} />
        <LegendRow color="danger" label="Days you ordered" value={orderDayCount} />
        <LegendRow label="Money kept" value={formatAmount(sumCreditedAmounts(monthCheckIns))} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '88%',
    maxWidth: 38,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  // The shape distinguishes it from a clean day for users who confuse red and green.
  orderDay: { borderRadius: 8 },
});
