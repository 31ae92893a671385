import { toCalendarDate } from '@/domain/dates/calendarDate';
import { findPossibleCauses, type ReactionFood } from '@/domain/diary/suspectedFoods';
import { isKindOf } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { getCommonAllergens } from '@/domain/foods/screenFoods';
import {
  COMMON_ALLERGEN_KEYS,
  type Allergen,
  type CommonAllergenKey,
} from '@/schemas/allergenKeys';
import type { Allergy } from '@/schemas/allergy';
import type { FoodTrial, LadderStep, TrialEntry } from '@/schemas/foodTrial';

import { findFoodAllergens } from './foodConflicts';

export const HISTORY_GROUPS = ['reacted', 'tried', 'listed', 'untried'] as const;

export interface DiarySummary {
  reactions: ReactionFood[];
  /** The allergens that a parent ruled out in the diary entry of a trial entry or ladder step. */
  ruledOutIdsBySourceId: Record<string, string[]>;
}

export interface HistoryRecords {
  trials: FoodTrial[];
  /** Newest first. */
  entries: TrialEntry[];
  steps: LadderStep[];
  diary: DiarySummary;
}

/** A trial entry, a completed ladder step or a diary entry. */
export interface FoodEvent extends Pick<TrialEntry, 'date' | 'outcome'> {
  food: string;
  origin: FoodTrial | { recordType: 'reaction'; id: string };
}

interface MatchedEvent extends FoodEvent {
  contains: CommonAllergenKey[];
  possible: CommonAllergenKey[];
  ruledOutIds: string[];
}

export interface AllergenHistory {
  allergenKey: CommonAllergenKey;
  group: (typeof HISTORY_GROUPS)[number];
  /** The child's allergies to this allergen or to a food that contains it, such as cashew. */
  allergies: Allergy[];
  /** The last eaten food that always contains the allergen. */
  lastExposure: FoodEvent | undefined;
  /** The most significant reaction to a food that contains or may contain the allergen. */
  reaction: FoodEvent | undefined;
}

/**
 * Returns the latest reaction of `entries`, which must be newest first, or else the latest possible
 * reaction. A later entry without a reaction does not clear either.
 */
export function findReactionEntry<TEntry extends Pick<TrialEntry, 'outcome'>>(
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

/** Returns the common allergens that `allergen` contains or, like "shellfish", includes. */
function getCommonKeys(allergen: Allergen): CommonAllergenKey[] {
  const { foodKeys } = resolveAllergen(allergen);
  const { contains } = getCommonAllergens(foodKeys);
  return COMMON_ALLERGEN_KEYS.filter(
    key => contains.includes(key) || foodKeys.some(groupKey => isKindOf(key, groupKey))
  );
}

function getHistoryGroup(history: Omit<AllergenHistory, 'group'>): AllergenHistory['group'] {
  if (history.allergies.length > 0) {
    return 'listed';
  }
  if (history.reaction) {
    return 'reacted';
  }
  return history.lastExposure ? 'tried' : 'untried';
}

const findTrialAllergens = memoize(findFoodAllergens);

function listTrialEvents({ trials, entries, steps, diary }: HistoryRecords): MatchedEvent[] {
  const trialsById = new Map(
    trials
      .map(trial => ({ origin: trial, food: trial.food, ...findTrialAllergens(trial.food) }))
      .filter(({ contains, possible }) => contains.length > 0 || possible.length > 0)
      .map(trial => [trial.origin.id, trial])
  );
  const doneSteps = steps.flatMap(({ id, parentId, doneAt }) =>
    doneAt
      ? { id, parentId, date: toCalendarDate(new Date(doneAt)), outcome: 'noReaction' as const }
      : []
  );
  return [...entries, ...doneSteps].flatMap(({ id, parentId, date, outcome }) => {
    const trial = trialsById.get(parentId);
    return trial
      ? { ...trial, date, outcome, ruledOutIds: diary.ruledOutIdsBySourceId[id] ?? [] }
      : [];
  });
}

/** Omits what the food only may contain, as the notes on swaps and scans do. */
function toDiaryEvent(reaction: ReactionFood): MatchedEvent | null {
  const contains = findPossibleCauses(reaction).flatMap(({ allergen, contents }) =>
    contents ? getCommonKeys(allergen) : []
  );
  if (contains.length === 0) {
    return null;
  }
  return {
    origin: { recordType: 'reaction', id: reaction.id },
    food: reaction.food,
    date: toCalendarDate(new Date(reaction.occurredAt)),
    outcome: reaction.isUncertain ? 'unsure' : 'reaction',
    contains,
    possible: [],
    ruledOutIds: reaction.ruledOutAllergenIds,
  };
}

/** Returns one history for each common allergen. Ladder and OIT reactions come from the diary. */
export function getAllergenHistories(
  allergies: Allergy[],
  records: HistoryRecords
): AllergenHistory[] {
  const allergyKeys = allergies.map(getCommonKeys);
  const diaryEvents = records.diary.reactions.flatMap(reaction => toDiaryEvent(reaction) ?? []);
  const events = [...listTrialEvents(records), ...diaryEvents].sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date)
  );

  return COMMON_ALLERGEN_KEYS.map(allergenKey => {
    const relatedEvents = events.filter(
      ({ contains, possible }) => contains.includes(allergenKey) || possible.includes(allergenKey)
    );
    const history = {
      allergenKey,
      allergies: allergies.filter((_, index) => allergyKeys[index]?.includes(allergenKey)),
      lastExposure: relatedEvents.find(
        event => isExposure(event) && event.contains.includes(allergenKey)
      ),
      reaction: findReactionEntry(
        relatedEvents.filter(event => !event.ruledOutIds.includes(allergenKey))
      ),
    };
    return { ...history, group: getHistoryGroup(history) };
  });
}
