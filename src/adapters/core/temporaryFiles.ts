import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';

/** The cache directories of expo-image-picker and of the crop picker on Android. */
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'react-native-image-crop-picker'];

/** The output of expo-image-manipulator and expo-print remains here if the app is terminated. */
const RENDERER_DIRECTORY_NAMES = ['ImageManipulator', 'Print'];

/** Every temporary file that can hold family data belongs here, so that one call deletes them all. */
export function getTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function deleteCacheDirectories(directoryNames: string[]): void {
  directoryNames.forEach(name => deleteIfExists(new Directory(Paths.cache, name)));
}

/** The crop picker's own `clean` would ask for the storage permission on Android 10 and earlier. */
export function deletePickerCaches(): void {
  deleteCacheDirectories(PICKER_DIRECTORY_NAMES);
}

export async function deleteTemporaryFiles(): Promise<void> {
  deleteCacheDirectories([
    TEMPORARY_DIRECTORY_NAME,
    ...PICKER_DIRECTORY_NAMES,
    ...RENDERER_DIRECTORY_NAMES,
  ]);
}
