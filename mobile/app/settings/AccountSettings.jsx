import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OfflineNotice } from '@/app/auth/OfflineNotice';
import { PendingDeletionNotice } from '@/app/auth/PendingDeletionNotice';
import { SignOutSheet } from '@/app/auth/SignOutSheet';
import { BackUpButton } from '@/app/backup/BackUpButton';
import { BackupFailureNotice } from '@/app/backup/BackupFailureNotice';
import { ListItem, ListSection } from '@/components/ListSection';
import { useAccount } from '@/hooks/useAccount';
import { useBackupStatus } from '@/hooks/useBackupStatus';

export function AccountSettings() {
  const navigation = useNavigation();
  const { account, isSignedIn, isSessionExpired } = useAccount();
  const { lastBackupText } = useBackupStatus();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <ListSection title="Account">
      <PendingDeletionNotice />
      {!isSignedIn && (
        <ListItem
          icon="person-outline"
          background={isSessionExpired ? 'tintOrange' : 'tintGreen'}
          title={isSessionExpired ? 'Sign in again' : 'Sign in'}
          subtitle={isSessionExpired ? 'Groups and backup are paused' : 'Only needed for groups and backup'}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {account && (
        <ListItem
          icon="log-out-outline"
          background="tintPurple"
          title="Sign out"
          subtitle={account.email}
          onPress={() => setIsSigningOut(true)}
        />
      )}
      <ListItem
        icon="cloud-outline"
        background="tintBlue"
        title="Backup and restore"
        subtitle={lastBackupText ? `Last backup ${lastBackupText}` : 'Back up once, and it updates daily'}
        onPress={() => navigation.navigate('Backup')}
      />
      {isSignedIn && (
        <>
          <BackupFailureNotice />
          <OfflineNotice message="Reconnect to back up." />
          <BackUpButton variant="outline" isCompact />
        </>
      )}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ListSection>
  );
}
