import { upsertIndexedFiles, type IndexedFile } from '@/database/sync/cloudFileIndex';
import { deferFiles } from '@/database/sync/deferredTransfers';
import { insertUnverifiedLists, listFormat1ChildIds } from '@/database/sync/missingRecords';
import { pruneImportedChildren, restoreImportedChildren } from '@/database/writes/importedChildren';
import {
  mergeWriteResults,
  runWriteTransactions,
  type Write,
} from '@/database/writes/writeContext';
import { isIncompatibleRecord } from '@/domain/records/parseRecord';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import type { MergePublisher } from './mergePublisher';
import { mergeRecords } from './mergeRecords';
import { decodeJson, getRecordFileName, parseExternalRecord } from './recordFiles';
import { transferItems, type SyncRun } from './syncRun';

interface Download {
  file: IndexedFile;
  record?: StoredRecord;
}

function parseDownload(file: IndexedFile, bytes: Uint8Array): Download {
  const record = parseExternalRecord(decodeJson(bytes));
  if (!record || getRecordFileName(record) !== file.name) {
    return { file: { ...file, status: 'corrupt' } };
  }
  const status = isIncompatibleRecord(record) ? 'incompatible' : 'merged';
  return { file: { ...file, status, changeTag: record.changeTag }, record };
}

/** Reads and merges `files`. A file that is not available stays unread until the next run. */
export async function downloadRecords(
  run: SyncRun,
  files: IndexedFile[],
  publisher: MergePublisher
): Promise<void> {
  const downloads = await transferItems(run, files, async file => {
    const bytes = await run.cloudStore.readFile(file);
    return bytes && parseDownload(file, bytes);
  });
  const readFiles = downloads.map(download => download.file);
  const records = downloads.flatMap(download => download.record ?? []);
  const unreadFileIds = files
    .map(file => file.id)
    .filter(id => !readFiles.some(file => file.id === id));

  const mergeDownloads: Write = async context => {
    const { connection } = context;
    await upsertIndexedFiles(connection, readFiles);
    await deferFiles(connection, unreadFileIds);
    await pruneImportedChildren(connection);
    await insertUnverifiedLists(connection, listFormat1ChildIds(records));
    return mergeWriteResults([
      await mergeRecords(context, records),
      await restoreImportedChildren(context),
    ]);
  };
  await runWriteTransactions(run, mergeDownloads, publisher.addResult);
}
