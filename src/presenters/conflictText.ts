import { t, type ParseKeys } from 'i18next';

import { parseRecord } from '@/domain/records/parseRecord';
import type { Conflict } from '@/domain/sync/conflict';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { joinDetails } from './formatters';
import { formatRecord, type RecordText, type RecordTextContext } from './recordText';

/** What one version of a record has that the other does not. */
export interface VersionText {
  fields: { label: string; value: string }[];
  photoNames: string[];
}

interface ConflictText {
  title: string;
  subtitle: string;
  note: string | null;
  /** Null for a tombstone, and when no difference can be shown. */
  losingVersion: VersionText | null;
  currentVersion: VersionText | null;
}

function formatStoredRecord(
  storedRecord: StoredRecord,
  context: RecordTextContext
): RecordText | null {
  const record = parseRecord(storedRecord);
  return record ? formatRecord(record, context) : null;
}

function formatVersion(
  record: StoredRecord,
  otherRecord: StoredRecord,
  context: RecordTextContext
): VersionText | null {
  const text = formatStoredRecord(record, context);
  if (!text) {
    return null;
  }
  const otherFields = formatStoredRecord(otherRecord, context)?.fields ?? {};
  const fields = (Object.keys(text.fields) as ParseKeys[])
    .filter(key => (text.fields[key] ?? '') !== (otherFields[key] ?? ''))
    .map(key => ({ label: String(t(key)), value: text.fields[key] || t('sync.conflicts.blank') }));

  const { photoNames = [] } = record;
  const hasOtherPhotos = photoNames.join() !== (otherRecord.photoNames ?? []).join();
  if (hasOtherPhotos) {
    fields.push({ label: t('sync.conflicts.fields.photos'), value: String(photoNames.length) });
  }
  return fields.length > 0 ? { fields, photoNames: hasOtherPhotos ? photoNames : [] } : null;
}

function formatNote(
  { losingRecord, currentRecord }: Conflict,
  hasVisibleDifference: boolean
): string | null {
  if (losingRecord.deleted) {
    return t('sync.conflicts.deletedHere');
  }
  if (currentRecord.deleted) {
    return t('sync.conflicts.deletedElsewhere');
  }
  return hasVisibleDifference ? null : t('sync.conflicts.noVisibleDifference');
}

export function formatConflict(conflict: Conflict, context: RecordTextContext): ConflictText {
  const { losingRecord, currentRecord } = conflict;
  const text =
    formatStoredRecord(losingRecord, context) ?? formatStoredRecord(currentRecord, context);
  const title = text?.title || text?.typeName || t('sync.incompatible.title');
  const losingVersion = formatVersion(losingRecord, currentRecord, context);
  return {
    title,
    subtitle: joinDetails(...[context.childName, text?.typeName].filter(part => part !== title)),
    note: formatNote(conflict, losingVersion !== null),
    losingVersion,
    currentVersion: formatVersion(currentRecord, losingRecord, context),
  };
}
