import { COMMON_ALLERGEN_KEYS, type CommonAllergenKey } from '@/schemas/allergenKeys';
import type { Allergy } from '@/schemas/allergy';
import type { FoodTrial, TrialEntry } from '@/schemas/foodTrial';

import { findFoodAllergens } from './foodConflicts';

export const ALLERGEN_GROUPS = ['reacted', 'tried', 'listed', 'untried'] as const;

type FoodEntry = TrialEntry & { food: string };

export interface AllergenHistory {
  allergenKey: CommonAllergenKey;
  group: (typeof ALLERGEN_GROUPS)[number];
  /** The child's allergies to this allergen or to a food that contains it, such as cashew. */
  allergies: Allergy[];
  /** The last eaten food that always contains the allergen. */
  lastExposure: FoodEntry | undefined;
  /** The most significant reaction to a food that contains or may contain the allergen. */
  reaction: FoodEntry | undefined;
}

/**
 * Returns the latest reaction of `entries`, which must be newest first, or else the latest possible
 * reaction. A later entry without a reaction does not clear either.
 */
export function findReactionEntry<TEntry extends TrialEntry>(
  entries: TEntry[]
): TEntry | undefined {
  return (
    entries.find(entry => entry.outcome === 'reaction') ??
    entries.find(entry => entry.outcome === 'unsure')
  );
}

/** A refused food was not eaten. */
export function isExposure({ outcome }: Pick<TrialEntry, 'outcome'>): boolean {
  return outcome !== 'refused';
}

function getAllergyKeys({ allergenKey, customName }: Allergy): CommonAllergenKey[] {
  return allergenKey === 'custom' ? findFoodAllergens(customName ?? '').contains : [allergenKey];
}

function getGroup(history: Omit<AllergenHistory, 'group'>): AllergenHistory['group'] {
  if (history.allergies.length > 0) {
    return 'listed';
  }
  if (history.reaction) {
    return 'reacted';
  }
  return history.lastExposure ? 'tried' : 'untried';
}

/** Returns one history for each common allergen. `entries` must be newest first. */
export function getAllergenHistories(
  allergies: Allergy[],
  trials: FoodTrial[],
  entries: TrialEntry[]
): AllergenHistory[] {
  const allergyKeys = allergies.map(getAllergyKeys);
  const foodsByTrialId = new Map(
    trials.map(({ id, food }) => [id, { food, ...findFoodAllergens(food) }])
  );
  const foodEntries = entries.flatMap(entry => {
    const trialFood = foodsByTrialId.get(entry.parentId);
    return trialFood ? { ...entry, ...trialFood } : [];
  });

  return COMMON_ALLERGEN_KEYS.map(allergenKey => {
    const relatedEntries = foodEntries.filter(
      ({ contains, possible }) => contains.includes(allergenKey) || possible.includes(allergenKey)
    );
    const history = {
      allergenKey,
      allergies: allergies.filter((_, index) => allergyKeys[index]?.includes(allergenKey)),
      lastExposure: relatedEntries.find(
        entry => isExposure(entry) && entry.contains.includes(allergenKey)
      ),
      reaction: findReactionEntry(relatedEntries),
    };
    return { ...history, group: getGroup(history) };
  });
}
