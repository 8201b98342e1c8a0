import bandage from '@iconify-icons/fluent-emoji-flat/adhesive-bandage';
import rainCloud from '@iconify-icons/fluent-emoji-flat/cloud-with-rain';
import key from '@iconify-icons/fluent-emoji-flat/key';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import parcel from '@iconify-icons/fluent-emoji-flat/package';
import rocket from '@iconify-icons/fluent-emoji-flat/rocket';
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { describeAccountFailure } from '@/constants/accountFailures';
import { useAppStore } from '@/context/StoreContext';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncResult } from '@/hooks/useAsyncResult';

// Downloading these again would not help.
const REFUSALS = {
  backup_too_new: { source: rocket, title: 'Time for an update' },
  backup_corrupt: { source: bandage, title: 'We can’t read this backup' },
};

function MessageScreen(messageProps) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <StateMessage background="tintBlue" {...messageProps} />
    </Screen>
  );
}

function BackupDownload({ noBackupAction, children }) {
  const navigation = useNavigation();
  const { account } = useAccount();
  const fetchBackup = useAppStore((state) => state.fetchBackup);
  const { status, value: remoteBackup, error, retryLoad } = useAsyncResult(fetchBackup);
  const refusal = REFUSALS[error?.code];

  if (status === 'loading') {
    return (
      <MessageScreen
        source={parcel}
        title="Finding your backup"
        message="Nothing changes until you say so."
        isLoading
      />
    );
  }
  if (refusal) {
    return (
      <MessageScreen {...refusal} message={describeAccountFailure(error)}>
        <Button label="Go back" onPress={navigation.goBack} />
      </MessageScreen>
    );
  }
  if (status === 'failed') {
    return (
      <MessageScreen
        source={rainCloud}
        title="Your backup didn’t load"
        message={describeAccountFailure(error)}
      >
        <Button label="Try again" onPress={retryLoad} />
      </MessageScreen>
    );
  }
  if (remoteBackup === null) {
    return (
      <MessageScreen
        source={magnifyingGlass}
        title="No backup here"
        message={`We have no backup for ${account.email}.`}
      >
        {noBackupAction}
        <Button label="Go back" variant="text" onPress={navigation.goBack} />
      </MessageScreen>
    );
  }
  return children(remoteBackup);
}

/** Shows each state on the way to a valid backup, and then the screen that `children(remoteBackup)` returns. */
export function RemoteBackupLoader(downloadProps) {
  const navigation = useNavigation();
  const isOnline = useAppStore((state) => state.isOnline);
  const { isSignedIn } = useAccount();

  if (!isOnline) {
    return (
      <MessageScreen
        source={satelliteAntenna}
        title="You’re offline"
        message="We’ll look for your backup as soon as you reconnect."
      >
        <Button label="Go back" variant="outline" onPress={navigation.goBack} />
      </MessageScreen>
    );
  }
  if (!isSignedIn) {
    return (
      <MessageScreen
        source={parcel}
        leftSource={key}
        rightSource={mobilePhone}
        title="Welcome back"
        message="Sign in with the email you backed up with, and we’ll find your orders, streak and goals."
      >
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </MessageScreen>
    );
  }
  return <BackupDownload {...downloadProps} />;
}
