import { StyleSheet } from 'react-native';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { Row } from './Layout';

/** A small pill label that cannot be pressed. */
export function Badge({ label, illustration, background = 'background', color, style }) {
  const { colors } = useTheme();
  return (
    <Row gap={6} style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {illustration && <Illustration source={illustration} size={16} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
});
