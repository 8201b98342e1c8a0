import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { IconButton } from './IconButton';

export const ADD_BUTTON_SIZE = 58;

/** The round add button of a tab. Pass it to Screen as `overlay`. */
export function AddButton({ label, onPress }) {
  return (
    <IconButton
      icon="add"
      label={label}
      background="primary"
      color="onPrimary"
      size={ADD_BUTTON_SIZE}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.page,
    bottom: SPACING.page,
    boxShadow: '0 4px 12px rgba(8, 14, 10, 0.25)',
  },
});
