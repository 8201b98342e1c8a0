import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StoreContext } from '@/context/StoreContext';

/**
 * Returns a function that ends onboarding and shows the Reveal above Home. A pending whole-history
 * question goes between them, so that it follows the Reveal however that is closed.
 */
export function useOpenReveal() {
  const navigation = useNavigation();
  const store = useContext(StoreContext);

  return function openReveal() {
    // Callers change historyStatus in the same event, so a rendered value would be stale.
    const { historyStatus, updateProfile } = store.getState();
    const routeNames =
      historyStatus === 'unconfirmed' ? ['Tabs', 'WholeHistory', 'Reveal'] : ['Tabs', 'Reveal'];
    updateProfile({ has_finished_onboarding: true });
    navigation.reset({ index: routeNames.length - 1, routes: routeNames.map((name) => ({ name })) });
  };
}
