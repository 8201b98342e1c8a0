import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { useAppStore } from '@/context/StoreContext';
import { useIsLocked } from '@/hooks/useLock';

export function DeleteEverythingSheet({ onClose }) {
  const navigation = useNavigation();
  const isSignedIn = useAppStore((state) => state.profile.signed_in_user_id !== null);
  const isLocked = useIsLocked();
  const deleteEverything = useAppStore((state) => state.deleteEverything);

  async function handleConfirm() {
    await deleteEverything();
    onClose();
    navigation.reset({ routes: [{ name: 'Welcome' }] });
  }

  const accountSentence = isSignedIn ? ' Your account, your backup and your place in any group go too.' : '';

  return (
    <ConfirmSheet
      title="Delete everything?"
      message={`This wipes your orders, check-ins, goals, photos and reminders from this phone.${accountSentence} There’s no undo.`}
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
