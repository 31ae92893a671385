import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDocumentExporter } from '@/adapters/emergency/documentExporter';

import { listCacheFileUris, resetFileSystem, writeCacheFile } from './nativeFileSystem';
import { createNativeError, describePlatform, installExpoModule } from './nativeModules';

const DOCUMENT = {
  fileName: 'Zoë-plan-2026-05-01.pdf',
  html: '<html><head><style>@page { margin: 24pt; }</style></head><body>Plan</body></html>',
  paperSize: 'A4',
  marginPoints: 24,
} as const;

const { printToFileAsync } = installExpoModule('ExpoPrint', { printToFileAsync: jest.fn() });
const { shareAsync } = installExpoModule('ExpoSharing', { shareAsync: jest.fn() });
const { sharePdf } = createDocumentExporter();

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function getPrintOptions() {
  return printToFileAsync.mock.lastCall[0];
}

beforeEach(() => {
  resetFileSystem();
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('Print', html).uri,
    numberOfPages: 1,
  }));
  // Both platforms resolve with null, also when the user closes the share sheet.
  shareAsync.mockReset().mockResolvedValue(null);
});

test('shares a file with the name of the document', async () => {
  await sharePdf(DOCUMENT);

  expect(getSharedFile().name).toBe(DOCUMENT.fileName);
});

test('declares the PDF type', async () => {
  await sharePdf(DOCUMENT);

  expect(shareAsync.mock.lastCall[1]).toEqual({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('keeps only the shared file after the share sheet closes', async () => {
  await sharePdf(DOCUMENT);

  expect(listCacheFileUris()).toEqual([getSharedFile().uri]);
});

test('replaces an earlier export of the same name', async () => {
  await sharePdf(DOCUMENT);

  await sharePdf({ ...DOCUMENT, html: 'Corrected plan' });

  expect(getSharedFile().textSync()).toBe('Corrected plan');
});

test.each([
  ['A4', { width: 595, height: 842 }],
  ['Letter', { width: 612, height: 792 }],
] as const)('prints %s at %j points', async (paperSize, expectedSize) => {
  await sharePdf({ ...DOCUMENT, paperSize });

  expect(getPrintOptions()).toMatchObject(expectedSize);
});

test('rejects without opening the share sheet when printing fails', async () => {
  const error = createNativeError(Platform.OS === 'ios' ? 'ERR_PDF_NOT_RENDERED' : 'ERR_PDF_WRITE');
  printToFileAsync.mockRejectedValue(error);

  await expect(sharePdf(DOCUMENT)).rejects.toBe(error);

  expect(shareAsync).not.toHaveBeenCalled();
});

test('rejects when the share sheet cannot open', async () => {
  const error = createNativeError(
    Platform.OS === 'ios' ? 'ERR_FILE_PERMISSION' : 'ERR_SHARING_IN_PROGRESS'
  );
  shareAsync.mockRejectedValue(error);

  await expect(sharePdf(DOCUMENT)).rejects.toBe(error);
});

describePlatform('ios', () => {
  test('passes the margins as an option', async () => {
    await sharePdf(DOCUMENT);

    expect(getPrintOptions().margins).toEqual({ top: 24, right: 24, bottom: 24, left: 24 });
  });

  test('overrides the CSS margin', async () => {
    await sharePdf(DOCUMENT);

    expect(getPrintOptions().html).toMatch(/margin: 24pt.*@page { margin: 0; }/);
  });
});

describePlatform('android', () => {
  test('keeps the CSS margin', async () => {
    await sharePdf(DOCUMENT);

    expect(getPrintOptions().html).toBe(DOCUMENT.html);
  });

  test('ignores the system font scale', async () => {
    await sharePdf(DOCUMENT);

    expect(getPrintOptions().textZoom).toBe(100);
  });
});
