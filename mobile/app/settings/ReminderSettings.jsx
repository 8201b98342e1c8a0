import { REMINDER_TIMES } from '@doughkeep/core/checkIns';
import { formatTime } from '@doughkeep/core/dates';
import { ChipRow } from '@/components/ChipRow';
import { ListIcon, ListSection } from '@/components/ListSection';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppStore } from '@/context/StoreContext';
import { useReminder } from '@/hooks/useReminder';
import { ReminderBlockedCard } from './ReminderBlockedCard';

const TIME_OPTIONS = [
  { value: '19:00', label: '7 pm' },
  { value: '21:00', label: '9 pm' },
  { value: '23:00', label: '11 pm' },
];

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
      <ChipRow options={TIME_OPTIONS} value={time} onChange={onChange} />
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
