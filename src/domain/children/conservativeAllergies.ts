import {
  getAllergyKind,
  SEVERITIES,
  toKindFields,
  type Allergy,
  type AllergyKind,
  type ToleratedForm,
} from '@/schemas/allergy';

import type { AllergyLists } from './childProfile';
import { findAllergyConflicts, groupDuplicateAllergies } from './duplicateAllergies';
import { getToleratedFormId, listValidForms } from './toleratedForms';
import { getFieldValues, getRecordVariants } from '../records/fieldValues';

const KINDS_BY_URGENCY: AllergyKind[] = ['immediate', 'fpies', 'delayed', 'coeliac', 'intolerance'];

/** Returns one allergy for each live food. A form was allowed for only one of them, so none has it. */
function listFoodVariants(allergy: Allergy): Allergy[] {
  const variants = getRecordVariants(allergy, ['allergenKey', 'customName']);
  const toleratedForms = variants.length > 1 ? [] : listValidForms(allergy);
  return variants.map(variant => ({ ...variant, toleratedForms }));
}

function intersectForms([forms = [], ...otherLists]: ToleratedForm[][]): ToleratedForm[] {
  return forms.filter(form =>
    otherLists.every(list => list.map(getToleratedFormId).includes(getToleratedFormId(form)))
  );
}

function combineDuplicates(duplicates: Allergy[]): Allergy {
  const allergy = duplicates[0]!;
  const conflicts = findAllergyConflicts(duplicates);
  if (conflicts.length === 0) {
    return allergy;
  }
  const disputed = { ...allergy, conflicts };
  const severities = getFieldValues(disputed, 'severity');
  const kinds = getRecordVariants(disputed, ['type', 'subtype']).map(getAllergyKind);
  return {
    ...disputed,
    ...toKindFields(KINDS_BY_URGENCY.find(kind => kinds.includes(kind))!),
    severity: SEVERITIES.findLast(severity => severities.includes(severity))!,
    confirmed: getFieldValues(disputed, 'confirmed').includes(true),
    toleratedForms: intersectForms(getFieldValues(disputed, 'toleratedForms')),
    outgrownDate: getFieldValues(disputed, 'outgrownDate').includes(null)
      ? null
      : allergy.outgrownDate,
    notes: getFieldValues(disputed, 'notes').filter(Boolean).join('\n'),
  };
}

/**
 * Returns the allergies that checks use: one for each set of foods, with the most conservative of
 * the live values of every disputed field.
 */
export function toConservativeAllergies(allergies: Allergy[]): Allergy[] {
  return groupDuplicateAllergies(allergies.flatMap(listFoodVariants)).map(combineDuplicates);
}

/** Partitions the stored allergies of one child into the lists of a `ChildProfile`. */
export function partitionAllergies(storedAllergies: Allergy[]): AllergyLists {
  const allergies = toConservativeAllergies(storedAllergies);
  return {
    allergies: allergies.filter(allergy => allergy.outgrownDate === null),
    outgrownAllergies: allergies.filter(allergy => allergy.outgrownDate !== null),
  };
}
