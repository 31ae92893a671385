import { z } from 'zod';

import { allergySchema } from './allergy';
import { childSchema } from './child';
import type { BaseRecord } from './recordEnvelope';

export const familyRecordSchema = z.discriminatedUnion('recordType', [childSchema, allergySchema]);

export type FamilyRecord = z.infer<typeof familyRecordSchema>;

export type RecordType = FamilyRecord['recordType'];

export type RecordOf<T extends RecordType> = Extract<FamilyRecord, { recordType: T }>;

/** The fields that a caller supplies. The repository assigns the rest. */
export type RecordFields<T extends RecordType> = Omit<RecordOf<T>, keyof BaseRecord> & {
  photoNames?: string[];
};

interface IndexedFields<TField> {
  sortField: TField;
  searchFields?: TField[];
}

const INDEXED_FIELDS: { [T in RecordType]: IndexedFields<keyof RecordOf<T>> } = {
  child: { sortField: 'createdAt' },
  allergy: { sortField: 'createdAt' },
};

function isKnownRecordType(recordType: string): recordType is RecordType {
  return Object.hasOwn(INDEXED_FIELDS, recordType);
}

/** Returns the fields by which lists of `recordType` are sorted and searched. */
export function getIndexedFields(recordType: string): IndexedFields<string> {
  return isKnownRecordType(recordType) ? INDEXED_FIELDS[recordType] : { sortField: 'createdAt' };
}
