import { File } from 'expo-file-system';

import { MAX_DOWNLOAD_BYTES } from '@/adapters/recipes/downloadLimiter';
import { createPhotoDownloader, PHOTO_TIMEOUT_MS } from '@/adapters/recipes/photoDownloader';

import {
  listCacheFileUris,
  nativeFileSystem,
  resetFileSystem,
  writeFile,
} from './nativeFileSystem';
import { createNativeError } from './nativeModules';

const PHOTO_URL = 'https://images.example.test/cake.jpg';

const downloadFileAsync = jest.spyOn(nativeFileSystem, 'downloadFileAsync');
const cancelDownloadAsync = jest.spyOn(nativeFileSystem, 'cancelDownloadAsync');
const addListener = jest.spyOn(nativeFileSystem, 'addListener');
const { downloadPhoto } = createPhotoDownloader();

function downloadText(url = PHOTO_URL) {
  return downloadPhoto(url, fileUri => new File(fileUri).text());
}

/** Writes part of the file, reports `progress`, and stays pending until it is cancelled. */
function stallDownload(progress: { bytesWritten: number; totalBytes: number }) {
  const { promise, reject } = Promise.withResolvers();
  cancelDownloadAsync.mockImplementation(() => reject(createNativeError('ERR_DOWNLOAD_CANCELLED')));
  downloadFileAsync.mockImplementation((_url, file, _options, uuid) => {
    writeFile(file, 'partial');
    const [, handleProgress] = addListener.mock.lastCall;
    handleProgress({ uuid, data: progress });
    return promise;
  });
}

beforeEach(() => {
  resetFileSystem();
  downloadFileAsync.mockImplementation(async (_url, file) => writeFile(file, 'photo').uri);
});

test('passes the downloaded file to the consumer', async () => {
  expect(await downloadText()).toBe('photo');
});

test('percent-encodes the URL', async () => {
  await downloadText('https://images.example.test/lemon%20cake[1].jpg?crop=1|2');

  expect(downloadFileAsync.mock.lastCall[0]).toBe(
    'https://images.example.test/lemon%20cake%5B1%5D.jpg?crop=1%7C2'
  );
});

test('overrides the stored cookies', async () => {
  await downloadText();

  expect(downloadFileAsync.mock.lastCall[2].headers.Cookie).toBe('');
});

test('deletes the file after the consumer resolves', async () => {
  await downloadText();

  expect(listCacheFileUris()).toEqual([]);
});

test('deletes the file after the consumer rejects', async () => {
  const error = new Error('Not an image');

  await expect(downloadPhoto(PHOTO_URL, () => Promise.reject(error))).rejects.toBe(error);

  expect(listCacheFileUris()).toEqual([]);
});

test('rejects when the server refuses', async () => {
  downloadFileAsync.mockRejectedValue(createNativeError('ERR_UNABLE_TO_DOWNLOAD'));

  await expect(downloadText()).rejects.toThrow('ERR_UNABLE_TO_DOWNLOAD');
});

test.each([
  ['declared', { bytesWritten: 1, totalBytes: MAX_DOWNLOAD_BYTES + 1 }],
  ['received', { bytesWritten: MAX_DOWNLOAD_BYTES + 1, totalBytes: -1 }],
])('aborts when the %s size exceeds the limit', async (_, progress) => {
  stallDownload(progress);

  await expect(downloadText()).rejects.toMatchObject({ name: 'AbortError' });
});

test('aborts after the timeout', async () => {
  stallDownload({ bytesWritten: 1, totalBytes: 2 });
  const download = downloadText();

  jest.advanceTimersByTime(PHOTO_TIMEOUT_MS);

  await expect(download).rejects.toMatchObject({ name: 'AbortError' });
});
