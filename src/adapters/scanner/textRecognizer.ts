import { extractTextFromImage } from 'expo-text-extractor';
import { Platform } from 'react-native';

import type { TextRecognizer } from '@/services/scanner';

import { getNativeErrorCode } from '../core/nativeError';
import { renderJpeg } from '../core/renderJpeg';
import { deleteIfExists } from '../core/temporaryFiles';

/** Keeps the small print of a label legible. */
const MAX_IMAGE_DIMENSION = 2400;

const ANDROID_UNREADABLE_FILE_CODE = 'UNKNOWN_ERROR';

/** ML Kit rejects, with no distinct code, until Play services has downloaded the model. */
function isModelUnavailable(error: unknown): boolean {
  return Platform.OS === 'android' && getNativeErrorCode(error) !== ANDROID_UNREADABLE_FILE_CODE;
}

export function createTextRecognizer(): TextRecognizer {
  return {
    recognizeLines: async imageUri => {
      // The iOS module ignores the EXIF orientation.
      const uprightFile = await renderJpeg(imageUri, MAX_IMAGE_DIMENSION);
      try {
        // Android returns blocks of several lines.
        return (await extractTextFromImage(uprightFile.uri)).flatMap(text => text.split('\n'));
      } catch (error) {
        if (isModelUnavailable(error)) {
          return null;
        }
        throw error;
      } finally {
        deleteIfExists(uprightFile);
      }
    },
  };
}
