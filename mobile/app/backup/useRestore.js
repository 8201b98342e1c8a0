import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useBackupStatus } from '@/hooks/useBackupStatus';

/** Restores `remoteBackup` and opens Home. `isAutomatic` is whether this device backs up from then on. */
export function useRestore(remoteBackup) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const restoreBackup = useAppStore((state) => state.restoreBackup);
  const { isAutomaticAllowed } = useBackupStatus();
  const [isAutomatic, setIsAutomatic] = useState(isAutomaticAllowed);

  async function restoreAndOpenHome() {
    await restoreBackup(remoteBackup, { isAutomatic });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    haptics.playSuccess();
    showToast('Backup restored');
  }

  return { isAutomatic, setIsAutomatic, restoreAndOpenHome };
}
