import { useState } from 'react';
import { Button } from '@/components/Button';
import { EqualRow } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { PhotoFrame } from '../PhotoFrame';
import { CameraAccessMessage } from './CameraAccessMessage';
import { Viewfinder } from './Viewfinder';

/** Gets a photo from the camera or, when that is unavailable or unwanted, from the library. */
function PhotoSource({ onPhoto }) {
  const { device, photos } = useServices();
  const { permissionStatus, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  async function handlePickPhoto() {
    try {
      const [uri] = await photos.pickImages({ limit: 1 });
      if (uri) onPhoto(uri);
    } catch {
      showToast('That photo didn’t open. Try another.');
    }
  }

  if (permissionStatus === null) return null;
  if (permissionStatus !== 'granted') {
    const handleResolve = permissionStatus === 'denied' ? device.openAppSettings : requestPermission;
    return (
      <CameraAccessMessage
        reason={permissionStatus}
        onResolve={handleResolve}
        onPickPhoto={handlePickPhoto}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <CameraAccessMessage
        reason="failed"
        onResolve={() => setHasCameraFailed(false)}
        onPickPhoto={handlePickPhoto}
      />
    );
  }
  return (
    <Viewfinder onCapture={onPhoto} onPickPhoto={handlePickPhoto} onError={() => setHasCameraFailed(true)} />
  );
}

export function FridgeCameraScreen({ navigation }) {
  const submitFridgePhoto = useAppStore((state) => state.submitFridgePhoto);
  const [photoUri, setPhotoUri] = useState(null);

  function handleUsePhoto() {
    submitFridgePhoto(photoUri);
    // popTo replaces this screen when the stack holds no Fridge route.
    navigation.popTo('Fridge');
  }

  return (
    <ThemeProvider scheme="dark">
      <Screen
        header={
          <ScreenHeader title="Fridge photo" backIcon="close" backLabel="Close" onBack={navigation.goBack} />
        }
      >
        {photoUri ? (
          <>
            <PhotoFrame uri={photoUri} hint="Sharp enough to read the labels?" />
            <EqualRow>
              <Button label="Retake" variant="outline" onPress={() => setPhotoUri(null)} />
              <Button label="Use photo" onPress={handleUsePhoto} />
            </EqualRow>
          </>
        ) : (
          <PhotoSource onPhoto={setPhotoUri} />
        )}
      </Screen>
    </ThemeProvider>
  );
}
