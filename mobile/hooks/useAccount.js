import { useAppStore } from '@/context/StoreContext';
import { selectIsSignedIn } from '@/store/account/accountState';

/** @returns {{account: Object|null, isSignedIn: boolean, isSessionExpired: boolean}} */
export function useAccount() {
  const account = useAppStore((state) => state.account);
  const isSignedIn = useAppStore(selectIsSignedIn);
  return { account, isSignedIn, isSessionExpired: account !== null && !isSignedIn };
}
