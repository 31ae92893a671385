import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Writes `sourceUri` to the cache directory as an upright JPEG whose longer side is at most
 * `maxDimension` px. Re-encoding also removes the EXIF location.
 */
export async function renderJpeg(sourceUri: string, maxDimension: number): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxDimension,
    maxHeight: maxDimension,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    image?.release();
    context.release();
  }
}
