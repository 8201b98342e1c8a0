import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/RowCard';
import { useTheme } from '@/context/ThemeContext';
import { PhotoFrame } from '../PhotoFrame';
import { describeFridgePhoto } from './describeFridgePhoto';

const SCAN_DURATION_MS = 1600;

function ScanLine() {
  const { colors } = useTheme();
  const topPercent = useSharedValue(8);
  const positionStyle = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));
  const colorStyle = { backgroundColor: colors.brand, boxShadow: `0 0 18px 4px ${colors.brand}` };

  useEffect(() => {
    topPercent.set(withRepeat(withTiming(92, { duration: SCAN_DURATION_MS }), -1, true));
  }, [topPercent]);

  return <Animated.View style={[styles.scanLine, colorStyle, positionStyle]} />;
}

export function ReadingPhoto({ photo, onCancel }) {
  const { title, message } = describeFridgePhoto(photo);

  return (
    <>
      <PhotoFrame uri={photo.uri}>
        <ScanLine />
      </PhotoFrame>
      <RowCard
        aria-live="polite"
        background="tintBlue"
        illustration={magnifyingGlass}
        title={title}
        subtitle={message}
      />
      <Button label="Pick ingredients instead" variant="outline" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  scanLine: { position: 'absolute', left: 0, right: 0, height: 3 },
});
