import { formatInstantDay } from '@doughkeep/core/dates';
import { buildBlock } from '@doughkeep/core/locks';
import { Column } from '@/components/Layout';
import { RadioCard } from '@/components/RadioCard';
import { useAppStore } from '@/context/StoreContext';
import { useMoney } from '@/hooks/useMoney';

/** A choice among `lengths` in days, each with its end date from `startDate` and the money it could keep. */
export function BlockLengthOptions({ lengths, startDate, now, value, onChange }) {
  const { formatRoundedAmount } = useMoney();
  const dailySpend = useAppStore((state) => state.profile.usual_daily_spend);

  return (
    <Column role="radiogroup" aria-label="Block length" gap={8}>
      {lengths.map((lengthDays) => (
        <RadioCard
          key={lengthDays}
          title={`${lengthDays} days`}
          subtitle={`To ${formatInstantDay(buildBlock(lengthDays, startDate).ends_at, now)}`}
          value={dailySpend > 0 && `Keep ${formatRoundedAmount(dailySpend * lengthDays)}`}
          isSelected={lengthDays === value}
          onPress={() => onChange(lengthDays)}
        />
      ))}
    </Column>
  );
}
