import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Ellipse, Path, Svg } from 'react-native-svg';
import { Illustration } from '@/components/Illustration';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const SCENE_SIZE = 350;
const MIN_SIZE = 150;
// The height of everything else on the welcome screen.
const RESERVED_HEIGHT = 430;
const PLATFORM_PATH = 'M175 140 338 232 175 324 12 232Z';
const PLATFORM_EDGE_PATH = 'M12 232V246L175 338 338 246V232Z';

/**
 * Illustrations standing on an isometric green platform. Each of `pictures` is
 * `{source, x, y, size, rotation}`, centered at `x` and `y` in a SCENE_SIZE square.
 */
export function PlatformScene({ pictures }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const sceneSize = Math.min(width - 2 * SPACING.page, Math.max(MIN_SIZE, height - RESERVED_HEIGHT));
  const scale = sceneSize / SCENE_SIZE;

  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width={sceneSize}
        height={sceneSize}
        viewBox={`0 0 ${SCENE_SIZE} ${SCENE_SIZE}`}
        strokeWidth={16}
        strokeLinejoin="round"
      >
        <Path d={PLATFORM_EDGE_PATH} fill={colors.brandGreen} stroke={colors.brandGreen} />
        <Path d={PLATFORM_PATH} fill={colors.success} stroke={colors.success} />
        <Ellipse cx={175} cy={250} rx={72} ry={22} fill={colors.brandGreen} />
      </Svg>
      {pictures.map(({ source, x, y, size, rotation = 0 }, pictureIndex) => (
        <Illustration
          key={pictureIndex}
          source={source}
          size={size * scale}
          style={{
            position: 'absolute',
            left: (x - size / 2) * scale,
            top: (y - size / 2) * scale,
            transform: [{ rotate: `${rotation}deg` }],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
});
