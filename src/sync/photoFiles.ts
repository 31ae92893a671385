import type { PhotoStorage } from '@/services/core';

const JPEG_START_MARKER = 0xffd8;
const JPEG_END_MARKER = 0xffd9;
const MARKER_SIZE = 2;

/** True when `bytes` is empty, or starts a JPEG image and does not end it. */
export function isTruncatedPhoto(bytes: Uint8Array): boolean {
  if (bytes.length < 2 * MARKER_SIZE) {
    return true;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return (
    view.getUint16(0) === JPEG_START_MARKER &&
    view.getUint16(bytes.length - MARKER_SIZE) !== JPEG_END_MARKER
  );
}

/** Returns null when this device has no copy of the photo, or a truncated one. */
export async function readCompletePhoto(
  photoStorage: PhotoStorage,
  photoName: string
): Promise<Uint8Array | null> {
  if ((await photoStorage.getPhotoUri(photoName)) === null) {
    return null;
  }
  const bytes = await photoStorage.readBytes(photoName);
  return isTruncatedPhoto(bytes) ? null : bytes;
}
