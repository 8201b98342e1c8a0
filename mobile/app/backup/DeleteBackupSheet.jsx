import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { describeAccountFailure } from '@/constants/accountFailures';
import { useAppStore } from '@/context/StoreContext';

export function DeleteBackupSheet({ onClose }) {
  const deleteBackup = useAppStore((state) => state.deleteBackup);

  async function handleConfirm() {
    try {
      await deleteBackup();
      onClose();
      showToast('Backup deleted');
    } catch (error) {
      showToast(describeAccountFailure(error));
    }
  }

  return (
    <ConfirmSheet
      title="Delete your backup?"
      message="This removes the copy on our server and stops the daily backup. Everything on this phone stays."
      confirmLabel="Delete backup"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
