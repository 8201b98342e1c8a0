import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// The delay lets the screen's opening transition finish first.
const START_DELAY_MS = 400;
const TIMING = { duration: 2400, easing: Easing.out(Easing.quad) };

/** Returns a progress that rises from 0 to 1 after mounting, and at once under reduced motion. */
export function useCountUp() {
  const animatedProgress = useSharedValue(0);
  const [progress, setProgress] = useState(0);

  useAnimatedReaction(
    () => animatedProgress.get(),
    (value) => scheduleOnRN(setProgress, value),
  );

  useEffect(() => {
    animatedProgress.set(withDelay(START_DELAY_MS, withTiming(1, TIMING)));
  }, [animatedProgress]);

  return progress;
}
