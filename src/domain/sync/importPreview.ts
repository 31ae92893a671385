import { listOwnerIds, toOwnedRecord, type OwnedRecord } from '@/domain/records/derivedIds';
import { TRANSFER_PRIORITIES } from '@/schemas/recordDefinition';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

import type { RecordCounts } from './deletedItem';

/** A record that one side has deleted and the other has not. */
export interface OneSidedDeletion {
  record: StoredRecord;
  /** The records that the choice for `record` also applies to. */
  ownedRecords: OwnedRecord[];
  /** The live children to whom each shared record among `ownedRecords` can pass, by its id. */
  siblingIdsByRecordId?: Map<string, string[]>;
}

export interface ImportChange {
  current: StoredRecord;
  merged: StoredRecord;
  /** True when both sides edited one field, so that the user will have to choose. */
  hasConflict: boolean;
}

/** What importing a backup would do to this device. */
export interface ImportPreview {
  /** The names of the backup's children by id, including those that this device lacks. */
  childNames: Map<string, string>;
  addedChildren: StoredRecord[];
  addedAllergies: StoredRecord[];
  /** Excludes children and allergies. */
  addedCounts: RecordCounts;
  addedPhotoCount: number;
  changes: ImportChange[];
  deletedInBackup: OneSidedDeletion[];
  deletedOnDevice: OneSidedDeletion[];
}

export function isEmptyPreview(preview: ImportPreview): boolean {
  const { changes, deletedInBackup, deletedOnDevice } = preview;
  return (
    !hasAdditions(preview) && changes.length + deletedInBackup.length + deletedOnDevice.length === 0
  );
}

export function hasAdditions(preview: ImportPreview): boolean {
  const { addedChildren, addedAllergies, addedCounts, addedPhotoCount } = preview;
  return (
    addedChildren.length +
      addedAllergies.length +
      Object.keys(addedCounts).length +
      addedPhotoCount >
    0
  );
}

/**
 * By default a deletion stands, but no child or allergy is removed unless the user chooses so, and
 * a device without children gets the backup's back.
 */
export function getDefaultKeptIds(preview: ImportPreview, hasChildren: boolean): Set<string> {
  const deletions = [
    ...preview.deletedInBackup.filter(({ record }) =>
      ['child', 'allergy'].includes(record.recordType)
    ),
    ...preview.deletedOnDevice.filter(
      ({ record }) => record.recordType === 'child' && !hasChildren
    ),
  ];
  return new Set(deletions.map(({ record }) => record.id));
}

/** Returns the ids of the backup's deletions that the user accepts. */
export function getRemovedIds(preview: ImportPreview, keptIds: ReadonlySet<string>): Set<string> {
  return new Set(preview.deletedInBackup.map(({ record }) => record.id)).difference(keptIds);
}

/** Excludes each shared record that passes to a sibling who is not among `removedIds`. */
export function countOwnedRecords(
  { ownedRecords, siblingIdsByRecordId }: OneSidedDeletion,
  removedIds: ReadonlySet<string>
): RecordCounts {
  const unsharedRecords = ownedRecords.filter(({ id }) =>
    (siblingIdsByRecordId?.get(id) ?? []).every(siblingId => removedIds.has(siblingId))
  );
  const recordsByType = [...Map.groupBy(unsharedRecords, record => record.recordType)];
  return Object.fromEntries(recordsByType.map(([type, records]) => [type, records.length]));
}

/** Groups each of `records` under its outermost owner among them. */
export function groupDeletions(records: StoredRecord[]): OneSidedDeletion[] {
  const ids = new Set(records.map(record => record.id));
  const findOwnerId = (record: StoredRecord): string | undefined =>
    listOwnerIds(record).find(id => ids.has(id));
  const recordsByOwnerId = Map.groupBy(records, findOwnerId);
  return (recordsByOwnerId.get(undefined) ?? [])
    .filter(record => !getRecordRules(record.recordType).isDisposable)
    .map(record => ({
      record,
      ownedRecords: (recordsByOwnerId.get(record.id) ?? []).map(toOwnedRecord),
    }));
}

type PreviewEntry =
  | { section: 'changes'; change: ImportChange }
  | { section: 'deletedInBackup' | 'deletedOnDevice'; deletion: OneSidedDeletion };

export type PreviewItem = PreviewEntry & { id: string; isFirstInSection: boolean };

function getEntryRecord(entry: PreviewEntry): StoredRecord {
  return entry.section === 'changes' ? entry.change.current : entry.deletion.record;
}

function getPriority(entry: PreviewEntry): number {
  return TRANSFER_PRIORITIES.indexOf(
    getRecordRules(getEntryRecord(entry).recordType).transferPriority
  );
}

/** Lists removals first, and allergies and children first within each section. */
export function listPreviewItems(preview: ImportPreview): PreviewItem[] {
  const sections: PreviewEntry[][] = [
    preview.deletedInBackup.map(deletion => ({ section: 'deletedInBackup', deletion })),
    preview.changes.map(change => ({ section: 'changes', change })),
    preview.deletedOnDevice.map(deletion => ({ section: 'deletedOnDevice', deletion })),
  ];
  return sections.flatMap(entries =>
    entries
      .sort((first, second) => getPriority(first) - getPriority(second))
      .map((entry, index) => ({
        ...entry,
        id: getEntryRecord(entry).id,
        isFirstInSection: index === 0,
      }))
  );
}
