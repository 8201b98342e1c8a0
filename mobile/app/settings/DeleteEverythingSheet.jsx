import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { useAppStore } from '@/context/StoreContext';
import { useAccount } from '@/hooks/useAccount';
import { useIsLocked } from '@/hooks/useLock';

function describeAccountDeletion({ isSignedIn, isSessionExpired }) {
  if (isSessionExpired) return ' You’re signed out, so you’ll finish deleting your account on our website.';
  return isSignedIn ? ' Your account, your backup and your place in any group go too.' : '';
}

export function DeleteEverythingSheet({ onClose }) {
  const navigation = useNavigation();
  const account = useAccount();
  const isLocked = useIsLocked();
  const deleteEverything = useAppStore((state) => state.deleteEverything);

  async function handleConfirm() {
    await deleteEverything();
    onClose();
    navigation.reset({ routes: [{ name: 'Welcome' }] });
  }

  return (
    <ConfirmSheet
      title="Delete everything?"
      message={`This wipes your orders, check-ins, goals, photos and reminders from this phone.${describeAccountDeletion(account)} There’s no undo.`}
      confirmLabel={isLocked ? 'I ordered, delete everything' : 'Delete everything'}
      cancelLabel="Keep my data"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {isLocked && (
        <Notice
          tone="warning"
          title="Delivery is locked right now"
          message="Deleting everything ends the lock, so it counts as “I ordered.”"
        />
      )}
      <Notice message="This doesn’t cancel a Plus subscription. Cancel that in your app store." />
    </ConfirmSheet>
  );
}
