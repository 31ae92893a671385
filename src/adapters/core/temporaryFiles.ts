import { Directory, File, Paths } from 'expo-file-system';

/** The cache directories of expo-image-picker and of the crop picker on Android. */
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'react-native-image-crop-picker'];

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Every temporary file that can hold family data belongs here, so that one call deletes them all. */
export function getTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** The crop picker's own `clean` would ask for the storage permission on Android 10 and earlier. */
export function deletePickerCaches(): void {
  PICKER_DIRECTORY_NAMES.forEach(name => deleteIfExists(new Directory(Paths.cache, name)));
}

export async function deleteTemporaryFiles(): Promise<void> {
  deletePickerCaches();
  deleteIfExists(getTemporaryDirectory());
}
