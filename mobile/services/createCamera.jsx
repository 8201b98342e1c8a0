import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/** Android shows its prompt again after a first refusal, so only a final refusal counts as "denied". */
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The back camera's live image. After `onReady`, `ref.takePhoto()` resolves a temporary file's URI. */
function CameraPreview({ ref, isTorchOn, onReady, onError, style }) {
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({ takePhoto: async () => (await viewRef.current.takePictureAsync()).uri }));

  return (
    <CameraView
      ref={viewRef}
      enableTorch={isTorchOn}
      style={style}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createCamera() {
  return {
    getPermissionStatus: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
    Preview: CameraPreview,
  };
}
