import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { createCamera } from '@/services/createCamera';

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('requestPermission maps %j to %s', async (response, expectedStatus) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

  expect(await createCamera().requestPermission()).toBe(expectedStatus);
});

test('takePhoto resolves the URI of the captured picture', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///cache/photo.jpg' });
  const { Preview } = createCamera();
  const previewRef = createRef();
  render(<Preview ref={previewRef} />);

  expect(await previewRef.current.takePhoto()).toBe('file:///cache/photo.jpg');
});
