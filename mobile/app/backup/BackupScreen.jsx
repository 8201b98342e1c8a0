import checkMark from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import parcel from '@iconify-icons/fluent-emoji-flat/package';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import { useState } from 'react';
import { OfflineNotice } from '@/app/auth/OfflineNotice';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactList } from '@/components/FactList';
import { ListItem, ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { useAppStore } from '@/context/StoreContext';
import { useAccount } from '@/hooks/useAccount';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { BackUpButton } from './BackUpButton';
import { BackupFailureNotice } from './BackupFailureNotice';
import { DailyBackupSwitch } from './DailyBackupSwitch';
import { DeleteBackupSheet } from './DeleteBackupSheet';

const FACTS = [
  {
    icon: 'cloud-done-outline',
    tint: 'tintBlue',
    title: 'Saved on our server',
    subtitle:
      'Orders, estimate, check-ins, goals and their photos, block, budget, kitchen lists and settings.',
  },
  {
    icon: 'phone-portrait-outline',
    tint: 'tintPurple',
    title: 'Never in a backup',
    subtitle: 'Screenshots, fridge photos, workouts and which apps you block.',
  },
];

export function BackupScreen({ navigation }) {
  const { isSignedIn } = useAccount();
  const { lastBackupText, failureMessage, isAutomatic } = useBackupStatus();
  const setAutomaticBackup = useAppStore((state) => state.setAutomaticBackup);
  const [isDeleting, setIsDeleting] = useState(false);
  const isBackedUp = lastBackupText !== null && failureMessage === null;

  const footer = isSignedIn ? (
    <BackUpButton />
  ) : (
    <Button label="Sign in to back up" onPress={() => navigation.navigate('SignIn')} />
  );

  return (
    <Screen header={<ScreenHeader title="Backup" onBack={navigation.goBack} />} footer={footer}>
      <OfflineNotice message="Reconnect to back up or restore." />
      <BackupFailureNotice />
      <Card background={isBackedUp ? 'tintGreen' : 'tintBlue'}>
        <StateMessage
          source={parcel}
          leftSource={receipt}
          rightSource={isBackedUp ? checkMark : moneyBag}
          background="background"
          title={lastBackupText ? 'You have a backup' : 'Keep a spare copy'}
          message={
            lastBackupText
              ? `Last saved ${lastBackupText}.`
              : 'Back up once and it updates itself daily, ready for your next phone.'
          }
        />
      </Card>
      <Card>
        {lastBackupText && <DailyBackupSwitch value={isAutomatic} onChange={setAutomaticBackup} />}
        <ListItem
          icon="cloud-download-outline"
          background="tintOrange"
          title="Restore a backup"
          onPress={() => navigation.navigate('Restore')}
        />
        {isSignedIn && (
          <ListItem
            icon="trash-outline"
            background="tintRed"
            color="danger"
            title="Delete backup"
            onPress={() => setIsDeleting(true)}
          />
        )}
      </Card>
      <ListSection title="What goes where">
        <FactList facts={FACTS} />
      </ListSection>
      {isDeleting && isSignedIn && <DeleteBackupSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
