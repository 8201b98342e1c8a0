import { addDaysToDate, addMonthsToMonth, formatDate, getMonth } from '@doughkeep/core/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EqualRow, Row } from '@/components/Layout';
import { MonthGrid } from '@/components/MonthGrid';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useTheme } from '@/context/ThemeContext';

function DayButton({ date, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'longWithYear')}
      aria-checked={isSelected}
      style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
      {...touchableProps}
    >
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
        {Number(date.slice(8))}
      </AppText>
    </Touchable>
  );
}

/** Chooses the date of an order, up to today. `onSelect` receives null for an unknown date. */
export function DateSheet({ date, onSelect, onClose }) {
  const today = useAppStore((state) => state.today);
  const [month, setMonth] = useState(getMonth(date ?? today));
  const nextYearMonth = addMonthsToMonth(month, 12);
  const shortcuts = [
    { label: 'Today', value: today },
    { label: 'Yesterday', value: addDaysToDate(today, -1) },
    { label: 'Not sure', value: null },
  ];

  const footer = (
    <EqualRow>
      <Button
        label="A year earlier"
        variant="link"
        isCompact
        onPress={() => setMonth(addMonthsToMonth(month, -12))}
      />
      <Button
        label="A year later"
        variant="link"
        isCompact
        isDisabled={nextYearMonth > getMonth(today)}
        onPress={() => setMonth(nextYearMonth)}
      />
    </EqualRow>
  );

  return (
    <BottomSheet title="When was it?" footer={footer} onClose={onClose}>
      <Row gap={8} wrap>
        {shortcuts.map(({ label, value }) => (
          <Chip key={label} label={label} isSelected={value === date} onPress={() => onSelect(value)} />
        ))}
      </Row>
      <View style={styles.calendar}>
        <MonthGrid
          month={month}
          maxMonth={getMonth(today)}
          renderDay={(day) => (
            <DayButton
              date={day}
              isSelected={day === date}
              isDisabled={day > today}
              onPress={() => onSelect(day)}
            />
          )}
          onChangeMonth={setMonth}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the month buttons stay under the thumb.
  calendar: { minHeight: 342 },
  day: {
    width: '100%',
    maxWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
