import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { PhotoDownloader } from '@/services/recipes';

import { startDownloadLimiter } from './downloadLimiter';
import { USER_AGENT } from './userAgent';
import { encodeUrl } from '../core/encodeUrl';
import { deleteIfExists, getTemporaryFile } from '../core/temporaryFiles';

/** Shorter than the page's timeout, because the swap result waits for the photo. */
export const PHOTO_TIMEOUT_MS = 6000;

const REQUEST_HEADERS = {
  'User-Agent': USER_AGENT,
  Accept: 'image/jpeg,image/png,image/*;q=0.8',
  // Without this header iOS adds stored cookies, which would link a family's downloads.
  Cookie: '',
};

export function createPhotoDownloader(): PhotoDownloader {
  return {
    downloadPhoto: async (url, consumeFile) => {
      const file = getTemporaryFile(`${randomUUID()}.jpg`);
      const limiter = startDownloadLimiter(PHOTO_TIMEOUT_MS);
      try {
        await File.downloadFileAsync(encodeUrl(url), file, {
          headers: REQUEST_HEADERS,
          signal: limiter.signal,
          onProgress: ({ bytesWritten, totalBytes }) => limiter.checkSize(bytesWritten, totalBytes),
        });
        return await consumeFile(file.uri);
      } finally {
        limiter.cancelTimeout();
        deleteIfExists(file);
      }
    },
  };
}
