import { OrderSheet } from '@/app/orders/OrderSheet';
import { useAppStore } from '@/context/StoreContext';

/** Adds a manual order to the import in progress, then calls `onClose` and `onAdded`. */
export function AddOrderSheet({ onAdded, onClose }) {
  const addDraftOrder = useAppStore((state) => state.addDraftOrder);

  function handleSave(fields) {
    addDraftOrder(fields);
    onClose();
    onAdded();
  }

  return <OrderSheet onSave={handleSave} onClose={onClose} />;
}
