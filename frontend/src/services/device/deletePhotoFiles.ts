import { Directory, Paths } from 'expo-file-system';

/** Where expo-image-picker, expo-image-manipulator and expo-camera write, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Camera'];

export function deletePhotoFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch (error) {
      // A file that cannot be deleted must not prevent a sign-out.
      console.error(`deleting the cache directory name=${name} failed`, error);
    }
  }
}
