import { DEFAULT_REMINDER_TIME } from '@doughkeep/core/checkIns';
import { formatTime } from '@doughkeep/core/dates';
import bell from '@iconify-icons/fluent-emoji-flat/bell';
import { ReminderBlockedCard } from '@/app/settings/ReminderBlockedCard';
import { Button } from '@/components/Button';
import { EqualRow } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';
import { useReminder } from '@/hooks/useReminder';

export function ReminderOfferCard() {
  const { isBlocked, isOffered } = useReminder();
  const enableReminder = useAppStore((state) => state.enableReminder);
  const disableReminder = useAppStore((state) => state.disableReminder);

  if (!isOffered) return null;
  if (isBlocked) return <ReminderBlockedCard />;

  async function handleAccept() {
    if (await enableReminder()) showToast('Reminder set. You can change the time in Settings.');
  }

  return (
    <RowCard
      background="tintPurple"
      illustration={bell}
      title={`Want a nudge at ${formatTime(DEFAULT_REMINDER_TIME)}?`}
      subtitle="Check in right from the notification."
    >
      <EqualRow>
        <Button label="No thanks" variant="tonal" isCompact onPress={disableReminder} />
        <Button label="Remind me" isCompact onPress={handleAccept} />
      </EqualRow>
    </RowCard>
  );
}
