import { calculateBlurRadius } from '@doughkeep/core/goals';
import { Image, StyleSheet, View } from 'react-native';
import { IllustrationDisc } from '@/components/Illustration';
import { getGoalIllustration } from '@/constants/goalIllustrations';
import { RADII } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { GoalScene } from './GoalScene';

export const THUMBNAIL_SIZE = 64;

const PICTURE_HEIGHT = 240;

/** The goal's photo, blurred according to its progress, or a drawn scene when it has none. */
export function GoalPicture({ goal, blurRadius = calculateBlurRadius(goal), style }) {
  const { photos } = useServices();

  return (
    <View style={[styles.picture, style]}>
      {goal.photo_file_name === null ? (
        <GoalScene goal={goal} />
      ) : (
        <Image
          aria-label={`Photo of ${goal.name}`}
          source={{ uri: photos.getPhotoUri(goal.photo_file_name) }}
          blurRadius={blurRadius}
          // The negative margin crops the edges that the blur smears.
          style={{ flex: 1, margin: -blurRadius }}
        />
      )}
    </View>
  );
}

/** A square miniature. The photo is scaled after it is blurred, so it is as sharp as the full picture. */
export function GoalThumbnail({ goal, size = THUMBNAIL_SIZE }) {
  if (goal.photo_file_name === null) {
    return (
      <IllustrationDisc
        source={getGoalIllustration(goal.name)}
        size={size}
        background="white"
        style={styles.thumbnail}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      <GoalPicture
        goal={goal}
        style={{ width: PICTURE_HEIGHT, transform: [{ scale: size / PICTURE_HEIGHT }] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: PICTURE_HEIGHT, overflow: 'hidden' },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
