import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 110;
const TIMING = { duration: 420, easing: Easing.out(Easing.cubic) };
const START_OFFSET = 28;

/**
 * Fades and slides its children in once `isVisible`, delayed by their `index` among siblings. The pager
 * mounts every page at once, so an entering animation would play off screen.
 */
export function SlideIn({ isVisible, index = 0, style, children }) {
  const progress = useDerivedValue(() =>
    isVisible ? withDelay((index + 1) * STAGGER_MS, withTiming(1, TIMING)) : withTiming(0, TIMING),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
