import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export const CONFETTI_DURATION_MS = 1800;

const COLORS = ['#FFDE1A', '#2E7D32', '#4DD0E1', '#FF8A80', '#7BD88F', '#B39DDB'];
const PIECE_COUNT = 36;
// Multiples of the golden angle spread the pieces evenly without a visible pattern.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function ConfettiPiece({ pieceIndex, radius, progress }) {
  const angle = pieceIndex * GOLDEN_ANGLE;
  const distance = radius * Math.sqrt((pieceIndex + 1) / PIECE_COUNT);

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burstDistance = distance * (1 - (1 - time) ** 5);
    const fallDistance = radius * time ** 2;
    return {
      opacity: interpolate(time, [0, 0.03, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: burstDistance * Math.cos(angle) },
        { translateY: burstDistance * Math.sin(angle) + fallDistance },
        { rotate: `${angle + 12 * time * Math.cos(angle)}rad` },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.piece, { backgroundColor: COLORS[pieceIndex % COLORS.length] }, motionStyle]}
    />
  );
}

/** One burst over its parent when it mounts. With reduced motion, it ends at once and nothing is visible. */
export function Confetti() {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: CONFETTI_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PIECE_COUNT }, (_, pieceIndex) => (
        <ConfettiPiece key={pieceIndex} pieceIndex={pieceIndex} radius={width * 0.55} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: '32%', left: '50%', width: 8, height: 14, borderRadius: 3 },
});
