import { randomUUID } from 'node:crypto';
import { dirname, join } from 'node:path';

import { Directory, File, Paths } from 'expo-file-system';

/** The in-memory native module that expo-file-system publishes, and that jest-expo installs. */
export const nativeFileSystem = jest.requireActual(
  join(dirname(require.resolve('expo-file-system/package.json')), 'mocks/FileSystem')
);

export function resetFileSystem() {
  nativeFileSystem.__resetMockFileSystem();
}

export function writeFile(file: File, content: string | Uint8Array) {
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
  return file;
}

/** Writes a file with a random name, as a library does in its own cache directory. */
export function writeCacheFile(directoryName: string, content: string) {
  return writeFile(new File(Paths.cache, directoryName, randomUUID()), content);
}

function listFileUris(directory: Directory): string[] {
  return directory
    .list()
    .flatMap(entry => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

export function listCacheFileUris() {
  return listFileUris(Paths.cache);
}
