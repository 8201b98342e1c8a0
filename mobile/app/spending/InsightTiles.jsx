import { formatDateNear, formatTime } from '@doughkeep/core/dates';
import { formatCount } from '@doughkeep/core/text';
import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import moneyWithWings from '@iconify-icons/fluent-emoji-flat/money-with-wings';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { EqualRow } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { useSumFormatter } from '@/hooks/useSumFormatter';
import { StatTile } from './StatTile';

/** The single-fact insights that have data, two per row. `background` overrides their pastel tints. */
export function InsightTiles({ insights: { restaurants, times, busiestWeekday, largestOrder }, background }) {
  const today = useAppStore((state) => state.today);
  const formatSum = useSumFormatter();
  const [topRestaurant] = restaurants;
  const describeOrder = ({ restaurant, date }) =>
    [restaurant, date && formatDateNear(date, today, 'short')].filter(Boolean);

  const tiles = [
    topRestaurant && {
      illustration: trophy,
      tint: 'tintOrange',
      label: 'Most ordered',
      text: topRestaurant.name,
      details: [formatCount(topRestaurant.orderCount, 'order'), formatSum(topRestaurant.total)],
    },
    times && {
      illustration: crescentMoon,
      tint: 'tintPurple',
      label: 'Latest night',
      text: formatTime(times.latestOrder.time),
      details: describeOrder(times.latestOrder),
    },
    busiestWeekday && {
      illustration: spiralCalendar,
      tint: 'tintBlue',
      label: 'Hungriest day',
      text: busiestWeekday.name,
      details: [formatCount(busiestWeekday.orderCount, 'order'), formatSum(busiestWeekday.total)],
    },
    largestOrder && {
      illustration: moneyWithWings,
      tint: 'tintGreen',
      label: 'Biggest order',
      figure: formatSum(largestOrder.total),
      details: describeOrder(largestOrder),
    },
  ].filter(Boolean);
  const rows = [tiles.slice(0, 2), tiles.slice(2)].filter((row) => row.length > 0);

  return rows.map((row) => (
    <EqualRow key={row[0].label}>
      {row.map(({ tint, ...tile }) => (
        <StatTile key={tile.label} background={background ?? tint} {...tile} />
      ))}
    </EqualRow>
  ));
}
