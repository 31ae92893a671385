import { extractTextFromImage } from 'expo-text-extractor';

import type { TextRecognizer } from '@/services/scanner';

import { renderJpeg } from '../core/renderJpeg';

/** Keeps the small print of a label legible. */
const MAX_IMAGE_DIMENSION = 2400;

export function createTextRecognizer(): TextRecognizer {
  return {
    recognizeLines: async imageUri => {
      // The iOS module ignores the EXIF orientation.
      const uprightFile = await renderJpeg(imageUri, MAX_IMAGE_DIMENSION);
      // Android rejects, with no distinct code, until Play services has downloaded the model.
      const lines = await extractTextFromImage(uprightFile.uri).catch(() => null);
      uprightFile.delete();
      return lines;
    },
  };
}
