import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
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
      <Column gap={4} aria-live="polite">
        <Heading variant="title" align="center">
          {title}
        </Heading>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      <Button label="Pick ingredients instead" variant="outline" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  scanLine: { position: 'absolute', left: 0, right: 0, height: 3 },
});
