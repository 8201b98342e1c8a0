import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** A member's initial on a disc. */
export function MemberAvatar({ name, size, background }) {
  const { colors } = useTheme();
  const [initial] = name.match(/[\p{L}\p{N}]/u) ?? [...name];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <AppText variant="heading" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
