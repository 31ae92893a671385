import { t, type ParseKeys } from 'i18next';

import { parseRecord } from '@/domain/records/parseRecord';
import { isEmptyPreview, type ImportChange, type ImportPreview } from '@/domain/sync/importPreview';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { formatCounts } from './deletionText';
import { formatList } from './formatters';
import { formatRecord, type RecordText, type RecordTextContext } from './recordText';

interface FieldChangeText {
  label: string;
  value: string;
  /** Null when there is no previous value to show. */
  previousValue: string | null;
}

function formatFields(
  storedRecord: StoredRecord,
  context: RecordTextContext
): RecordText['fields'] {
  const record = parseRecord(storedRecord);
  return (record && formatRecord(record, context)?.fields) ?? {};
}

function formatPhotoChange({ current, merged }: ImportChange): string {
  const currentNames = new Set(current.photoNames);
  const mergedNames = new Set(merged.photoNames);
  const addedCount = mergedNames.difference(currentNames).size;
  const removedCount = currentNames.difference(mergedNames).size;
  return formatList([
    ...(addedCount > 0 ? [t('backup.review.photosAdded', { count: addedCount })] : []),
    ...(removedCount > 0 ? [t('backup.review.photosRemoved', { count: removedCount })] : []),
  ]);
}

export function formatFieldChanges(
  change: ImportChange,
  context: RecordTextContext
): FieldChangeText[] {
  const currentFields = formatFields(change.current, context);
  const mergedFields = formatFields(change.merged, context);
  const keys = Object.keys({ ...currentFields, ...mergedFields }) as ParseKeys[];
  const fieldChanges = keys
    .filter(key => (mergedFields[key] ?? '') !== (currentFields[key] ?? ''))
    .map(key => ({
      label: String(t(key)),
      value: mergedFields[key] || t('conflicts.blank'),
      previousValue: currentFields[key] || null,
    }));
  const photoChange = formatPhotoChange(change);
  return photoChange
    ? [
        ...fieldChanges,
        { label: t('records.fields.photos'), value: photoChange, previousValue: null },
      ]
    : fieldChanges;
}

/** Returns "2 diary entries", "1 photo" and so on, for everything but children and allergies. */
export function formatAddedCounts({
  addedCounts,
  addedPhotoCount: count,
}: ImportPreview): string[] {
  return [
    ...formatCounts(addedCounts),
    ...(count > 0 ? [t('backup.review.photoCount', { count })] : []),
  ];
}

export function formatImportResult(preview: ImportPreview, keptIds: ReadonlySet<string>): string {
  if (isEmptyPreview(preview)) {
    return t('backup.unchanged');
  }
  const deletedOnDevice = preview.deletedOnDevice.filter(({ record }) => keptIds.has(record.id));
  return isEmptyPreview({ ...preview, deletedOnDevice })
    ? t('backup.nothingChosen')
    : t('backup.imported');
}
