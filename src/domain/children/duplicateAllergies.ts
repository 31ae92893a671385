import { filterDistinct } from '@/domain/records/digest';
import {
  DELETION_UNIT_KEY,
  getUnitFieldNames,
  pickFields,
  splitUnits,
} from '@/domain/records/mergeUnits';
import type { ConflictOption } from '@/domain/sync/conflicts';
import type { Allergy } from '@/schemas/allergy';
import type { FieldConflict } from '@/schemas/recordEnvelope';

import { getAllergenIdentity } from './allergenIdentity';

/** A listed allergen precedes a typed one. The id resolves a tie identically on every device. */
function compareDuplicates(first: Allergy, second: Allergy): number {
  const getRank = (allergy: Allergy): number => Number(allergy.allergenKey === 'custom');
  return getRank(first) - getRank(second) || (first.id < second.id ? -1 : 1);
}

/** Groups the `allergies` of one child that have the same foods. The first of a group is shown. */
export function groupDuplicateAllergies(allergies: Allergy[]): Allergy[][] {
  const groups = Map.groupBy(
    allergies,
    allergy => `${allergy.childId}:${getAllergenIdentity(allergy)}`
  );
  return [...groups.values()].map(group => group.sort(compareDuplicates));
}

function findOptions(allergy: Allergy, unitKey: string): ConflictOption[] | undefined {
  return allergy.conflicts?.find(conflict => conflict.unitKey === unitKey)?.options;
}

/** Returns the conflicts within each of `duplicates`, and the units in which they differ. */
export function findAllergyConflicts(duplicates: Allergy[]): FieldConflict[] {
  if (duplicates.length === 1) {
    return duplicates[0]!.conflicts ?? [];
  }
  return [DELETION_UNIT_KEY, ...splitUnits(duplicates[0]!).keys()].flatMap(unitKey => {
    const fieldNames = getUnitFieldNames(unitKey);
    const allOptions = duplicates.flatMap(
      allergy =>
        findOptions(allergy, unitKey) ?? {
          changeTag: allergy.changeTag,
          updatedAt: allergy.updatedAt,
          fields: pickFields(allergy, fieldNames),
        }
    );
    const options = filterDistinct(allOptions, option => option.fields);
    // Duplicates name the same foods, even in different words.
    const isDisputed =
      duplicates.some(allergy => findOptions(allergy, unitKey)) ||
      (options.length > 1 && !fieldNames.includes('allergenKey'));
    return isDisputed ? { unitKey, options } : [];
  });
}
