import { t } from 'i18next';
import { z } from 'zod';

import type { Allergen } from '../allergenKeys';
import {
  ALLERGY_KINDS,
  allergySchema,
  toKindFields,
  toleratedFormSchema,
  type Allergy,
  type AllergyKind,
} from '../allergy';
import type { RecordFields } from '../records';
import {
  createPastDateSchema,
  createRequiredLineSchema,
  lineSchema,
  notesSchema,
  requireValue,
} from './fields';

export type AllergyFields = RecordFields<'allergy'>;

export interface AllergyFormValues extends Pick<
  Allergy,
  'toleratedForms' | 'outgrownDate' | 'notes'
> {
  /** The foods that are selected in the grid and its chips. */
  allergens: Allergen[];
  /** Null unless "Other food" is selected. */
  customName: string | null;
  kind: AllergyKind;
  severity: Allergy['severity'] | null;
  confirmed: boolean | null;
}

interface AllergyFormContext {
  /** The child's other entries, which the form must not repeat. */
  otherAllergies: AllergyFields[];
  /** Returns equal strings for two names of the same food. */
  getIdentity: (allergen: Allergen) => string;
  formatName: (allergen: Allergen) => string;
  today: string;
}

export function listFormAllergens({
  allergens,
  customName,
}: Pick<AllergyFormValues, 'allergens' | 'customName'>): Allergen[] {
  const name = customName?.trim();
  return name ? [...allergens, { allergenKey: 'custom', customName: name }] : allergens;
}

/** The output has one allergy for each distinct food. */
export function createAllergyFormSchema({
  otherAllergies,
  getIdentity,
  formatName,
  today,
}: AllergyFormContext): z.ZodType<AllergyFields[], AllergyFormValues> {
  const { severity, confirmed } = allergySchema.shape;
  const toleratedFormInputSchema = toleratedFormSchema
    .extend({
      customName: lineSchema,
      clinician: createRequiredLineSchema(() => t('allergies.errors.clinician')),
      allowedDate: createPastDateSchema(today),
    })
    .refine(form => form.formKey !== 'custom' || form.customName !== '', {
      path: ['customName'],
      error: () => t('allergies.errors.formName'),
    });

  function findSameFood<TAllergen extends Allergen>(
    allergens: TAllergen[],
    allergen: Allergen
  ): TAllergen | undefined {
    return allergens.find(other => getIdentity(other) === getIdentity(allergen));
  }

  return z
    .object({
      allergens: z.array(allergySchema.pick({ allergenKey: true, customName: true })),
      customName: createRequiredLineSchema(() => t('allergies.errors.customName')).nullable(),
      kind: z.enum(ALLERGY_KINDS),
      severity: requireValue(severity.nullable(), () => t('allergies.errors.severity')),
      confirmed: requireValue(confirmed.nullable(), () => t('allergies.errors.confirmed')),
      toleratedForms: z.array(toleratedFormInputSchema),
      outgrownDate: createPastDateSchema(today).nullable(),
      notes: notesSchema,
    })
    .transform(({ allergens: selection, customName, kind, ...fields }, context) => {
      const allergens = listFormAllergens({ allergens: selection, customName });
      if (allergens.length === 0) {
        context.addIssue({
          code: 'custom',
          path: ['allergens'],
          message: t('allergies.errors.allergen'),
        });
      }
      for (const allergen of allergens) {
        const duplicate = findSameFood(otherAllergies, allergen);
        if (duplicate) {
          context.addIssue({
            code: 'custom',
            path: [selection.includes(allergen) ? 'allergens' : 'customName'],
            message: t(
              duplicate.outgrownDate ? 'allergies.errors.outgrown' : 'allergies.errors.duplicate',
              {
                name: formatName(duplicate),
              }
            ),
          });
        }
      }
      return allergens
        .filter(allergen => findSameFood(allergens, allergen) === allergen)
        .map(allergen => ({ ...fields, ...allergen, ...toKindFields(kind) }));
    });
}
