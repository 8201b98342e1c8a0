import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';
import { useBackupStatus } from '@/hooks/useBackupStatus';

/** "Back up now", or the way to the choice that a conflict needs. Its props go to Button. */
export function BackUpButton(buttonProps) {
  const navigation = useNavigation();
  const isOnline = useAppStore((state) => state.isOnline);
  const backUpData = useAppStore((state) => state.backUpData);
  const { hasConflict } = useBackupStatus();

  const openConflict = () => navigation.navigate('BackupConflict');

  async function handleBackUp() {
    const failureCode = await backUpData();
    if (failureCode === null) showToast('Backed up');
    if (failureCode === 'backup_conflict' && navigation.isFocused()) openConflict();
  }

  if (hasConflict) return <Button label="Choose what to keep" onPress={openConflict} {...buttonProps} />;

  return (
    <Button
      label="Back up now"
      icon="cloud-upload-outline"
      isDisabled={!isOnline}
      onPress={handleBackUp}
      {...buttonProps}
    />
  );
}
