import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { LIGHT_COLORS, RADII, SPACING } from '@/constants/theme';

/** One segment per page, filled up to `pageIndex`, and the close button. */
export function RevealHeader({ pageIndex, pageCount, onClose }) {
  return (
    <Row style={styles.header}>
      <Row
        flex={1}
        gap={5}
        accessible
        role="img"
        aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
        aria-live="polite"
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= pageIndex && styles.filledSegment]} />
        ))}
      </Row>
      <IconButton icon="close" label="Close" background="track" onPress={() => onClose()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.page, paddingVertical: 6 },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: LIGHT_COLORS.track },
  filledSegment: { backgroundColor: LIGHT_COLORS.text },
});
