import { Directory, File, Paths } from 'expo-file-system';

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

export async function deleteTemporaryFiles(): Promise<void> {
  deleteIfExists(getTemporaryDirectory());
}
