import { Directory, Paths } from 'expo-file-system';

/** Where a file waits while the share sheet is open. */
export const SHARED_FOLDER = 'Shared';
/** Where Expo's modules leave their copies of evidence and printed records. */
const EXPO_FOLDERS = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export function removeTemporaryFiles(): void {
  for (const name of [SHARED_FOLDER, ...EXPO_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
