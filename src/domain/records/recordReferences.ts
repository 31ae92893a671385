import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

export type MapId = (id: string) => string;

const ENVELOPE_ID_FIELDS = ['id', 'childId', 'parentId'];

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

/** Maps the id, the owners, the photo names and the declared references of `record`. */
export function mapRecordIds(record: StoredRecord, mapId: MapId): StoredRecord {
  const { referenceFields = [] } = getRecordRules(record.recordType);
  let mappedRecord = mapPath(record, ['photoNames'], name => mapPhotoName(name, mapId));
  for (const path of [...ENVELOPE_ID_FIELDS, ...referenceFields]) {
    mappedRecord = mapPath(mappedRecord, path.split('.'), mapId);
  }
  return mappedRecord as StoredRecord;
}
