import { formatDateNear, formatTime } from '@doughkeep/core/dates';
import { formatCount } from '@doughkeep/core/text';
import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import moneyWithWings from '@iconify-icons/fluent-emoji-flat/money-with-wings';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { EqualRow } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { useMoney } from '@/hooks/useMoney';
import { joinDetails } from '../orders/OrderRow';
import { StatTile } from './StatTile';

/** The single-fact insights that have data, two per row. `background` overrides their pastel tints. */
export function InsightTiles({ insights: { restaurants, times, busiestWeekday, largestOrder }, background }) {
  const today = useAppStore((state) => state.today);
  const { formatAmount } = useMoney();
  const [topRestaurant] = restaurants;
  const describeOrder = ({ restaurant, date }) =>
    joinDetails(date && formatDateNear(date, today, 'short'), restaurant);

  const tiles = [
    topRestaurant && {
      illustration: trophy,
      tint: 'tintOrange',
      label: 'Most ordered',
      name: topRestaurant.name,
      detail: formatCount(topRestaurant.orderCount, 'order'),
    },
    times && {
      illustration: crescentMoon,
      tint: 'tintPurple',
      label: 'Latest night',
      figure: formatTime(times.latestOrder.time),
      detail: describeOrder(times.latestOrder),
    },
    busiestWeekday && {
      illustration: spiralCalendar,
      tint: 'tintBlue',
      label: 'Hungriest day',
      figure: busiestWeekday.name,
      detail: formatCount(busiestWeekday.orderCount, 'order'),
    },
    largestOrder && {
      illustration: moneyWithWings,
      tint: 'tintGreen',
      label: 'Biggest order',
      figure: formatAmount(largestOrder.total),
      detail: describeOrder(largestOrder),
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
