import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { RowCard } from '@/components/RowCard';
import { useAppStore } from '@/context/StoreContext';
import { describeFridgePhoto } from './describeFridgePhoto';

/** A fridge photo that waits for a connection or has failed. */
export function PendingPhotoCard({ photo }) {
  const navigation = useNavigation();
  const discardFridgePhoto = useAppStore((state) => state.discardFridgePhoto);
  const retryFridgePhoto = useAppStore((state) => state.retryFridgePhoto);
  const { title, message } = describeFridgePhoto(photo);
  const hasFailed = photo.status === 'failed';
  const recoveryProps = photo.canRetry
    ? { label: 'Try again', icon: 'refresh', onPress: retryFridgePhoto }
    : { label: 'Retake photo', icon: 'camera-outline', onPress: () => navigation.navigate('FridgeCamera') };

  return (
    <RowCard
      aria-live="polite"
      background={hasFailed ? 'tintRed' : 'tintBlue'}
      leading={photo.uri && <Image source={{ uri: photo.uri }} style={styles.thumbnail} />}
      title={title}
      subtitle={message}
      trailing={
        <IconButton
          icon="trash-outline"
          label="Discard photo"
          background="background"
          onPress={discardFridgePhoto}
        />
      }
    >
      {hasFailed && <Button isCompact variant="tonal" {...recoveryProps} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 58, borderRadius: 10 },
});
