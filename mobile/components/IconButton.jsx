import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is what screen readers announce. */
export function IconButton({
  icon,
  label,
  background = 'surface',
  color,
  size = SIZES.touchTarget,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
