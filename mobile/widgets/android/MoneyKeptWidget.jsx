'use no memo';

import { createLogoSvg } from '@doughkeep/core/brand';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { FONTS, LIGHT_COLORS } from '@/constants/theme';
import { WidgetCard } from './WidgetCard';
import { WidgetFigure } from './WidgetFigure';

const LOGO_SVG = createLogoSvg(LIGHT_COLORS.brandGreen, LIGHT_COLORS.brand);

/** The medium widget. */
export function MoneyKeptWidget({ cleanDays, cleanDaysLabel, moneyKept }) {
  const streakText = `${cleanDays} ${cleanDaysLabel}`;

  return (
    <WidgetCard backgroundColor={LIGHT_COLORS.brand} accessibilityLabel={`${moneyKept} kept, ${streakText}`}>
      <FlexWidget style={styles.header}>
        <FlexWidget style={styles.amount}>
          <TextWidget text="Money kept" allowFontScaling={false} style={styles.label} />
          <WidgetFigure text={moneyKept} color={LIGHT_COLORS.onBrand} fontSize={44} height={62} />
        </FlexWidget>
        <SvgWidget svg={LOGO_SVG} style={styles.logo} />
      </FlexWidget>
      <TextWidget text={streakText} allowFontScaling={false} style={styles.pill} />
    </WidgetCard>
  );
}

const styles = {
  header: { width: 'match_parent', flexDirection: 'row' },
  amount: { width: 0, flex: 1 },
  label: { marginBottom: -4, color: LIGHT_COLORS.onBrand, fontFamily: FONTS.semibold, fontSize: 15 },
  logo: { width: 36, height: 36 },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: LIGHT_COLORS.white,
    color: LIGHT_COLORS.onBrand,
    fontFamily: FONTS.semibold,
    fontSize: 13,
  },
};
