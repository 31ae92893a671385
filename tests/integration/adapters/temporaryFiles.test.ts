import { deleteTemporaryFiles, getTemporaryFile } from '@/adapters/core/temporaryFiles';

import { resetFileSystem, writeCacheFile, writeFile } from './nativeFileSystem';

beforeEach(resetFileSystem);

test('deletes a temporary file', async () => {
  const file = writeFile(getTemporaryFile('plan.pdf'), 'PDF');
  expect(file.exists).toBe(true);

  await deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});

test.each(['ImagePicker', 'react-native-image-crop-picker', 'ImageManipulator', 'Print'])(
  'deletes a file that a library left in %s',
  async directoryName => {
    const file = writeCacheFile(directoryName, 'content');
    expect(file.exists).toBe(true);

    await deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  }
);

test('keeps the other cache directories', async () => {
  const file = writeCacheFile('fonts', 'content');

  await deleteTemporaryFiles();

  expect(file.exists).toBe(true);
});

test('a temporary file can be written after the deletion', async () => {
  writeFile(getTemporaryFile('plan.pdf'), 'first');
  await deleteTemporaryFiles();

  await getTemporaryFile('plan.pdf').write('second');

  expect(getTemporaryFile('plan.pdf').textSync()).toBe('second');
});
