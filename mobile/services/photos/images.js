import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

/**
 * Opens the system photo picker, which needs no permission, and resolves the picked URIs (none when
 * cancelled). Older Android pickers ignore `limit`, so the caller checks the count.
 */
export async function pickImages({ limit }) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/** Re-encodes an image as a JPEG of at most `maxWidth`, without metadata, and resolves its temporary URI. */
export async function convertToJpeg(sourceUri, maxWidth) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (image.width > maxWidth) {
    const originalImage = image;
    image = await context.resize({ width: maxWidth }).renderAsync();
    originalImage.release();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Thirty decoded screenshots would otherwise stay in native memory until a garbage collection.
  image.release();
  context.release();
  return uri;
}
