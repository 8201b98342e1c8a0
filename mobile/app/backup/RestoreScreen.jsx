import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import parcel from '@iconify-icons/fluent-emoji-flat/package';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { useAppStore } from '@/context/StoreContext';
import { useDeviceData } from '@/hooks/useDeviceData';
import { DailyBackupSwitch } from './DailyBackupSwitch';
import { BackupDataCard, DeviceDataCard } from './DataCards';
import { RemoteBackupLoader } from './RemoteBackupLoader';
import { useRestore } from './useRestore';

function RestorePreview({ remoteBackup, onBack }) {
  const { hasDeviceData } = useDeviceData();
  const { isAutomatic, setIsAutomatic, restoreAndOpenHome } = useRestore(remoteBackup);
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <>
      <DailyBackupSwitch value={isAutomatic} onChange={setIsAutomatic} />
      <Button
        label="Restore this backup"
        onPress={hasDeviceData ? () => setIsConfirming(true) : restoreAndOpenHome}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Restore" onBack={onBack} />} footer={footer}>
      {hasDeviceData ? (
        <Notice
          tone="warning"
          title="This replaces what’s on this phone"
          message="The two aren’t merged. A running block stays in force."
        />
      ) : (
        <StateMessage
          source={parcel}
          leftSource={partyPopper}
          rightSource={moneyBag}
          background="tintBlue"
          title="There you are"
          message="We kept it warm for you."
        />
      )}
      <BackupDataCard remoteBackup={remoteBackup} background="tintBlue" />
      {hasDeviceData && <DeviceDataCard background="surface" />}
      {isConfirming && (
        <ConfirmSheet
          title="Replace this phone’s data?"
          message="Orders, check-ins and goals that aren’t in the backup will be lost. There’s no undo."
          confirmLabel="Replace and restore"
          isDestructive
          onConfirm={restoreAndOpenHome}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function RestoreScreen({ navigation }) {
  const signOut = useAppStore((state) => state.signOut);

  async function handleSwitchAccount() {
    await signOut();
    navigation.navigate('SignIn');
  }

  return (
    <RemoteBackupLoader
      noBackupAction={<Button label="Sign in with another email" onPress={handleSwitchAccount} />}
    >
      {(remoteBackup) => <RestorePreview remoteBackup={remoteBackup} onBack={navigation.goBack} />}
    </RemoteBackupLoader>
  );
}
