import { OrderSheet } from '@/app/orders/OrderSheet';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';

/** Edits or deletes a stored order. Neither changes a check-in, so a check-in order keeps its date. */
export function StoredOrderSheet({ order, onClose }) {
  const updateOrder = useAppStore((state) => state.updateOrder);
  const deleteOrder = useAppStore((state) => state.deleteOrder);
  const isCheckInOrder = order.source === 'checkin';

  function handleSave(fields) {
    updateOrder(order.id, fields);
    onClose();
    showToast('Order saved');
  }

  function handleDelete() {
    deleteOrder(order.id);
    onClose();
    showToast('Order deleted');
  }

  return (
    <OrderSheet
      order={order}
      isDateLocked={isCheckInOrder}
      onSave={handleSave}
      onDelete={handleDelete}
      onClose={onClose}
    >
      {isCheckInOrder && (
        <Notice message="This came from a check-in. Editing or deleting it won’t change that day’s answer." />
      )}
    </OrderSheet>
  );
}
