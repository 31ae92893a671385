import { idSchema } from '@/schemas/primitives';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

import { pickFields } from './mergeUnits';

type MapId = (id: string) => string;

export function getPhotoRecordId(photoName: string): string {
  return photoName.slice(0, photoName.indexOf('.'));
}

export function mapPhotoName(photoName: string, mapId: MapId): string {
  const recordId = getPhotoRecordId(photoName);
  return mapId(recordId) + photoName.slice(recordId.length);
}

/** Returns `value` with `mapText` applied to each string at `path`, in every item of a list. */
function mapPath(value: unknown, path: string[], mapText: (text: string) => string): unknown {
  if (Array.isArray(value)) {
    return value.map(item => mapPath(item, path, mapText));
  }
  const [field, ...remainingPath] = path;
  if (field === undefined) {
    return typeof value === 'string' ? mapText(value) : value;
  }
  return typeof value === 'object' && value !== null && field in value
    ? { ...value, [field]: mapPath(Reflect.get(value, field), remainingPath, mapText) }
    : value;
}

/** Returns the top-level fields of `recordType` that hold references. */
export function listReferenceFieldNames(recordType: string): string[] {
  const { referenceFields = [] } = getRecordRules(recordType);
  return [...new Set(referenceFields.map(path => path.split('.')[0]!))];
}

/** Returns the fields of `record` that hold references, with `mapId` applied to each. */
export function mapReferences(record: StoredRecord, mapId: MapId): object {
  const { referenceFields = [] } = getRecordRules(record.recordType);
  let fields: unknown = pickFields(record, listReferenceFieldNames(record.recordType));
  for (const path of referenceFields) {
    fields = mapPath(fields, path.split('.'), mapId);
  }
  return fields as object;
}

export function listReferencedIds(record: StoredRecord): string[] {
  const ids = new Set<string>();
  mapReferences(record, id => {
    ids.add(id);
    return id;
  });
  return [...ids];
}

/** Returns the other children with whom `record` is shared. */
export function listSiblingIds(record: StoredRecord): string[] {
  const { sharedWithField } = getRecordRules(record.recordType);
  return idSchema.array().safeParse(sharedWithField && record[sharedWithField]).data ?? [];
}
