import type { ChildProfile } from '@/domain/children/childProfile';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { getFoodContents } from '@/domain/foods/foodContents';
import { getFoodName } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import { memoize } from '@/domain/foods/memoize';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import {
  collectCommonAllergens,
  getCommonAllergens,
  getMatchReason,
} from '@/domain/foods/screenFoods';
import type { FoodContents, FoodMatch } from '@/domain/foods/types';
import { getAllergenId, type Allergen } from '@/schemas/allergenKeys';
import type { Reaction } from '@/schemas/reaction';

import { UNKNOWN_FOOD_PATTERN, UNSPECIFIC_FOOD_KEYS } from './unspecificFoods';

export type ReactionFood = Pick<
  Reaction,
  'id' | 'childId' | 'occurredAt' | 'food' | 'ruledOutAllergenIds'
>;

/** A possible cause of a reaction that the parent has neither added as an allergy nor ruled out. */
export interface SuspectedFood {
  allergen: Allergen;
  /** The latest diary entry that suspects `allergen`. */
  reaction: ReactionFood;
}

type AllergyLists = Pick<ChildProfile, 'allergies' | 'outgrownAllergies'>;

interface Candidate {
  allergen: Allergen;
  /** The contents of the food in which `allergen` was found. */
  contents: FoodContents;
}

function createCustomAllergen(name: string): Allergen {
  return { allergenKey: 'custom', customName: capitalizeText(name) };
}

/** Returns the definite common allergens of a food, or the food itself if it has none. */
function toCandidates({ key, certainty, contents: matchedContents }: FoodMatch): Candidate[] {
  const contents = certainty === 'nearMiss' ? getFoodContents(key) : matchedContents;
  const allergenKeys = collectCommonAllergens([contents]).contains;
  // Without its qualifier, the name of "dairy-free cheese" would resolve to milk.
  return allergenKeys.length > 0 || certainty === 'qualified'
    ? allergenKeys.map(allergenKey => ({ allergen: { allergenKey, customName: null }, contents }))
    : [{ allergen: createCustomAllergen(getFoodName(key)), contents }];
}

/** Text in which no food gives a candidate is a candidate as a whole. */
const findCandidates = memoize((text: string): Candidate[] => {
  const { matches, isRecognized } = matchFoods(text);
  const candidates = matches
    .filter(({ key, certainty }) => certainty !== 'implied' && !UNSPECIFIC_FOOD_KEYS.includes(key))
    .flatMap(toCandidates);
  const isUnspecific =
    UNKNOWN_FOOD_PATTERN.test(text) ||
    (isRecognized && matches.every(({ key }) => UNSPECIFIC_FOOD_KEYS.includes(key)));
  return candidates.length > 0 || isUnspecific
    ? candidates
    : [{ allergen: createCustomAllergen(text), contents: new Map() }];
});

/** True for a suspect that is matched only by its words, because it names no specific food. */
export function isLiteralSuspect({ customName }: Allergen): boolean {
  return (
    customName !== null && findCandidates(customName).some(({ contents }) => contents.size === 0)
  );
}

/** A cashew allergy accounts for the tree nuts in cashew butter, but not for those in marzipan. */
function isAccountedFor({ allergen, contents }: Candidate, allergy: Allergen): boolean {
  if (getAllergenId(allergen) === getAllergenId(allergy)) {
    return true;
  }
  const resolvedAllergy = resolveAllergen(allergy);
  return (
    getMatchReason(contents, resolvedAllergy) === 'ingredient' &&
    (allergen.allergenKey === 'custom' ||
      getCommonAllergens(resolvedAllergy.foodKeys).contains.includes(allergen.allergenKey))
  );
}

/** Returns every possible cause of `reaction` that is not ruled out, listed as an allergy or not. */
export function findPossibleCauses(reaction: ReactionFood): Allergen[] {
  return findOpenSuspects(reaction, { allergies: [], outgrownAllergies: [] });
}

/** Returns the possible causes of `reaction` on which the parent has not decided. */
export function findOpenSuspects(reaction: ReactionFood, profile: AllergyLists): Allergen[] {
  const allergies = [
    ...profile.allergies,
    ...profile.outgrownAllergies.filter(
      ({ outgrownDate }) => toCalendarDate(new Date(reaction.occurredAt)) < (outgrownDate ?? '')
    ),
  ];
  const entries = findCandidates(reaction.food)
    .filter(candidate => !allergies.some(allergy => isAccountedFor(candidate, allergy)))
    .map(({ allergen }) => [getAllergenId(allergen), allergen] as const)
    .filter(([allergenId]) => !reaction.ruledOutAllergenIds.includes(allergenId));
  return [...new Map(entries).values()];
}

/** Returns one item for each open suspect of one child's `reactions`, which must be newest first. */
export function collectSuspectedFoods(
  reactions: ReactionFood[],
  profile: AllergyLists
): SuspectedFood[] {
  const suspectsByAllergenId = new Map<string, SuspectedFood>();
  for (const reaction of reactions) {
    for (const allergen of findOpenSuspects(reaction, profile)) {
      if (!suspectsByAllergenId.has(getAllergenId(allergen))) {
        suspectsByAllergenId.set(getAllergenId(allergen), { allergen, reaction });
      }
    }
  }
  return [...suspectsByAllergenId.values()];
}
