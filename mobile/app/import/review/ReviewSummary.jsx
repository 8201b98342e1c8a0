import { MAX_ORDER_COUNT } from '@doughkeep/core/orders';
import { formatCount, formatList } from '@doughkeep/core/text';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useMoney } from '@/hooks/useMoney';

function describeSource({ orderCount, screenshotCount }) {
  const orders = orderCount === 0 ? 'No new orders' : formatCount(orderCount, 'order');
  return screenshotCount > 0 ? `${orders} from ${formatCount(screenshotCount, 'screenshot')}` : orders;
}

function listNotes(
  { duplicateCount, cancelledCount, unresolvedCount, replacedCount, updatedCount, updatedAmount },
  formatAmount,
) {
  const leftOutPhrases = [
    duplicateCount > 0 && formatCount(duplicateCount, 'duplicate'),
    cancelledCount > 0 && formatCount(cancelledCount, 'canceled order'),
  ].filter(Boolean);
  const addition = updatedAmount > 0 ? formatAmount(updatedAmount) : 'details';
  return [
    leftOutPhrases.length > 0 && `${formatList(leftOutPhrases)} left out`,
    unresolvedCount > 0 && `${formatCount(unresolvedCount, 'order')} not counted yet`,
    replacedCount > 0 && `Replaces ${formatCount(replacedCount, 'check-in order')}`,
    updatedCount > 0 && `Adds ${addition} to ${formatCount(updatedCount, 'saved order')}`,
  ].filter(Boolean);
}

/** The running total of a review, and what it leaves out. */
export function ReviewSummary({ summary }) {
  const { formatAmount } = useMoney();
  return (
    <>
      <Card background="accent" accessible aria-live="polite">
        <Column gap={2}>
          <AppText>{describeSource(summary)}</AppText>
          <Figure>{formatAmount(summary.total)}</Figure>
          {listNotes(summary, formatAmount).map((note) => (
            <AppText key={note} variant="caption">
              {note}
            </AppText>
          ))}
        </Column>
      </Card>
      {summary.excessCount > 0 && (
        <Notice
          tone="error"
          title={`${formatCount(summary.excessCount, 'order')} too many`}
          message={`Doughkeep holds up to ${formatCount(MAX_ORDER_COUNT, 'order')}. Delete some here or in Your spending to make room.`}
        />
      )}
    </>
  );
}
