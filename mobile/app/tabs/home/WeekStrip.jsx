import { getDayStatus } from '@doughkeep/core/checkIns';
import { formatDate, listWeekDates } from '@doughkeep/core/dates';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useTheme } from '@/context/ThemeContext';

const MARKERS = {
  clean: { description: 'clean day', background: 'brandGreen', icon: 'checkmark', iconColor: 'white' },
  ordered: { description: 'ordered', background: 'white', icon: 'bag-handle', iconColor: 'danger' },
  unanswered: { description: 'not answered', background: 'track' },
  future: { description: 'still to come', background: 'track' },
};

function DayMarker({ date, status, isToday }) {
  const { colors } = useTheme();
  const marker = MARKERS[status];
  const weekday = formatDate(date, 'weekday');
  const isPending = isToday && !marker.icon;
  const colorStyle = {
    backgroundColor: isPending ? colors.white : colors[marker.background],
    borderColor: colors.brandGreen,
  };

  return (
    <Column
      // A phone flattens a layout-only view, which would drop its label from that of the strip.
      collapsable={false}
      role="img"
      aria-label={`${weekday}: ${marker.description}`}
      gap={4}
      align="center"
      style={styles.day}
    >
      <View style={[styles.marker, isToday && styles.todayMarker, colorStyle]}>
        {marker.icon && <Icon name={marker.icon} size={18} color={marker.iconColor} />}
      </View>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {weekday[0]}
      </AppText>
    </Column>
  );
}

/** The check-ins of the current week, Monday first. */
export function WeekStrip({ onPress }) {
  const checkIns = useAppStore((state) => state.checkIns);
  const today = useAppStore((state) => state.today);

  return (
    <Touchable accessibilityHint="Opens your calendar" style={styles.strip} onPress={onPress}>
      {listWeekDates(today).map((date) => (
        <DayMarker
          key={date}
          date={date}
          status={getDayStatus(checkIns, date, today)}
          isToday={date === today}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  day: { flex: 1, maxWidth: 35 },
  marker: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  todayMarker: { borderWidth: 2 },
});
