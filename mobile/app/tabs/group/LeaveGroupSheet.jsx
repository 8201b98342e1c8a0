import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { describeAccountFailure } from '@/constants/accountFailures';
import { useAppStore } from '@/context/StoreContext';

export function LeaveGroupSheet({ group, onLeft, onClose }) {
  const leaveGroup = useAppStore((state) => state.leaveGroup);
  const consequence =
    group.members.length === 1
      ? `You’re the last one in ${group.name}, so the group goes with you.`
      : `You’ll drop off the ranking of ${group.name}. You can rejoin with the code ${group.code}.`;

  async function handleConfirm() {
    try {
      await leaveGroup(group.id);
      onLeft();
      showToast(`You left ${group.name}`);
    } catch (error) {
      showToast(describeAccountFailure(error));
    }
  }

  return (
    <ConfirmSheet
      title="Leave this group?"
      message={`${consequence} Your streak stays yours.`}
      confirmLabel="Leave group"
      cancelLabel="Stay"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
