import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const OPEN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 90;

/** Slides a sheet in, moves it with a drag, and calls `onDismiss` after a drag past DISMISS_DISTANCE. */
export function useSheetMotion(onDismiss) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(0, OPEN_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, OPEN_TIMING));
      if (translationY > DISMISS_DISTANCE) onDismiss();
    });

  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  return { dragGesture, sheetStyle, backdropStyle };
}
