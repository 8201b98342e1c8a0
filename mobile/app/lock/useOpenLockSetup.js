import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '@/context/StoreContext';

/** Returns a function that opens the choice of apps and websites, by way of the permission if it is missing. */
export function useOpenLockSetup() {
  const navigation = useNavigation();
  const hasPermission = useAppStore((state) => state.hasBlockerPermission);
  return () => navigation.navigate(hasPermission ? 'LockSelection' : 'LockPermission');
}
