import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '@/context/StoreContext';

/** Returns a function that ends onboarding and shows the Reveal, with only Home underneath it. */
export function useOpenReveal() {
  const navigation = useNavigation();
  const updateProfile = useAppStore((state) => state.updateProfile);

  return function openReveal() {
    updateProfile({ has_finished_onboarding: true });
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Reveal' }] });
  };
}
