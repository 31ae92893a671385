import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  openCamera,
  openCropper,
  openPicker,
  type Image,
  type Options,
} from 'react-native-image-crop-picker';

import type { PhotoPicker, PhotoPickerOptions, PhotoPickerResult } from '@/services/core';

import { getTemporaryFile } from './temporaryFiles';

const SCOPED_STORAGE_API_LEVEL = 29;

const CROP_OPTIONS = {
  none: {},
  square: { cropping: true, cropperCircleOverlay: true, width: 800, height: 800 },
  free: {
    cropping: true,
    freeStyleCropEnabled: true,
    // iOS fits the crop within this size, which defaults to 200 px. Android would stretch it.
    ...(Platform.OS === 'ios' && { width: 2400, height: 2400 }),
  },
} satisfies Record<PhotoPickerOptions['crop'], Options>;

async function pickImage({ source, crop }: PhotoPickerOptions): Promise<Image> {
  const options = { mediaType: 'photo', forceJpg: true, ...CROP_OPTIONS[crop] } as const;
  if (source === 'library') {
    return openPicker(options);
  }
  if (Platform.OS === 'ios' || crop === 'none') {
    return openCamera(options);
  }
  // In a single call, Android leaves the uncropped capture in external storage at an unknown path.
  const { path } = await openCamera({ mediaType: 'photo' });
  return openCropper({ ...options, path }).finally(() => new File(path).delete());
}

/** True when the library can return the path of the user's own file, which must not be deleted. */
function canReturnOriginal({ source, crop }: PhotoPickerOptions): boolean {
  const hasDirectAccess = Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL;
  return hasDirectAccess && source === 'library' && crop === 'none';
}

async function pickImageUri(options: PhotoPickerOptions): Promise<string> {
  const { path } = await pickImage(options);
  if (canReturnOriginal(options)) {
    return path;
  }
  // iOS returns a path and Android a file URI. The library deletes neither file.
  const pickedFile = new File(path.startsWith('/') ? `file://${path}` : path);
  const temporaryFile = getTemporaryFile(pickedFile.name);
  await pickedFile.copy(temporaryFile, { overwrite: true }).finally(() => pickedFile.delete());
  return temporaryFile.uri;
}

function toFailureResult(error: unknown): PhotoPickerResult {
  switch ((error as { code?: string }).code) {
    case 'E_PICKER_CANCELLED':
      return { status: 'cancelled' };
    case 'E_NO_CAMERA_PERMISSION':
    case 'E_NO_LIBRARY_PERMISSION':
      return { status: 'denied' };
    default:
      return { status: 'failed' };
  }
}

export function createPhotoPicker(): PhotoPicker {
  return {
    pickPhoto: options =>
      pickImageUri(options).then(uri => ({ status: 'picked', uri }), toFailureResult),
  };
}
