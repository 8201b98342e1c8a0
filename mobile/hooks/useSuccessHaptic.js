import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';

/** Plays the success haptic once, when the caller mounts. */
export function useSuccessHaptic() {
  const { haptics } = useServices();

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);
}
