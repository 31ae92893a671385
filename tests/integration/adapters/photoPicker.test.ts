import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { openCamera, openCropper } from 'react-native-image-crop-picker';

import { createPhotoPicker } from '@/adapters/core/photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openCropper: jest.fn(),
}));

const SOURCES = ['camera', 'library'] as const;
const IMAGE_SIZE = { width: 3024, height: 4032 };

const { pickPhoto } = createPhotoPicker();
const libraryFiles: File[] = [];

async function createLibraryFile(directoryName: string, content: string) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, `picked-${libraryFiles.length}.jpg`);
  await file.write(content);
  libraryFiles.push(file);
  return file.uri;
}

beforeEach(() => {
  libraryFiles.length = 0;
  (openCamera as jest.Mock).mockImplementation(async () => ({
    ...IMAGE_SIZE,
    path: await createLibraryFile('Pictures', 'camera'),
  }));
  (launchImageLibraryAsync as jest.Mock).mockImplementation(async () => ({
    assets: [{ ...IMAGE_SIZE, uri: await createLibraryFile('ImagePicker', 'library') }],
  }));
  (openCropper as jest.Mock).mockImplementation(async () => {
    await createLibraryFile('react-native-image-crop-picker', 'unscaled crop');
    return { path: await createLibraryFile('Pictures', 'crop') };
  });
});

test.each([
  ['camera', 'none', 'camera'],
  ['library', 'none', 'library'],
  ['library', 'free', 'crop'],
] as const)('returns a copy of the %s image with crop=%s', async (source, crop, expected) => {
  const result = await pickPhoto({ source, crop });

  expect(result.status === 'picked' && (await new File(result.uri).text())).toBe(expected);
});

test.each(SOURCES)('deletes the %s image, its crop and the cropper’s cache', async source => {
  await pickPhoto({ source, crop: 'square' });

  expect(libraryFiles.map(file => file.exists)).toEqual([false, false, false]);
});

test.each(SOURCES)('starts a free crop of a %s image at its proportions', async source => {
  await pickPhoto({ source, crop: 'free' });

  const [{ width, height }] = (openCropper as jest.Mock).mock.lastCall;
  expect({ width, height }).toEqual(Platform.OS === 'ios' ? { width: 1800, height: 2400 } : {});
});

test('closing the system picker is a cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto({ source: 'library', crop: 'free' })).toEqual({ status: 'cancelled' });
});

test('deletes the capture when the crop is cancelled', async () => {
  jest.mocked(openCropper).mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await pickPhoto({ source: 'camera', crop: 'free' })).toEqual({ status: 'cancelled' });
  expect(libraryFiles.map(file => file.exists)).toEqual([false]);
});
