import { z } from 'zod';

import { COMMON_ALLERGEN_KEYS } from './allergenKeys';
import { calendarDateSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

const ALLERGY_SUBTYPES = ['delayed', 'fpies', 'coeliac'] as const;

/** `immediate` is an allergy with quick reactions, and the default. */
export const ALLERGY_KINDS = ['immediate', ...ALLERGY_SUBTYPES, 'intolerance'] as const;

export const SEVERITIES = ['mild', 'moderate', 'severe', 'anaphylaxisRisk'] as const;

const TOLERATED_FORM_KEYS = ['baked', 'lecithin', 'refinedOil', 'wholeSeeds', 'custom'] as const;

/** A form of the food that a clinician allowed. It is shown beside a warning and never clears it. */
export const toleratedFormSchema = z.object({
  formKey: z.enum(TOLERATED_FORM_KEYS),
  /** The parent's words for the `custom` key, and otherwise empty. */
  customName: z.string(),
  clinician: z.string(),
  allowedDate: calendarDateSchema,
});

export const allergySchema = baseRecordSchema.extend({
  recordType: z.literal('allergy'),
  allergenKey: z.enum([...COMMON_ALLERGEN_KEYS, 'custom']),
  customName: z.string().nullable(),
  /** Format 1 reads and edits only `type`. Read both fields through `getAllergyKind`. */
  type: z.enum(['allergy', 'intolerance']),
  subtype: z.enum(ALLERGY_SUBTYPES).nullable().default(null),
  severity: z.enum(SEVERITIES),
  confirmed: z.boolean(),
  toleratedForms: z.array(toleratedFormSchema).default([]),
  /** Null for a current allergy. */
  outgrownDate: calendarDateSchema.nullable().default(null),
  notes: z.string(),
});

export type Allergy = z.infer<typeof allergySchema>;

export type AllergyKind = (typeof ALLERGY_KINDS)[number];

export type ToleratedForm = z.infer<typeof toleratedFormSchema>;

export type KindFields = Pick<Allergy, 'type' | 'subtype'>;

export function getAllergyKind({ type, subtype }: KindFields): AllergyKind {
  return type === 'intolerance' ? type : (subtype ?? 'immediate');
}

export function toKindFields(kind: AllergyKind): KindFields {
  return {
    type: kind === 'intolerance' ? kind : 'allergy',
    subtype: ALLERGY_SUBTYPES.find(subtype => subtype === kind) ?? null,
  };
}
