'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { FONTS, LIGHT_COLORS } from '@/constants/theme';
import { WidgetCard } from './WidgetCard';
import { WidgetFigure } from './WidgetFigure';

/** The small widget. Widget components are called as plain functions, so they cannot use hooks. */
export function CleanDaysWidget({ cleanDays, cleanDaysLabel, moneyKept }) {
  return (
    <WidgetCard
      backgroundColor={LIGHT_COLORS.brandGreen}
      accessibilityLabel={`${cleanDays} ${cleanDaysLabel}, ${moneyKept} kept`}
    >
      <FlexWidget style={styles.header}>
        <WidgetFigure text={cleanDays} color={LIGHT_COLORS.brand} fontSize={44} height={62} />
        <TextWidget text={cleanDaysLabel} allowFontScaling={false} style={styles.label} />
      </FlexWidget>
      <WidgetFigure text={`${moneyKept} kept`} color={LIGHT_COLORS.white} fontSize={17} height={28} />
    </WidgetCard>
  );
}

const styles = {
  header: { width: 'match_parent' },
  label: { marginTop: -8, color: LIGHT_COLORS.white, fontFamily: FONTS.semibold, fontSize: 15 },
};
