import { calculateStreak } from '@doughkeep/core/checkIns';
import { formatNumber } from '@doughkeep/core/money';
import { pluralizeNoun } from '@doughkeep/core/text';
import { FigureStrip } from '@/components/FigureStrip';
import { useAppStore } from '@/context/StoreContext';
import { useMoney } from '@/hooks/useMoney';

/** Summarizes the `fields` of the device or of a backup, so that the user can tell them apart. */
export function DataFigures({ fields: { profile, orders, checkIns, goals } }) {
  const today = useAppStore((state) => state.today);
  const locale = useAppStore((state) => state.locale);
  const { formatCompactAmount } = useMoney(profile.currency);
  const streak = calculateStreak(checkIns, today);

  const buildCountFigure = (count, noun) => ({
    label: pluralizeNoun(count, noun),
    text: formatNumber(count, locale),
  });

  return (
    <FigureStrip
      figures={[
        buildCountFigure(orders.length, 'order'),
        buildCountFigure(checkIns.length, 'check-in'),
        buildCountFigure(goals.length, 'goal'),
        { label: 'kept', text: formatCompactAmount(streak.money_kept) },
      ]}
    />
  );
}
