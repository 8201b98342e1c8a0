import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';

/** A text action whose 44-point touch target does not spread the list. */
export function LinkButton(buttonProps) {
  return <Button variant="link" isCompact style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { marginVertical: -6, paddingHorizontal: 0 },
});
