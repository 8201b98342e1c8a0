import rainCloud from '@iconify-icons/fluent-emoji-flat/cloud-with-rain';
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { StateMessage } from '@/components/StateMessage';
import { describeAccountFailure } from '@/constants/accountFailures';
import { useAppStore } from '@/context/StoreContext';
import { useAccount } from '@/hooks/useAccount';
import { GroupIntroduction } from './GroupIntroduction';

/** Every state of the Group tab that has no ranking to show. */
export function NoGroupMessage({ onAddGroup }) {
  const navigation = useNavigation();
  const { isSignedIn, isSessionExpired } = useAccount();
  const isOnline = useAppStore((state) => state.isOnline);
  const hasLoaded = useAppStore((state) => state.groupsFetchedAt !== null);
  const failureCode = useAppStore((state) => state.groupsFailureCode);
  const refreshGroups = useAppStore((state) => state.refreshGroups);

  if (!isSignedIn) {
    const message = isSessionExpired
      ? 'You were signed out. Sign in again to see your groups.'
      : 'Skipping delivery is easier when your friends are watching.';
    return (
      <GroupIntroduction title="Who keeps the most?" message={message}>
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </GroupIntroduction>
    );
  }
  if (!isOnline) {
    return (
      <StateMessage
        source={satelliteAntenna}
        background="tintBlue"
        title="You’re offline"
        message="Groups will load as soon as you reconnect. Your check-ins still count."
      />
    );
  }
  if (failureCode) {
    return (
      <StateMessage
        source={rainCloud}
        background="tintBlue"
        title="Your groups didn’t load"
        message={describeAccountFailure({ code: failureCode })}
      >
        <Button label="Try again" onPress={refreshGroups} />
      </StateMessage>
    );
  }
  if (!hasLoaded) {
    return (
      <StateMessage
        source={trophy}
        title="Finding your groups"
        message="Counting everyone’s dough."
        isLoading
      />
    );
  }
  return (
    <GroupIntroduction title="Pick your rivals" message="Start a group, or join a friend’s.">
      <Button label="Start a group" onPress={() => onAddGroup('create')} />
      <Button label="Join with a code" variant="outline" onPress={() => onAddGroup('join')} />
    </GroupIntroduction>
  );
}
