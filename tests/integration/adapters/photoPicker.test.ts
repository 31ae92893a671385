import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createPhotoPicker } from '@/adapters/core/photoPicker';

import { listCacheFileUris, resetFileSystem, writeCacheFile } from './nativeFileSystem';
import {
  createNativeError,
  describePlatform,
  installExpoModule,
  installTurboModule,
} from './nativeModules';

const SOURCES = ['camera', 'library'] as const;
const IMAGE_SIZE = { width: 3024, height: 4032 };

const { launchImageLibraryAsync } = installExpoModule('ExponentImagePicker', {
  launchImageLibraryAsync: jest.fn(),
});
const { openCamera, openCropper } = installTurboModule('RNCImageCropPicker', {
  openCamera: jest.fn(),
  openCropper: jest.fn(),
});
const logError = jest.fn();
const { pickPhoto } = createPhotoPicker({ logError });

/** The crop picker's `path` has a scheme only on Android. */
function writeCropPickerImage(content: string) {
  const { uri } = writeCacheFile('Pictures', content);
  return { ...IMAGE_SIZE, path: Platform.OS === 'ios' ? uri.replace('file://', '') : uri };
}

beforeEach(() => {
  resetFileSystem();
  openCamera.mockImplementation(async () => writeCropPickerImage('camera'));
  launchImageLibraryAsync.mockImplementation(async () => ({
    canceled: false,
    assets: [{ ...IMAGE_SIZE, uri: writeCacheFile('ImagePicker', 'library').uri }],
  }));
  openCropper.mockImplementation(async ({ path }) => {
    if (Platform.OS === 'android') {
      writeCacheFile('react-native-image-crop-picker', 'unscaled crop');
    }
    return writeCropPickerImage(`cropped ${new File(path).textSync()}`);
  });
});

test.each([
  ['camera', 'none', 'camera'],
  ['camera', 'square', 'cropped camera'],
  ['library', 'none', 'library'],
  ['library', 'free', 'cropped library'],
] as const)('returns the %s image with crop=%s', async (source, crop, expectedContent) => {
  const result = await pickPhoto({ source, crop });

  expect(result.status === 'picked' && new File(result.uri).textSync()).toBe(expectedContent);
});

test.each(SOURCES)('deletes every file but the result after cropping a %s image', async source => {
  const result = await pickPhoto({ source, crop: 'square' });

  expect(listCacheFileUris()).toEqual([result.status === 'picked' && result.uri]);
});

test('gives a square crop a size, because the iOS default is 200 px', async () => {
  await pickPhoto({ source: 'library', crop: 'square' });

  expect(openCropper.mock.lastCall[0]).toMatchObject({ width: 800, height: 800 });
});

describePlatform('ios', () => {
  test.each(SOURCES)('starts a free crop of a %s image at its proportions', async source => {
    await pickPhoto({ source, crop: 'free' });

    expect(openCropper.mock.lastCall[0]).toMatchObject({ width: 1800, height: 2400 });
  });
});

describePlatform('android', () => {
  test('gives a free crop no size, which would stretch it', async () => {
    await pickPhoto({ source: 'camera', crop: 'free' });

    expect(openCropper.mock.lastCall[0]).not.toHaveProperty('width');
  });

  test('a refused storage permission, which Android 10 needs for cropping, is denied', async () => {
    openCropper.mockRejectedValue(createNativeError('E_NO_LIBRARY_PERMISSION'));

    expect(await pickPhoto({ source: 'library', crop: 'free' })).toEqual({ status: 'denied' });
  });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_NO_IMAGE_DATA_FOUND', 'failed'],
])('the camera error %s is %s', async (code, expectedStatus) => {
  openCamera.mockRejectedValue(createNativeError(code));

  expect(await pickPhoto({ source: 'camera', crop: 'free' })).toEqual({ status: expectedStatus });
});

test('closing the system picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto({ source: 'library', crop: 'free' })).toEqual({ status: 'cancelled' });
});

test('a library image that cannot be read is failed', async () => {
  launchImageLibraryAsync.mockRejectedValue(createNativeError('ERR_FAILED_TO_READ_IMAGE'));

  expect(await pickPhoto({ source: 'library', crop: 'free' })).toEqual({ status: 'failed' });
});

test('logs the cause of a failure', async () => {
  const error = createNativeError('E_NO_IMAGE_DATA_FOUND');
  openCropper.mockRejectedValue(error);

  await pickPhoto({ source: 'library', crop: 'free' });

  expect(logError).toHaveBeenLastCalledWith('pickPhoto', error);
});

describe('closing the cropper', () => {
  beforeEach(() => {
    openCropper.mockRejectedValue(createNativeError('E_PICKER_CANCELLED'));
  });

  test('is cancelled', async () => {
    expect(await pickPhoto({ source: 'camera', crop: 'free' })).toEqual({ status: 'cancelled' });
  });

  test.each(SOURCES)('deletes the %s image', async source => {
    await pickPhoto({ source, crop: 'free' });

    expect(new File(openCropper.mock.lastCall[0].path).exists).toBe(false);
  });
});
