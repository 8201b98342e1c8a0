import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { ScreenshotThumbnail } from '../ScreenshotThumbnail';

const MARKERS = {
  queued: { label: 'waiting', icon: 'time-outline', background: 'surface', color: 'text' },
  active: { label: 'reading', background: 'brand', color: 'onBrand' },
  done: { label: 'read', icon: 'checkmark', background: 'success', color: 'onPrimary' },
  failed: { label: 'not read', icon: 'alert', background: 'danger', color: 'onPrimary' },
};

function ScreenshotTile({ requestId, number, marker: { label, icon, background, color } }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`Screenshot ${number}: ${label}`} style={styles.tile}>
      <ScreenshotThumbnail requestId={requestId} width="100%" />
      <View
        aria-hidden
        style={[styles.marker, { backgroundColor: colors[background], borderColor: colors.background }]}
      >
        {icon ? <Icon name={icon} size={18} color={color} /> : <ActivityIndicator color={colors[color]} />}
      </View>
    </View>
  );
}

/** The screenshots of an import, each marked with its progress. */
export function ScreenshotGrid({ requests, activeRequests }) {
  return (
    <Row gap={0} wrap style={styles.grid}>
      {requests.map((request, requestIndex) => (
        <ScreenshotTile
          key={request.id}
          requestId={request.id}
          number={requestIndex + 1}
          marker={MARKERS[activeRequests.includes(request) ? 'active' : request.status]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -5 },
  tile: { width: '25%', padding: 5 },
  marker: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
});
