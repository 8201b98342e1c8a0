import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';

/** Returns a function that restores the subscription and reports the outcome in a toast. */
export function useRestorePurchases() {
  const restorePurchases = useAppStore((state) => state.restorePurchases);

  return async function handleRestore() {
    try {
      const isRestored = await restorePurchases();
      showToast(isRestored ? 'Plus is restored' : 'We found no subscription on this store account.');
    } catch {
      showToast('We couldn’t reach the store. Please try again.');
    }
  };
}
