import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Touchable } from './Touchable';

/** A pill choice. `role` is "radio" for one of several, "checkbox" for a toggle, or "button". */
export function Chip({ label, illustration, icon, isSelected = false, role = 'radio', ...touchableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      {...touchableProps}
    >
      {illustration && <Illustration source={illustration} size={20} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
