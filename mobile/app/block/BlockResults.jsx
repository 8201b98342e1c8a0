import { calculateBlockResults } from '@doughkeep/core/locks';
import { pluralizeNoun } from '@doughkeep/core/text';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column, EqualRow } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { useBlock } from '@/hooks/useBlock';
import { useMoney } from '@/hooks/useMoney';

function Result({ figure, label }) {
  return (
    <Column gap={0} accessible>
      <Figure size={32} align="center">
        {figure}
      </Figure>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </Column>
  );
}

/** The clean days and money kept during the latest block, if there were any. */
export function BlockResults({ background }) {
  const { formatAmount } = useMoney();
  const { block, now } = useBlock();
  const checkIns = useAppStore((state) => state.checkIns);
  const { cleanDayCount, moneyKept } = calculateBlockResults(block, checkIns, now);
  if (cleanDayCount === 0) return null;

  return (
    <Card background={background}>
      <EqualRow>
        <Result figure={cleanDayCount} label={pluralizeNoun(cleanDayCount, 'clean day')} />
        <Result figure={formatAmount(moneyKept)} label="kept on the way" />
      </EqualRow>
    </Card>
  );
}
