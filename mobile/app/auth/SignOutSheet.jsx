import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAppStore } from '@/context/StoreContext';

export function SignOutSheet({ onClose }) {
  const signOut = useAppStore((state) => state.signOut);

  async function handleConfirm() {
    await signOut();
    onClose();
  }

  return (
    <ConfirmSheet
      title="Sign out?"
      message="Everything on this phone stays as it is. Your groups and backup stay in your account, and stop updating from here."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
