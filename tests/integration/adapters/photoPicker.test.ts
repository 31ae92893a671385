import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openCamera, openCropper, openPicker } from 'react-native-image-crop-picker';

import { createPhotoPicker } from '@/adapters/core/photoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openCropper: jest.fn(),
  openPicker: jest.fn(),
}));

const { pickPhoto } = createPhotoPicker();
const libraryFiles: File[] = [];

async function createLibraryImage() {
  const file = new File(Paths.cache, `picked-${libraryFiles.length}.jpg`);
  await file.write('JPEG');
  libraryFiles.push(file);
  return { path: file.uri };
}

beforeEach(() => {
  libraryFiles.length = 0;
  for (const openLibraryScreen of [openCamera, openCropper, openPicker]) {
    (openLibraryScreen as jest.Mock).mockImplementation(createLibraryImage);
  }
});

test('returns a copy of the picked image', async () => {
  const result = await pickPhoto({ source: 'camera', crop: 'none' });

  expect(result.status === 'picked' && (await new File(result.uri).text())).toBe('JPEG');
});

test('deletes every file that the library created', async () => {
  await pickPhoto({ source: 'camera', crop: 'square' });

  expect(new Set(libraryFiles.map(file => file.exists))).toEqual(new Set([false]));
});

test('gives a free crop a size only on iOS', async () => {
  await pickPhoto({ source: 'library', crop: 'free' });

  const [{ width }] = (openPicker as jest.Mock).mock.lastCall;
  expect(width).toBe(Platform.select({ ios: 2400 }));
});

if (Platform.OS === 'android') {
  test('deletes the capture when the crop is cancelled', async () => {
    jest.mocked(openCropper).mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

    expect(await pickPhoto({ source: 'camera', crop: 'free' })).toEqual({ status: 'cancelled' });
    expect(libraryFiles.map(file => file.exists)).toEqual([false]);
  });

  test('keeps the gallery’s original on Android 9', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(28);

    await pickPhoto({ source: 'library', crop: 'none' });

    expect(libraryFiles.map(file => file.exists)).toEqual([true]);
  });
}
