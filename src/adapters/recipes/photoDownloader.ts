import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { PhotoDownloader } from '@/services/recipes';

import { MAX_DOWNLOAD_BYTES, USER_AGENT } from './pageFetcher';
import { deleteIfExists, getTemporaryFile } from '../core/temporaryFiles';

/** Shorter than the page's timeout, because the swap result waits for the photo. */
const PHOTO_TIMEOUT_MS = 6000;

export function createPhotoDownloader(): PhotoDownloader {
  return {
    downloadPhoto: async (url, consumeFile) => {
      const file = getTemporaryFile(`${randomUUID()}.jpg`);
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), PHOTO_TIMEOUT_MS);
      try {
        await File.downloadFileAsync(url, file, {
          headers: { 'User-Agent': USER_AGENT, Accept: 'image/jpeg,image/png,image/*;q=0.8' },
          signal: controller.signal,
          onProgress: ({ bytesWritten, totalBytes }) => {
            if (Math.max(bytesWritten, totalBytes) > MAX_DOWNLOAD_BYTES) {
              controller.abort();
            }
          },
        });
        return await consumeFile(file.uri);
      } finally {
        clearTimeout(timeoutId);
        deleteIfExists(file);
      }
    },
  };
}
