import { Directory, File, Paths } from 'expo-file-system';

const SHARE_DIRECTORY_NAME = 'Share';

// Where the pickers, the camera and the JPEG converter leave their copies, on both platforms.
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Creates an empty file for the share sheet. The receiving app may read it after the sheet closes. */
export function createSharedFile(fileName) {
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Deletes every cached copy of the user's pictures and files. */
export async function deleteCachedFiles() {
  for (const name of [...LIBRARY_DIRECTORY_NAMES, SHARE_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
