import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { usePlusGate } from '@/hooks/usePlusGate';
import { QueuedGoalRow } from './GoalRows';
import { GoalSheetFooter } from './GoalSheetFooter';

/** Explains a goal beyond the limit. A subscriber has one only after an amendment reopens a goal. */
export function ReadOnlyGoalSheet({ goal, onClose }) {
  const { hasPlus, openPlusScreen } = usePlusGate();

  function handleContinue() {
    onClose();
    if (!hasPlus) openPlusScreen('Tabs', { screen: 'Goals' });
  }

  const footer = (
    <GoalSheetFooter goal={goal} label={hasPlus ? 'Got it' : 'Get Plus'} onPress={handleContinue} />
  );

  return (
    <BottomSheet title="On hold for now" footer={footer} onClose={onClose}>
      <QueuedGoalRow goal={goal} isReadOnly />
      <AppText color="textMuted">
        This goal keeps what you’ve saved and picks up again when its turn comes.
        {!hasPlus && ' With Plus, you can edit and reorder three goals at once.'}
      </AppText>
    </BottomSheet>
  );
}
