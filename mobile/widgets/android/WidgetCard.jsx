'use no memo';

import { FlexWidget } from 'react-native-android-widget';
import { RADII, SPACING } from '@/constants/theme';

/** Android draws a widget as one bitmap, so `accessibilityLabel` is all that a screen reader gets. */
export function WidgetCard({ backgroundColor, accessibilityLabel, children }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={accessibilityLabel}
      style={{ ...styles.card, backgroundColor }}
    >
      {children}
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-between',
    padding: SPACING.card,
    borderRadius: RADII.card,
  },
};
