import { differenceInMonths } from 'date-fns/differenceInMonths';

import { parseCalendarDate } from '@/domain/dates/calendarDate';
import type { DietaryProfile } from '@/domain/substitutes/types';
import { SEVERITIES, type Allergy } from '@/schemas/allergy';
import type { Child } from '@/schemas/child';

export interface ChildProfile {
  child: Child;
  /** The current allergies. Every check reads these. */
  allergies: Allergy[];
  /** Kept for the history, and never checked. */
  outgrownAllergies: Allergy[];
  /** True when the child may have an allergy that is missing from `allergies`. */
  isAllergyListIncomplete: boolean;
  /** True while another child may be the same one. It implies `isAllergyListIncomplete`. */
  hasDuplicate?: boolean;
  /** The ids that the child had before a restoration or a merge. */
  previousIds?: string[];
}

export type AllergyLists = Pick<ChildProfile, 'allergies' | 'outgrownAllergies'>;

export function getAgeInMonths(child: Child, now: Date): number | null {
  return child.dob === null ? null : differenceInMonths(now, parseCalendarDate(child.dob));
}

/** Returns `allergies` with the confirmed ones first, and within each part the most severe. */
export function sortBySeverity(allergies: Allergy[]): Allergy[] {
  const getRank = (allergy: Allergy): number => SEVERITIES.indexOf(allergy.severity);
  return [...allergies].sort(
    (first, second) =>
      Number(second.confirmed) - Number(first.confirmed) || getRank(second) - getRank(first)
  );
}

export function toDietaryProfile({ child, allergies }: ChildProfile, now: Date): DietaryProfile {
  return { childId: child.id, ageInMonths: getAgeInMonths(child, now), allergies };
}

/** Returns the profile of the child with `childId`, also after a merge or a restoration. */
export function findCurrentProfile(
  profiles: ChildProfile[],
  childId: string | null
): ChildProfile | undefined {
  return profiles.find(({ child, previousIds = [] }) =>
    [child.id, ...previousIds].some(id => id === childId)
  );
}
