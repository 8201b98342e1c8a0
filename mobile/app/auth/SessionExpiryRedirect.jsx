import { useEffect } from 'react';
import { navigationRef } from '@/app/navigationRef';
import { useAppStore } from '@/context/StoreContext';

/** Opens sign-in above the current screen when the backend rejects the session. */
export function SessionExpiryRedirect() {
  const needsSignInPrompt = useAppStore((state) => state.needsSignInPrompt);
  const markSignInPrompted = useAppStore((state) => state.markSignInPrompted);

  useEffect(() => {
    if (!needsSignInPrompt) return;
    navigationRef.navigate('SignIn');
    markSignInPrompted();
  }, [markSignInPrompted, needsSignInPrompt]);

  return null;
}
