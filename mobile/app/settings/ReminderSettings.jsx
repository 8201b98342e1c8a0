import { REMINDER_TIMES } from '@doughkeep/core/checkIns';
import { formatTime } from '@doughkeep/core/dates';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { ListIcon, ListSection } from '@/components/ListSection';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppStore } from '@/context/StoreContext';
import { useReminder } from '@/hooks/useReminder';
import { ReminderBlockedCard } from './ReminderBlockedCard';

const SUGGESTED_TIMES = ['19:00', '21:00', '23:00'];

function ReminderTimePicker({ time, onChange }) {
  return (
    <>
      <Stepper
        label="reminder time"
        value={REMINDER_TIMES.indexOf(time)}
        valueText={formatTime(time)}
        min={0}
        max={REMINDER_TIMES.length - 1}
        onChange={(timeIndex) => onChange(REMINDER_TIMES[timeIndex])}
      />
      <Row role="radiogroup" aria-label="Reminder time" gap={8} justify="center" wrap>
        {SUGGESTED_TIMES.map((suggestedTime) => (
          <Chip
            key={suggestedTime}
            label={formatTime(suggestedTime).replace(':00', '')}
            isSelected={suggestedTime === time}
            onPress={() => onChange(suggestedTime)}
          />
        ))}
      </Row>
    </>
  );
}

export function ReminderSettings() {
  const { time, isBlocked } = useReminder();
  const enableReminder = useAppStore((state) => state.enableReminder);
  const disableReminder = useAppStore((state) => state.disableReminder);
  const updateProfile = useAppStore((state) => state.updateProfile);

  return (
    <ListSection title="Check-in">
      <SwitchRow
        leading={<ListIcon name="notifications-outline" background="tintOrange" />}
        title="Daily reminder"
        subtitle="Skips days you’ve answered"
        value={time !== null}
        onChange={(isEnabled) => (isEnabled ? enableReminder() : disableReminder())}
      />
      {isBlocked && <ReminderBlockedCard />}
      {time !== null && !isBlocked && (
        <ReminderTimePicker
          time={time}
          onChange={(reminderTime) => updateProfile({ reminder_time: reminderTime })}
        />
      )}
    </ListSection>
  );
}
