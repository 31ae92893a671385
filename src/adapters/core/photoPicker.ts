import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { openCamera, openCropper } from 'react-native-image-crop-picker';

import type { Logger, PhotoPicker, PhotoPickerOptions, PhotoPickerResult } from '@/services/core';

import { getNativeErrorCode } from './nativeError';
import { deleteIfExists, deletePickerCaches, getTemporaryFile } from './temporaryFiles';

const PORTRAIT_DIMENSION = 800;
const MAX_CROP_DIMENSION = 2400;

interface PickedImage {
  file: File;
  width: number;
  height: number;
}

/** The crop picker returns a path on iOS and a file URI on Android. */
function toFile(path: string): File {
  return new File(path.startsWith('/') ? `file://${path}` : path);
}

/** Returns a copy that the app owns, or null when the user closes the system picker. */
async function pickImage(source: PhotoPickerOptions['source']): Promise<PickedImage | null> {
  if (source === 'camera') {
    const { path, width, height } = await openCamera({ mediaType: 'photo' });
    return { file: toFile(path), width, height };
  }
  // The system picker runs outside the app and needs no access to the photo library.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  const asset = assets?.[0];
  return asset ? { file: new File(asset.uri), width: asset.width, height: asset.height } : null;
}

/**
 * iOS starts a free crop at the proportions of this size and fits the result within it. Android
 * would stretch the result to it, and starts with the whole image when it has no size.
 */
function getFreeCropSize({ width, height }: PickedImage): { width?: number; height?: number } {
  const scale = MAX_CROP_DIMENSION / Math.max(width, height);
  return Platform.OS === 'ios'
    ? { width: Math.round(width * scale), height: Math.round(height * scale) }
    : {};
}

async function cropImage(image: PickedImage, crop: 'square' | 'free'): Promise<File> {
  const options =
    crop === 'square'
      ? { cropperCircleOverlay: true, width: PORTRAIT_DIMENSION, height: PORTRAIT_DIMENSION }
      : { freeStyleCropEnabled: true, ...getFreeCropSize(image) };
  const { path } = await openCropper({ ...options, mediaType: 'photo', path: image.file.uri });
  return toFile(path);
}

async function pickPhoto({ source, crop }: PhotoPickerOptions): Promise<PhotoPickerResult> {
  const image = await pickImage(source);
  if (image === null) {
    return { status: 'cancelled' };
  }
  let resultFile = image.file;
  try {
    resultFile = crop === 'none' ? image.file : await cropImage(image, crop);
    const temporaryFile = getTemporaryFile(resultFile.name);
    await resultFile.copy(temporaryFile, { overwrite: true });
    return { status: 'picked', uri: temporaryFile.uri };
  } finally {
    // Neither library deletes its files, and Android's cropper also caches an unscaled crop.
    [image.file, resultFile].forEach(deleteIfExists);
    deletePickerCaches();
  }
}

function toFailureResult(error: unknown, logger: Logger): PhotoPickerResult {
  switch (getNativeErrorCode(error)) {
    case 'E_PICKER_CANCELLED':
      return { status: 'cancelled' };
    case 'E_NO_CAMERA_PERMISSION':
    case 'E_NO_LIBRARY_PERMISSION':
      return { status: 'denied' };
    default:
      logger.logError('pickPhoto', error);
      return { status: 'failed' };
  }
}

export function createPhotoPicker(logger: Logger): PhotoPicker {
  return {
    pickPhoto: options =>
      pickPhoto(options).catch((error: unknown) => toFailureResult(error, logger)),
  };
}
