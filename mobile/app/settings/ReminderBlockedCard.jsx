import bellWithSlash from '@iconify-icons/fluent-emoji-flat/bell-with-slash';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';

/** Shown in Settings and on Home while the reminder is switched on without the notification permission. */
export function ReminderBlockedCard() {
  const { reminders } = useServices();
  const canRequestPermission = useAppStore((state) => state.reminderPermission === 'undetermined');
  const enableReminder = useAppStore((state) => state.enableReminder);
  const disableReminder = useAppStore((state) => state.disableReminder);

  return (
    <RowCard
      background="tintRed"
      illustration={bellWithSlash}
      title="Your reminder can’t get through"
      subtitle="Allow notifications for Doughkeep and it starts by itself."
    >
      <Row wrap>
        <Button label="Turn off" variant="tonal" isCompact style={styles.button} onPress={disableReminder} />
        <Button
          label={canRequestPermission ? 'Allow' : 'Open settings'}
          isCompact
          style={styles.button}
          onPress={canRequestPermission ? enableReminder : reminders.openPermissionSettings}
        />
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
