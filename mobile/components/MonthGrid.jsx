import { addMonthsToMonth, formatDate, listMonthWeeks } from '@doughkeep/core/dates';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '@/constants/theme';
import { AppText, Heading } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** A calendar page for `month` that can be turned up to `maxMonth`. `renderDay(date)` draws each cell. */
export function MonthGrid({ month, maxMonth, onChangeMonth, renderDay }) {
  return (
    <Column gap={4}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => onChangeMonth(addMonthsToMonth(month, -1))}
        />
        <Heading align="center" aria-live="polite">
          {formatDate(month, 'month')}
        </Heading>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={month >= maxMonth}
          onPress={() => onChangeMonth(addMonthsToMonth(month, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {WEEKDAY_INITIALS.map((initial, dayIndex) => (
          <AppText
            key={dayIndex}
            variant="captionStrong"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {initial}
          </AppText>
        ))}
      </Row>
      <View>
        {listMonthWeeks(month).map((week, weekIndex) => (
          <Row key={weekIndex} gap={0}>
            {week.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date && renderDay(date)}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingTop: 8 },
  cell: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
