import { t } from 'i18next';
import { z } from 'zod';

import { getAllergenId, type Allergen } from '../allergenKeys';
import { allergySchema, type Allergy } from '../allergy';
import type { RecordFields } from '../records';
import { lineSchema, notesSchema, requireValue } from './fields';

export type AllergyFields = RecordFields<'allergy'>;

/** The initial values of an allergy that is added from a diary entry. */
export interface SuspectedAllergy {
  allergen: Allergen;
  severity: Allergy['severity'] | null;
}

export interface AllergyFormValues {
  allergenKey: Allergy['allergenKey'] | null;
  customName: string;
  type: Allergy['type'];
  severity: Allergy['severity'] | null;
  confirmed: boolean | null;
  notes: string;
}

/** `otherAllergens` are the child's other entries, which this entry must not repeat. */
export function createAllergyFormSchema(
  otherAllergens: Allergen[]
): z.ZodType<AllergyFields, AllergyFormValues> {
  const { allergenKey, type, severity, confirmed } = allergySchema.shape;
  const otherAllergenIds = otherAllergens.map(getAllergenId);

  return z
    .object({
      allergenKey: requireValue(allergenKey.nullable(), () => t('allergies.errors.allergen')),
      customName: lineSchema,
      type,
      severity: requireValue(severity.nullable(), () => t('allergies.errors.severity')),
      confirmed: requireValue(confirmed.nullable(), () => t('allergies.errors.confirmed')),
      notes: notesSchema,
    })
    .transform((values, context) => {
      const isCustom = values.allergenKey === 'custom';
      const fields = {
        ...values,
        subtype: null,
        toleratedForms: [],
        outgrownDate: null,
        customName: isCustom ? values.customName : null,
      };
      const path = [isCustom ? 'customName' : 'allergenKey'];
      if (fields.customName === '') {
        context.addIssue({ code: 'custom', path, message: t('allergies.errors.customName') });
      } else if (otherAllergenIds.includes(getAllergenId(fields))) {
        context.addIssue({ code: 'custom', path, message: t('allergies.errors.duplicate') });
      }
      return fields;
    });
}

export function getAllergyFormValues(allergy?: AllergyFields): AllergyFormValues {
  return {
    allergenKey: allergy?.allergenKey ?? null,
    customName: allergy?.customName ?? '',
    type: allergy?.type ?? 'allergy',
    severity: allergy?.severity ?? null,
    confirmed: allergy?.confirmed ?? null,
    notes: allergy?.notes ?? '',
  };
}
