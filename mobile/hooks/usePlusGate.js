import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '@/context/StoreContext';

/** `openPlusScreen` opens a route for a subscriber, and otherwise the paywall, which continues to it. */
export function usePlusGate() {
  const navigation = useNavigation();
  const hasPlus = useAppStore((state) => state.entitlement.active);

  function openPlusScreen(name, params) {
    if (hasPlus) navigation.navigate(name, params);
    else navigation.navigate('Paywall', { nextRoute: { name, params } });
  }

  return { hasPlus, openPlusScreen };
}
