import type { z } from 'zod';

import { actionPlanSchema, contactSchema } from './actionPlan';
import { allergySchema } from './allergy';
import { childSchema } from './child';
import { appointmentSchema, clinicQuestionSchema, testResultSchema } from './clinic';
import { foodTrialSchema, trialEntrySchema, ladderStepSchema } from './foodTrial';
import { medicineSchema, doseLogSchema } from './medicine';
import { oitPlanSchema, oitDoseSchema, PRESCRIPTION_FIELDS } from './oit';
import { pauseListCodec } from './pauseListCodec';
import { productAlertSchema, productLabelSchema, productSchema } from './product';
import { reactionSchema } from './reaction';
import {
  familySubstituteSchema,
  getRecipeSearchText,
  recipeSchema,
  swapPreferenceSchema,
} from './recipe';
import { defineRecord, type RecordRules } from './recordDefinition';
import type { BaseRecord } from './recordEnvelope';
import { scanAlertSchema, scanSchema } from './scan';
import { createStepListCodec } from './stepListCodec';

/** The only list of record types. Storage, sync, backups and reminders derive their rules from it. */
export const RECORD_DEFINITIONS = {
  child: defineRecord(childSchema, {
    version: 1,
    sortField: 'createdAt',
    referenceFields: ['allergyIds', 'mergedIntoId', 'distinctChildIds'],
    mergeUnits: {
      fieldGroups: [['weightKg', 'weightEntry']],
      entryFields: ['allergyIds', 'distinctChildIds'],
      automaticFields: ['allergyIds'],
    },
    transferPriority: 'children',
    deletionRule: 'final',
    affectsReminders: true,
  }),
  allergy: defineRecord(allergySchema, {
    version: 1,
    sortField: 'createdAt',
    mergeUnits: {
      fieldGroups: [
        ['allergenKey', 'customName'],
        ['type', 'subtype'],
      ],
      exclusiveFields: ['outgrownDate'],
    },
    transferPriority: 'allergies',
    deletionRule: 'revivable',
  }),
  actionPlan: defineRecord(actionPlanSchema, {
    version: 1,
    sortField: 'createdAt',
    mergeUnits: {
      entryFields: ['photoNames'],
      entryCodecs: {
        severeSteps: createStepListCodec('severeSteps'),
        mildSteps: createStepListCodec('mildSteps'),
      },
    },
    transferPriority: 'emergency',
    deletionRule: 'final',
    affectsReminders: true,
  }),
  contact: defineRecord(contactSchema, {
    version: 1,
    sortField: 'order',
    mergeUnits: { automaticFields: ['order', 'distinctIds'] },
    transferPriority: 'emergency',
    deletionRule: 'revivable',
  }),
  medicine: defineRecord(medicineSchema, {
    version: 1,
    sortField: 'createdAt',
    mergeUnits: {
      fieldGroups: [['usedAt', 'mirroredUsedAt']],
      automaticFields: ['deviceIndex', 'replacedAt', 'distinctIds'],
      entryFields: ['photoNames'],
    },
    transferPriority: 'emergency',
    deletionRule: 'revivable',
    affectsReminders: true,
  }),
  doseLog: defineRecord(doseLogSchema, {
    version: 1,
    sortField: 'givenAt',
    filterIndexes: [
      { field: 'reactionId', scope: 'childId' },
      { field: 'medicineId', scope: 'childId' },
      { field: 'drug', scope: 'childId' },
    ],
    referenceFields: ['medicineId', 'reactionId'],
    mergeUnits: {
      fieldGroups: [['medicineId', 'drug', 'isAdrenaline', 'deviceIndex']],
      automaticFields: ['reactionId'],
    },
    transferPriority: 'normal',
    deletionRule: 'revivable',
    affectsReminders: true,
  }),
  reaction: defineRecord(reactionSchema, {
    version: 1,
    sortField: 'occurredAt',
    referenceFields: ['source.recordId', 'source.parentId'],
    mergeUnits: {
      entryFields: ['photoNames', 'symptoms', 'ruledOutAllergenIds'],
      automaticFields: ['source'],
    },
    transferPriority: 'normal',
    deletionRule: 'final',
  }),
  recipe: defineRecord(recipeSchema, {
    version: 1,
    sortField: 'savedAt',
    searchFields: ['title', 'rawText', 'notes'],
    getSearchText: getRecipeSearchText,
    referenceFields: [
      'siblingIds',
      'result.titleWarnings.childId',
      'result.lines.warnings.childId',
      'result.lines.suggestions.unsuitableChildIds',
      'result.method.warnings.childId',
      'result.uncheckedAllergies.childId',
      'result.uncheckedChildIds',
    ],
    sharedWithField: 'siblingIds',
    mergeUnits: {
      entryFields: ['choices', 'lineClasses', 'siblingIds'],
      automaticFields: ['result', 'savedAt'],
    },
    transferPriority: 'normal',
    deletionRule: 'final',
  }),
  familySubstitute: defineRecord(familySubstituteSchema, {
    version: 1,
    sortField: 'createdAt',
    mergeUnits: { fieldGroups: [['name', 'ingredientsText', 'scannedProduct']] },
    transferPriority: 'normal',
    deletionRule: 'final',
  }),
  swapPreference: defineRecord(swapPreferenceSchema, {
    version: 1,
    sortField: 'createdAt',
    hasOnlyAutomaticUpdates: true,
    isDisposable: true,
    transferPriority: 'normal',
    deletionRule: 'final',
  }),
  scan: defineRecord(scanSchema, {
    version: 1,
    sortField: 'scannedAt',
    searchFields: ['productName', 'brand', 'barcode'],
    filterIndexes: [
      { field: 'barcode' },
      { field: 'barcode', secondField: 'status' },
      { field: 'barcode', sortPath: 'listing.fetchedAt' },
      { field: 'barcode', sortPath: 'schemaVersion' },
      { field: 'lookupStatus' },
      { field: 'productKey' },
    ],
    mergeUnits: { fieldGroups: [['listing', 'allergens', 'traces', 'brand']] },
    transferPriority: 'normal',
    deletionRule: 'final',
    hasOnlyAutomaticUpdates: true,
  }),
  scanAlert: defineRecord(scanAlertSchema, {
    version: 1,
    sortField: 'createdAt',
    isDisposable: true,
    transferPriority: 'normal',
    deletionRule: 'final',
    hasOnlyAutomaticUpdates: true,
  }),
  product: defineRecord(productSchema, {
    version: 1,
    sortField: 'createdAt',
    searchFields: ['productName', 'brand', 'barcode', 'note'],
    filterIndexes: [{ field: 'barcode' }, { field: 'productKey' }],
    mergeUnits: { automaticFields: ['isUpcE', 'brand', 'packCheckedAt'] },
    transferPriority: 'normal',
    deletionRule: 'final',
  }),
  productLabel: defineRecord(productLabelSchema, {
    version: 1,
    sortField: 'createdAt',
    filterIndexes: [{ field: 'isChange' }],
    transferPriority: 'normal',
    deletionRule: 'final',
    hasOnlyAutomaticUpdates: true,
  }),
  productAlert: defineRecord(productAlertSchema, {
    version: 1,
    sortField: 'createdAt',
    isDisposable: true,
    transferPriority: 'normal',
    deletionRule: 'final',
    hasOnlyAutomaticUpdates: true,
  }),
  foodTrial: defineRecord(foodTrialSchema, {
    version: 1,
    sortField: 'createdAt',
    filterIndexes: [{ field: 'isRecurring' }],
    mergeUnits: { fieldGroups: [['offerIntervalDays', 'isRecurring']] },
    transferPriority: 'normal',
    deletionRule: 'final',
  }),
  trialEntry: defineRecord(trialEntrySchema, {
    version: 1,
    sortField: 'date',
    filterIndexes: [{ field: 'outcome', scope: 'parentId' }],
    referenceFields: ['stepId'],
    transferPriority: 'normal',
    deletionRule: 'revivable',
  }),
  ladderStep: defineRecord(ladderStepSchema, {
    version: 1,
    sortField: 'order',
    mergeUnits: { entryCodecs: { pauses: pauseListCodec }, automaticFields: ['order'] },
    referenceFields: ['recipeId'],
    transferPriority: 'normal',
    deletionRule: 'revivable',
  }),
  oitPlan: defineRecord(oitPlanSchema, {
    version: 1,
    sortField: 'createdAt',
    mergeUnits: { fieldGroups: [[...PRESCRIPTION_FIELDS]], automaticFields: ['distinctIds'] },
    transferPriority: 'normal',
    deletionRule: 'final',
    affectsReminders: true,
  }),
  oitDose: defineRecord(oitDoseSchema, {
    version: 1,
    sortField: 'takenAt',
    mergeUnits: { fieldGroups: [['status', 'doseMg']], entryFields: ['cofactors'] },
    transferPriority: 'normal',
    deletionRule: 'revivable',
  }),
  appointment: defineRecord(appointmentSchema, {
    version: 1,
    sortField: 'date',
    mergeUnits: { fieldGroups: [['date', 'time']] },
    transferPriority: 'normal',
    deletionRule: 'final',
    affectsReminders: true,
  }),
  testResult: defineRecord(testResultSchema, {
    version: 1,
    sortField: 'date',
    mergeUnits: {
      fieldGroups: [['kind', 'component', 'resultText', 'measurement', 'challengeOutcome']],
    },
    transferPriority: 'normal',
    deletionRule: 'final',
  }),
  clinicQuestion: defineRecord(clinicQuestionSchema, {
    version: 1,
    sortField: 'createdAt',
    transferPriority: 'normal',
    deletionRule: 'final',
  }),
};

export type RecordType = keyof typeof RECORD_DEFINITIONS;

export type FamilyRecord = z.infer<(typeof RECORD_DEFINITIONS)[RecordType]['schema']>;

export type RecordOf<T extends RecordType> = Extract<FamilyRecord, { recordType: T }>;

/** The fields that a caller supplies. The repository assigns the rest. */
export type RecordFields<T extends RecordType> = Omit<RecordOf<T>, keyof BaseRecord> & {
  photoNames?: string[];
};

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

/** The rules for a type that only a later release defines. No `schemaVersion` is readable. */
const UNKNOWN_TYPE_RULES: RecordRules = {
  version: 0,
  sortField: 'createdAt',
  transferPriority: 'normal',
  deletionRule: 'final',
};

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORD_DEFINITIONS, name);
}

export function getRecordRules(recordType: string): RecordRules {
  return isRecordType(recordType) ? RECORD_DEFINITIONS[recordType] : UNKNOWN_TYPE_RULES;
}
