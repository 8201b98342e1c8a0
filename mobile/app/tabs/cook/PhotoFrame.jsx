import { Image, StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';

/** Fills the free height with the photo at `uri` or with its children, under a short `hint`. */
export function PhotoFrame({ uri, hint, children }) {
  return (
    <Card background="surface" style={styles.frame}>
      {uri && (
        <Image source={{ uri }} aria-label="Your fridge photo" accessible style={StyleSheet.absoluteFill} />
      )}
      {children}
      {hint && <Badge label={hint} style={styles.hint} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 200 },
  hint: { alignSelf: 'center' },
});
