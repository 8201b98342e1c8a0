import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { showToast } from '@/components/ToastHost';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { PhotoFrame } from '../PhotoFrame';

export function Viewfinder({ onCapture, onPickPhoto, onError }) {
  const { camera, haptics } = useServices();
  const { colors } = useTheme();
  const previewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function handleCapture() {
    setIsCapturing(true);
    haptics.playTap();
    try {
      onCapture(await previewRef.current.takePhoto());
    } catch {
      showToast('That photo didn’t take. Try again.');
      setIsCapturing(false);
    }
  }

  return (
    <>
      <PhotoFrame hint="Get close, with labels facing you">
        <camera.Preview
          ref={previewRef}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      </PhotoFrame>
      <Row justify="space-around">
        <IconButton icon="images-outline" label="Choose a photo" size={52} onPress={onPickPhoto} />
        <Touchable
          aria-label="Take photo"
          isDisabled={!isReady || isCapturing}
          style={[styles.shutterRing, { borderColor: colors.text }]}
          onPress={handleCapture}
        >
          <View style={[styles.shutter, { backgroundColor: colors.brand }]} />
        </Touchable>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label="Flashlight"
          color={isTorchOn ? 'brand' : 'text'}
          size={52}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  shutterRing: { width: 78, height: 78, padding: 4, borderWidth: 3, borderRadius: RADII.pill },
  shutter: { flex: 1, borderRadius: RADII.pill },
});
