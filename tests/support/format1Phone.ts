import { getNextUpdatedAt, isNewerVersion, type VersionStamp } from '@/domain/sync/versionOrder';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { CoreServices } from '@/services/core';
import { decodeJson, encodeJson, getRecordFileName } from '@/sync/recordFiles';

import type { FakeCloudAccount } from '../../dev/fakes/sync/fakeCloudAccount';

const MAX_ANCESTOR_COUNT = 16;

/** Edits `record` as a format 1 release does, which keeps `versions` as an unknown field. */
export function editInFormat1(
  record: StoredRecord,
  fields: object,
  stamp: VersionStamp
): StoredRecord {
  const tags = [...record.ancestorTags, record.changeTag];
  const ancestorTags = tags.filter((_tag, index) => index !== tags.length - MAX_ANCESTOR_COUNT - 1);
  return { ...record, ...fields, ...stamp, ancestorTags };
}

export type Format1Phone = ReturnType<typeof createFormat1Phone>;

/** A model of the format 1 release's record sync, in which the last writer wins the whole record. */
export function createFormat1Phone(
  account: FakeCloudAccount,
  { clock, idGenerator }: Pick<CoreServices, 'clock' | 'idGenerator'>
) {
  const records = new Map<string, StoredRecord>();
  const localTags = new Set<string>();
  const conflictCopies: StoredRecord[] = [];

  function mergeRecord(record: StoredRecord) {
    const local = records.get(record.id);
    if (local && !isNewerVersion(record, local)) {
      return;
    }
    if (local && localTags.has(local.changeTag) && !record.ancestorTags.includes(local.changeTag)) {
      conflictCopies.push(local);
    }
    records.set(record.id, record);
  }

  return {
    records,
    conflictCopies,
    updateRecord: (id: string, fields: object) => {
      const record = records.get(id)!;
      const changeTag = idGenerator.createId();
      const updatedAt = getNextUpdatedAt(record, clock.getNow());
      localTags.add(changeTag);
      records.set(id, editInFormat1(record, fields, { changeTag, updatedAt }));
    },
    /** Returns the number of uploads. */
    runSync: () => {
      const files = [...account.files.values()]
        .filter(file => file.name.endsWith('.json'))
        .map(file => ({ ...file, record: decodeJson(file.bytes) as StoredRecord | undefined }));
      files.flatMap(file => file.record ?? []).forEach(mergeRecord);
      let uploadCount = 0;
      for (const record of records.values()) {
        const name = getRecordFileName(record);
        const file = files.find(other => other.name === name);
        if (file?.record?.changeTag !== record.changeTag) {
          account.writeFile(name, encodeJson(record), file?.id);
          uploadCount += 1;
        }
      }
      return uploadCount;
    },
  };
}
