import { useEffect, useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { createFakePermission } from './createFakePermission';
import { FRIDGE_PHOTO_URI } from './fridgePhoto';

export function createFakeCamera() {
  let isAvailable = true;

  function FakePreview({ ref, onReady, onError, style }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => FRIDGE_PHOTO_URI }));
    useEffect(() => {
      if (isAvailable) onReady();
      else onError();
    }, [onReady, onError]);

    return <Image source={{ uri: FRIDGE_PHOTO_URI }} style={style} />;
  }

  return {
    ...createFakePermission(),
    Preview: FakePreview,

    // Simulation controls
    setAvailable(isCameraAvailable) {
      isAvailable = isCameraAvailable;
    },
  };
}
