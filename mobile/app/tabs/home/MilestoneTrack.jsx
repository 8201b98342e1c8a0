import { MILESTONES } from '@doughkeep/core/checkIns';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Every milestone, filled up to `reachedMilestone`. */
export function MilestoneTrack({ reachedMilestone }) {
  const { colors } = useTheme();
  const label = `Milestone ${MILESTONES.indexOf(reachedMilestone) + 1} of ${MILESTONES.length}`;

  return (
    <Row accessible role="img" aria-label={label} gap={8}>
      {MILESTONES.map((milestone) => {
        const isReached = milestone <= reachedMilestone;
        return (
          <View
            key={milestone}
            style={[styles.marker, { backgroundColor: isReached ? colors.primary : colors.surface }]}
          >
            <AppText
              variant="captionStrong"
              color={isReached ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {milestone}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
