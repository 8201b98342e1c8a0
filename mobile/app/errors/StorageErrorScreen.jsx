import cardFileBox from '@iconify-icons/fluent-emoji-flat/card-file-box';
import mobilePhoneWithArrow from '@iconify-icons/fluent-emoji-flat/mobile-phone-with-arrow';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';

const MESSAGES = {
  unreadable: {
    source: cardFileBox,
    title: 'We can’t open your data',
    message:
      'Nothing has been changed or deleted. Restart your phone and try again. If that doesn’t help, reinstall Doughkeep to restore a backup or start over.',
  },
  newer_version: {
    source: mobilePhoneWithArrow,
    title: 'Time for an update',
    message:
      'Your data was saved by a newer Doughkeep. It’s all still here, and opens once you update the app.',
  },
};

export function StorageErrorScreen() {
  const storageStatus = useAppStore((state) => state.storageStatus);
  const hydrateState = useAppStore((state) => state.hydrateState);

  async function handleRetry() {
    if (!(await hydrateState())) showToast('Still can’t open it.');
  }

  return (
    <Screen>
      <StateMessage {...MESSAGES[storageStatus]}>
        <Button label="Try again" onPress={handleRetry} />
      </StateMessage>
    </Screen>
  );
}
