import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createBackupFiles } from '@/adapters/sync/backupFiles';

import {
  listCacheFileUris,
  nativeFileSystem,
  resetFileSystem,
  writeFile,
} from './nativeFileSystem';
import { createNativeError, describePlatform, installExpoModule } from './nativeModules';

const FILE_NAME = 'pipkin-backup-2026-05-01.zip';
const BYTES = Uint8Array.of(10, 11, 12, 13, 14);
const PICKED_URI =
  Platform.OS === 'ios'
    ? 'file:///mock/tmp/app.pipkin-Inbox/backup%20(1).zip'
    : 'content://com.android.providers.downloads.documents/document/msf%3A42';

const pickFileAsync = jest.spyOn(nativeFileSystem, 'pickFileAsync');
const closeHandle = jest.spyOn(nativeFileSystem.FileSystemFileHandle.prototype, 'close');
const { shareAsync } = installExpoModule('ExpoSharing', { shareAsync: jest.fn(async () => null) });
const { shareFile, pickFile } = createBackupFiles();

async function shareChunks(...chunks: Uint8Array[]) {
  await shareFile(FILE_NAME, async appendBytes => {
    for (const chunk of chunks) {
      await appendBytes(chunk);
    }
  });
  return new File(shareAsync.mock.lastCall[0]);
}

async function pickFileWith(bytes: Uint8Array) {
  pickFileAsync.mockResolvedValue(writeFile(new File(PICKED_URI), bytes));
  return (await pickFile())!;
}

beforeEach(() => {
  resetFileSystem();
  jest.clearAllMocks();
});

describe('shareFile', () => {
  test('shares the chunks in order', async () => {
    const file = await shareChunks(BYTES.subarray(0, 2), BYTES.subarray(2));

    expect(file.bytesSync()).toEqual(BYTES);
  });

  test('shares a ZIP file with the given name', async () => {
    await shareChunks(BYTES);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining(`/${FILE_NAME}`), {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    });
  });

  test('truncates a longer file of the same name', async () => {
    await shareChunks(BYTES);

    const file = await shareChunks(Uint8Array.of(1));

    expect(file.bytesSync()).toEqual(Uint8Array.of(1));
  });

  test('closes the file before opening the share sheet', async () => {
    await shareChunks(BYTES);

    expect(closeHandle.mock.invocationCallOrder[0]).toBeLessThan(
      shareAsync.mock.invocationCallOrder[0]!
    );
  });

  describe('after a failed write', () => {
    const error = createNativeError('ERR_UNABLE_TO_WRITE_HANDLE');

    beforeEach(() => {
      jest
        .spyOn(nativeFileSystem.FileSystemFileHandle.prototype, 'writeBytes')
        .mockRejectedValueOnce(error);
    });

    test('rejects without opening the share sheet', async () => {
      await expect(shareChunks(BYTES)).rejects.toBe(error);

      expect(shareAsync).not.toHaveBeenCalled();
    });

    test('deletes the partial file', async () => {
      await expect(shareChunks(BYTES)).rejects.toBe(error);

      expect(listCacheFileUris()).toEqual([]);
    });
  });
});

describe('pickFile', () => {
  test('returns null when the user closes the picker', async () => {
    pickFileAsync.mockRejectedValue(
      createNativeError(
        Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED'
      )
    );

    expect(await pickFile()).toBeNull();
  });

  test('reports the size', async () => {
    expect((await pickFileWith(BYTES)).size).toBe(5);
  });

  test.each([
    [1, 2, [11, 12]],
    [3, 10, [13, 14]],
    [5, 1, []],
  ])('reads offset=%i, length=%i as %j', async (offset, length, expectedBytes) => {
    const file = await pickFileWith(BYTES);

    expect([...(await file.readBytes(offset, length))]).toEqual(expectedBytes);
  });

  test('gives concurrent reads their own offsets', async () => {
    const file = await pickFileWith(BYTES);

    const chunks = await Promise.all([file.readBytes(4, 1), file.readBytes(0, 1)]);

    expect(chunks).toEqual([Uint8Array.of(14), Uint8Array.of(10)]);
  });

  test('reads the second file after a second pick', async () => {
    const firstFile = await pickFileWith(BYTES);
    await firstFile.readBytes(0, 1);

    const secondFile = await pickFileWith(Uint8Array.of(1));

    expect(await secondFile.readBytes(0, 5)).toEqual(Uint8Array.of(1));
  });

  describePlatform('ios', () => {
    test('removes the picker’s copy even if it is never read', async () => {
      await pickFileWith(BYTES);

      expect(new File(PICKED_URI).exists).toBe(false);
    });
  });

  describePlatform('android', () => {
    test('keeps the user’s document', async () => {
      const file = await pickFileWith(BYTES);

      await file.readBytes(0, 1);

      expect(new File(PICKED_URI).exists).toBe(true);
    });

    test('copies nothing before the first read', async () => {
      await pickFileWith(BYTES);

      expect(listCacheFileUris()).toEqual([]);
    });

    test('measures a document whose provider reports no size', async () => {
      jest.spyOn(nativeFileSystem.FileSystemFile.prototype, 'size', 'get').mockReturnValueOnce(0);

      expect((await pickFileWith(BYTES)).size).toBe(5);
    });
  });
});
