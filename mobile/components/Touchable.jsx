import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button role, and visible pressed and disabled states. */
export function Touchable({ isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
