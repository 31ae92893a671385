import { createTextRecognizer } from '@/adapters/scanner/textRecognizer';

import { listCacheFileUris, resetFileSystem } from './nativeFileSystem';
import { installImageManipulator, readImage, writeSourceImage } from './nativeImageManipulator';
import { createNativeError, describePlatform, installExpoModule } from './nativeModules';

installImageManipulator();
const { extractTextFromImage } = installExpoModule('ExpoTextExtractor', {
  extractTextFromImage: jest.fn(),
});

function recognizeLines() {
  return createTextRecognizer().recognizeLines(writeSourceImage(3024, 4032).uri);
}

beforeEach(() => {
  resetFileSystem();
  extractTextFromImage.mockResolvedValue([]);
});

test('returns the lines of each block in order', async () => {
  extractTextFromImage.mockResolvedValue(['Ingredients: oats,\nmilk', 'May contain nuts']);

  expect(await recognizeLines()).toEqual(['Ingredients: oats,', 'milk', 'May contain nuts']);
});

test('returns no lines for an image without text', async () => {
  expect(await recognizeLines()).toEqual([]);
});

test('passes the path of a re-encoded copy of at most 2400 px', async () => {
  let image;
  extractTextFromImage.mockImplementation(async path => {
    image = readImage(`file://${path}`);
    return [];
  });

  await recognizeLines();

  expect(image).toMatchObject({ format: 'jpeg', width: 1800, height: 2400 });
});

test('deletes the copy', async () => {
  await recognizeLines();

  expect(listCacheFileUris()).toEqual([]);
});

test('deletes the copy after a failure', async () => {
  extractTextFromImage.mockRejectedValue(createNativeError('UNKNOWN_ERROR'));

  await Promise.allSettled([recognizeLines()]);

  expect(listCacheFileUris()).toEqual([]);
});

describePlatform('ios', () => {
  test('rejects on a Vision error, because no model is downloaded', async () => {
    extractTextFromImage.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(recognizeLines()).rejects.toThrow('ERR_UNEXPECTED');
  });
});

describePlatform('android', () => {
  test('returns null until the model is downloaded', async () => {
    extractTextFromImage.mockRejectedValue(createNativeError('ERR_CODED'));

    expect(await recognizeLines()).toBeNull();
  });

  test('rejects when the file is unreadable', async () => {
    extractTextFromImage.mockRejectedValue(createNativeError('UNKNOWN_ERROR'));

    await expect(recognizeLines()).rejects.toThrow('UNKNOWN_ERROR');
  });
});
