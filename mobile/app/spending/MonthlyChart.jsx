import { formatDate } from '@doughkeep/core/dates';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { MonthlyBars } from './MonthlyBars';

/** Returns the index of the newest page with spending in the period, or 0 when there is none. */
function findInitialPageIndex(monthPages) {
  const pageIndex = monthPages.findIndex((months) =>
    months.some(({ isInPeriod, total }) => isInPeriod && total > 0),
  );
  return Math.max(0, pageIndex);
}

function formatMonthWithYear({ month }) {
  return `${formatDate(month, 'shortMonth')} ${month.slice(0, 4)}`;
}

/**
 * Shows `monthPages` one at a time. One scrolling chart of a long history would exceed the bitmap size
 * that Android can draw.
 */
export function MonthlyChart({ monthPages }) {
  const [requestedIndex, setRequestedIndex] = useState(() => findInitialPageIndex(monthPages));
  const lastIndex = monthPages.length - 1;
  const pageIndex = Math.min(requestedIndex, lastIndex);
  const months = monthPages[pageIndex];

  return (
    <Column gap={0}>
      <MonthlyBars months={months} />
      {lastIndex > 0 && (
        <Row justify="space-between" gap={4}>
          <IconButton
            icon="chevron-back"
            label="Earlier months"
            isDisabled={pageIndex === lastIndex}
            onPress={() => setRequestedIndex(pageIndex + 1)}
          />
          <AppText variant="captionStrong" align="center" aria-live="polite">
            {formatMonthWithYear(months[0])} to {formatMonthWithYear(months.at(-1))}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Later months"
            isDisabled={pageIndex === 0}
            onPress={() => setRequestedIndex(pageIndex - 1)}
          />
        </Row>
      )}
    </Column>
  );
}
