import { formatDate } from '@doughkeep/core/dates';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect, Text as SvgText } from 'react-native-svg';
import { FONTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useMoney } from '@/hooks/useMoney';

const CHART_HEIGHT = 164;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 8;
const LABEL_FONT_SIZE = 13;
// The approximate width of a label character, as a fraction of the font size.
const LABEL_CHARACTER_WIDTH_RATIO = 0.59;

function getBarColor({ isInPeriod, total }, peakTotal) {
  if (!isInPeriod) return 'border';
  return total > 0 && total === peakTotal ? 'primary' : 'accent';
}

/** One labelled bar per month. The period's highest month is green, and months outside it are gray. */
export function MonthlyBars({ months }) {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { formatCompactAmount, formatRoundedAmount } = useMoney();
  const peakTotal = Math.max(...months.map(({ isInPeriod, total }) => (isInPeriod ? total : 0)));
  const labels = months.map(({ total }) => formatCompactAmount(total));
  const maxLabelLength = Math.max(...labels.map((label) => label.length));

  function renderBar({ bar }) {
    const height = Math.max(MIN_BAR_HEIGHT, bar.height);
    const top = bar.baselineY - height;
    return (
      <>
        <Rect
          x={bar.x}
          y={top}
          width={bar.width}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={colors[getBarColor(bar.raw, peakTotal)]}
        />
        <SvgText
          x={bar.x + bar.width / 2}
          y={top - 6}
          textAnchor="middle"
          fontFamily={FONTS.semibold}
          fontSize={Math.min(LABEL_FONT_SIZE, bar.width / (maxLabelLength * LABEL_CHARACTER_WIDTH_RATIO))}
          fill={bar.raw.isInPeriod ? colors.text : colors.textMuted}
        >
          {labels[bar.dataIndex]}
        </SvgText>
      </>
    );
  }

  return (
    <View style={styles.container}>
      <BarChart
        data={months}
        xKey="month"
        yKey="total"
        width={windowWidth - 2 * SPACING.page}
        height={CHART_HEIGHT}
        // The default domain centers the baseline when every total is 0.
        yDomain={[0, Math.max(1, ...months.map(({ total }) => total))]}
        barWidthRatio={0.92}
        labelStrategy="show"
        showHorizontalGridLines={false}
        showYAxisLabels={false}
        // The chart reserves room for y labels even when they are hidden.
        formatYLabel={() => ''}
        formatXLabel={(month) => formatDate(month, 'shortMonth')}
        renderBar={renderBar}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          mutedText: colors.textMuted,
          typography: { fontFamily: FONTS.regular, axisLabelSize: LABEL_FONT_SIZE },
        }}
        accessibilityLabel={months
          .map(({ month, total }) => `${formatDate(month, 'month')}: ${formatRoundedAmount(total)}`)
          .join('. ')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart has its own side padding, which replaces the card's.
  container: { alignItems: 'center', marginHorizontal: -SPACING.card },
});
