import { calculateProgressPercentage } from '@doughkeep/core/goals';
import coin from '@iconify-icons/fluent-emoji-flat/coin';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '@/components/Illustration';
import { getGoalIllustration } from '@/constants/goalIllustrations';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Stands in for a missing photo: the goal's illustration on a disc that fills with its progress. */
export function GoalScene({ goal }) {
  const { colors, isDark } = useTheme();
  const haloStyle = { backgroundColor: colors.white, opacity: isDark ? 0.06 : 0.28 };

  return (
    <View style={[styles.scene, { backgroundColor: colors.accent }]}>
      <View style={[styles.circle, styles.outerHalo, haloStyle]} />
      <View style={[styles.circle, styles.innerHalo, haloStyle]} />
      <View style={[styles.circle, styles.disc, { backgroundColor: colors.white }]}>
        <View style={{ height: `${calculateProgressPercentage(goal)}%`, backgroundColor: colors.brand }} />
      </View>
      <Illustration source={getGoalIllustration(goal.name)} size={86} />
      <Illustration source={coin} size={36} style={styles.coin} />
      <Illustration source={sparkles} size={40} style={styles.sparkles} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: RADII.pill },
  outerHalo: { width: 310 },
  innerHalo: { width: 230 },
  disc: { height: '62%', justifyContent: 'flex-end', overflow: 'hidden' },
  coin: { position: 'absolute', left: '7%', bottom: '12%', transform: [{ rotate: '-14deg' }] },
  sparkles: { position: 'absolute', right: '6%', top: '34%' },
});
