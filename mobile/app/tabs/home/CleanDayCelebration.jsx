import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Confetti, CONFETTI_DURATION_MS } from '@/components/Confetti';
import { useAppStore } from '@/context/StoreContext';
import { useSuccessHaptic } from '@/hooks/useSuccessHaptic';

/** The feedback on a "No". It ends by itself. */
export function CleanDayCelebration() {
  const endCelebration = useAppStore((state) => state.endCelebration);
  useSuccessHaptic();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility('Clean day counted.');
    const timer = setTimeout(endCelebration, CONFETTI_DURATION_MS);
    return () => clearTimeout(timer);
  }, [endCelebration]);

  return <Confetti />;
}
