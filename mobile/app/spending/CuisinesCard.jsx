import { collapseRanking } from '@doughkeep/core/insights';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';
import { useTheme } from '@/context/ThemeContext';
import { LegendRow } from './LegendRow';

const SLICE_COLORS = ['primary', 'brand', 'violet', 'peach'];
const CHART_SIZE = 132;

export function CuisinesCard({ cuisines }) {
  const { colors } = useTheme();
  const slices = collapseRanking(cuisines, SLICE_COLORS.length);

  return (
    <Card>
      <Heading>Top cuisines</Heading>
      <Row gap={16} justify="center" wrap>
        <View aria-hidden style={styles.chart}>
          <DonutChart
            data={slices}
            valueKey="orderCount"
            labelKey="name"
            colors={SLICE_COLORS.map((color) => colors[color])}
            width={CHART_SIZE}
            height={CHART_SIZE}
            legend={false}
            sliceSeparator={{ visible: slices.length > 1, color: colors.background, width: 2 }}
            centerLabel={<Illustration source={getCuisineIllustration(slices[0].name)} size={36} />}
            theme={{ background: 'transparent' }}
          />
        </View>
        <Column gap={6} style={styles.legend}>
          {slices.map(({ name, percent }, index) => (
            <LegendRow
              key={SLICE_COLORS[index]}
              color={SLICE_COLORS[index]}
              label={name}
              value={`${percent}%`}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding that the chart draws around its ring.
  chart: { margin: -10 },
  legend: { flexGrow: 1 },
});
