import type { AllergyLists } from '@/domain/children/childProfile';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { findWholeWords } from '@/domain/foods/findWholeWords';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { getCommonAllergens, getMatchReason } from '@/domain/foods/screenFoods';
import { getAllergenId, type Allergen } from '@/schemas/allergenKeys';
import type { Reaction } from '@/schemas/reaction';

import { findCandidates, type Candidate } from './findCandidates';

type EntryFood = Pick<Reaction, 'occurredAt' | 'food' | 'ruledOutAllergenIds'>;

export interface ReactionFood extends EntryFood, Pick<Reaction, 'id' | 'childId'> {
  /** The result of `isReactionUncertain`. */
  isUncertain?: boolean;
}

/** A possible cause of a reaction that the parent has neither added as an allergy nor ruled out. */
export interface SuspectedFood extends Omit<Candidate, 'contents'> {
  /** True when the name of `allergen` is matched as words, and not resolved in the catalog. */
  isLiteral: boolean;
  /** The diary entry that the note cites. */
  reaction: ReactionFood;
}

/** A cashew allergy accounts for the tree nuts in cashew butter, but not for those in marzipan. */
function isCoveredByAllergy({ allergen, contents }: Candidate, allergy: Allergen): boolean {
  if (getAllergenId(allergen) === getAllergenId(allergy)) {
    return true;
  }
  const resolvedAllergy = resolveAllergen(allergy);
  if (contents === null) {
    // A "cheese" allergy does not account for "dairy-free cheese".
    return (
      resolvedAllergy.foodKeys.length === 0 &&
      findWholeWords(allergen.customName ?? '', allergy.customName ?? '').length > 0
    );
  }
  return (
    getMatchReason(contents, resolvedAllergy) === 'ingredient' &&
    (allergen.allergenKey === 'custom' ||
      getCommonAllergens(resolvedAllergy.foodKeys).contains.includes(allergen.allergenKey))
  );
}

/** Returns every possible cause of `reaction` that is not ruled out, listed as an allergy or not. */
export function findPossibleCauses({ food, ruledOutAllergenIds }: EntryFood): Candidate[] {
  return findCandidates(food).filter(
    ({ allergen }) => !ruledOutAllergenIds.includes(getAllergenId(allergen))
  );
}

/** Returns the possible causes of `reaction` on which the parent has not decided. */
export function findOpenCauses(reaction: EntryFood, profile: AllergyLists): Candidate[] {
  const allergies = [
    ...profile.allergies,
    ...profile.outgrownAllergies.filter(
      ({ outgrownDate }) => toCalendarDate(new Date(reaction.occurredAt)) < (outgrownDate ?? '')
    ),
  ];
  const entries = findPossibleCauses(reaction)
    .filter(candidate => !allergies.some(allergy => isCoveredByAllergy(candidate, allergy)))
    .map(candidate => [getAllergenId(candidate.allergen), candidate] as const);
  return [...new Map(entries).values()];
}

/** Returns each open suspect of one child's `reactions`, with the first entry that suspects it. */
export function collectSuspectedFoods(
  reactions: ReactionFood[],
  profile: AllergyLists
): SuspectedFood[] {
  const suspectsByAllergenId = new Map<string, SuspectedFood>();
  for (const reaction of reactions) {
    for (const { contents, ...cause } of findOpenCauses(reaction, profile)) {
      const allergenId = getAllergenId(cause.allergen);
      if (!suspectsByAllergenId.has(allergenId)) {
        suspectsByAllergenId.set(allergenId, { ...cause, isLiteral: contents === null, reaction });
      }
    }
  }
  return [...suspectsByAllergenId.values()];
}

/** Caches the causes of `reactions` ahead of their first use, yielding after each one. */
export function* prepareSuspectedFoods(reactions: EntryFood[]): Generator<void> {
  for (const reaction of reactions) {
    findPossibleCauses(reaction).forEach(({ allergen }) => resolveAllergen(allergen));
    yield;
  }
}
