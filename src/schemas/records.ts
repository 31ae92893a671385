import { z } from 'zod';

import { actionPlanSchema, contactSchema } from './actionPlan';
import { allergySchema } from './allergy';
import { childSchema } from './child';
import { foodTrialSchema, trialEntrySchema, ladderStepSchema } from './foodTrial';
import { medicineSchema, doseLogSchema } from './medicine';
import { oitPlanSchema, oitDoseSchema } from './oit';
import { reactionSchema } from './reaction';
import { recipeSchema } from './recipe';
import type { BaseRecord } from './recordEnvelope';
import { scanAlertSchema, scanSchema } from './scan';

export const familyRecordSchema = z.discriminatedUnion('recordType', [
  childSchema,
  allergySchema,
  actionPlanSchema,
  contactSchema,
  medicineSchema,
  doseLogSchema,
  reactionSchema,
  recipeSchema,
  scanSchema,
  scanAlertSchema,
  foodTrialSchema,
  trialEntrySchema,
  ladderStepSchema,
  oitPlanSchema,
  oitDoseSchema,
]);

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
  actionPlan: { sortField: 'createdAt' },
  contact: { sortField: 'order' },
  medicine: { sortField: 'createdAt' },
  doseLog: { sortField: 'givenAt' },
  reaction: { sortField: 'occurredAt' },
  recipe: { sortField: 'savedAt', searchFields: ['title', 'rawText'] },
  scan: { sortField: 'scannedAt', searchFields: ['productName', 'brand', 'barcode'] },
  scanAlert: { sortField: 'createdAt' },
  foodTrial: { sortField: 'createdAt' },
  trialEntry: { sortField: 'date' },
  ladderStep: { sortField: 'order' },
  oitPlan: { sortField: 'createdAt' },
  oitDose: { sortField: 'takenAt' },
};

function isKnownRecordType(recordType: string): recordType is RecordType {
  return Object.hasOwn(INDEXED_FIELDS, recordType);
}

/** Returns the fields by which lists of `recordType` are sorted and searched. */
export function getIndexedFields(recordType: string): IndexedFields<string> {
  return isKnownRecordType(recordType) ? INDEXED_FIELDS[recordType] : { sortField: 'createdAt' };
}
