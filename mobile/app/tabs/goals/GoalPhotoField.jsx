import { useController, useWatch } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EqualRow } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { RADII } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { GoalThumbnail, THUMBNAIL_SIZE } from './GoalPicture';

/** Picks or removes the photo. A new pick is shown sharp, and the stored photo of `goal` stays blurred. */
export function GoalPhotoField({ control, goal }) {
  const { photos } = useServices();
  const { field } = useController({ control, name: 'photo' });
  const name = useWatch({ control, name: 'name' });
  const { fileName, pickedUri } = field.value;
  const hasPhoto = pickedUri !== null || fileName !== null;

  async function handlePick() {
    const [uri] = await photos.pickImages({ limit: 1 });
    if (uri) field.onChange({ fileName: null, pickedUri: uri });
  }

  function handleRemove() {
    field.onChange({ fileName: null, pickedUri: null });
  }

  const thumbnail = pickedUri ? (
    <Image aria-label="Your new photo" source={{ uri: pickedUri }} style={styles.pickedPhoto} />
  ) : (
    <GoalThumbnail goal={{ ...goal, name, photo_file_name: fileName }} />
  );

  return (
    <RowCard
      background="tintBlue"
      leading={thumbnail}
      title={hasPhoto ? 'Photo' : 'Photo (optional)'}
      subtitle="Starts blurry, sharpens as you save."
    >
      <EqualRow>
        {hasPhoto && (
          <Button label="Remove" aria-label="Remove photo" variant="tonal" isCompact onPress={handleRemove} />
        )}
        <Button
          label={hasPhoto ? 'Change' : 'Choose a photo'}
          icon="image-outline"
          variant="tonal"
          isCompact
          onPress={handlePick}
        />
      </EqualRow>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  pickedPhoto: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.field },
});
