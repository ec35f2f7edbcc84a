import { Directory, Paths } from 'expo-file-system';
import { sharedFolder } from '../share/share-sheet';

// Where each of Expo's modules leaves what it has made or picked, on both systems.
const OF_MODULES = ['Print', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Removes every PDF, workbook and picked photo. The rest of the cache holds the app's fonts. */
export function forgetCachedFiles() {
  const folders = [sharedFolder(), ...OF_MODULES.map((name) => new Directory(Paths.cache, name))];
  return Promise.allSettled(folders.map(async (folder) => folder.exists && folder.delete()));
}
