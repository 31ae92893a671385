import { openCamera, openPicker, type Options } from 'react-native-image-crop-picker';

import type { PhotoPicker, PhotoPickerOptions, PhotoPickerResult } from '@/services/core';

// Without `width` and `height` the iOS cropper returns 200 px.
const CROP_OPTIONS = {
  none: {},
  square: { cropping: true, cropperCircleOverlay: true, width: 800, height: 800 },
  free: { cropping: true, freeStyleCropEnabled: true, width: 2400, height: 2400 },
} satisfies Record<PhotoPickerOptions['crop'], Options>;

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
    pickPhoto: async ({ source, crop }) => {
      const openSource = source === 'camera' ? openCamera : openPicker;
      try {
        const image = await openSource({
          mediaType: 'photo',
          forceJpg: true,
          ...CROP_OPTIONS[crop],
        });
        // iOS returns a path and Android a file URI.
        const uri = image.path.startsWith('/') ? `file://${image.path}` : image.path;
        return { status: 'picked', uri };
      } catch (error) {
        return toFailureResult(error);
      }
    },
  };
}
