import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { findWholeWords } from '@/domain/foods/findWholeWords';
import { matchFoods } from '@/domain/foods/matchFoods';
import { buildUpdate, type UpdateChange } from '@/domain/records/recordChanges';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { Reaction, ReactionSource } from '@/schemas/reaction';

import { isReactionBlank, ONGOING_REACTION_HOURS, type SortKeyRange } from './reaction';

type SourceDetails = ReactionSource['details'];

const DETAIL_FIELDS = ['occurredAt', 'food', 'amountEaten', 'notes'] as const;

const MAX_COPY_DELAY_DAYS = 14;
/** An entry that is saved this soon after its `occurredAt` has the form's default time. */
const MAX_FORM_DURATION_MINUTES = 30;

/** Recognizes an entry that the parent wrote for the reaction of a source. */
interface CopyRule {
  isFormat1Only: boolean;
  /** Returns the bounds on the entry's `occurredAt`, given that of the source. */
  getRange: (occurredAt: string) => SortKeyRange;
  isCopy: (reaction: Reaction, source: ReactionSource) => boolean;
}

function getMinutesBetween(first: string, second: string): number {
  return Math.abs(differenceInMinutes(first, second));
}

/** A copy of a ladder pause names the step, which is the source's `amountEaten`. */
function getSourceNames({ recordType, details }: ReactionSource): string[] {
  const names = recordType === 'ladderStep' ? [details.food, details.amountEaten] : [details.food];
  return names.map(normalizeSearchText);
}

/** "Baked salmon" names salmon, but "oat milk" does not name milk. */
function isFoodNamed(text: string, name: string): boolean {
  return (
    normalizeSearchText(text) === name ||
    (findWholeWords(text, name).length > 0 &&
      findAllergenMatch(matchFoods(text), { allergenKey: 'custom', customName: name })?.level ===
        'contains')
  );
}

/** A source without a time matches its food all day. Any other match must be within hours. */
function isSameReaction({ occurredAt, food }: Reaction, source: ReactionSource): boolean {
  const isSameTime =
    source.hasTime || food === ''
      ? getMinutesBetween(occurredAt, source.details.occurredAt) < ONGOING_REACTION_HOURS * 60
      : isSameDay(occurredAt, source.details.occurredAt);
  return (
    isSameTime && (food === '' || getSourceNames(source).some(name => isFoodNamed(food, name)))
  );
}

/** A format 1 release started a copy with only the food, at the time of copying. */
function isFormat1Copy({ occurredAt, createdAt, food }: Reaction, source: ReactionSource): boolean {
  const suffix = source.recordType === 'oitDose' ? ' oit' : '';
  return (
    getMinutesBetween(createdAt, occurredAt) < MAX_FORM_DURATION_MINUTES &&
    normalizeSearchText(food) === `${getSourceNames(source).at(-1)}${suffix}`
  );
}

/** Strongest first. */
export const COPY_RULES: CopyRule[] = [
  {
    isFormat1Only: false,
    getRange: occurredAt => ({
      minSortKey: addDays(occurredAt, -1).toISOString(),
      maxSortKey: addDays(occurredAt, 1).toISOString(),
    }),
    isCopy: isSameReaction,
  },
  {
    isFormat1Only: true,
    getRange: occurredAt => ({
      minSortKey: occurredAt,
      maxSortKey: addDays(occurredAt, MAX_COPY_DELAY_DAYS).toISOString(),
    }),
    isCopy: isFormat1Copy,
  },
];

function isFieldUnedited(reaction: Reaction, name: keyof SourceDetails): boolean {
  return reaction[name] === (reaction.source?.details[name] ?? '');
}

/** Links `reaction` to `source`, whose details replace the fields that the parent has not edited. */
export function buildLink(reaction: Reaction, source: ReactionSource): UpdateChange {
  const entries = DETAIL_FIELDS.filter(name => isFieldUnedited(reaction, name)).map(
    name => [name, source.details[name]] as const
  );
  return buildUpdate(reaction, { ...Object.fromEntries(entries), source });
}

/**
 * The food and notes can change through the trial or a pause. The other details depend on the
 * device's time zone and wording, so without an edit two devices would overwrite each other forever.
 */
function getCorrectedDetails(previous: ReactionSource, source: ReactionSource): SourceDetails {
  const { occurredAt, amountEaten } = previous.details;
  if (source.updatedAt === previous.updatedAt) {
    return { ...source.details, occurredAt, amountEaten };
  }
  return !source.hasTime && isSameDay(occurredAt, source.details.occurredAt)
    ? { ...source.details, occurredAt }
    : source.details;
}

/** Returns the update of `reaction`, which is linked to `source`, after a correction of `source`. */
export function buildCorrections(reaction: Reaction, source: ReactionSource): UpdateChange[] {
  const previous = reaction.source;
  if (previous?.recordId !== source.recordId) {
    return [buildLink(reaction, source)];
  }
  // Sync can deliver an entry before the version of its source from which it was copied.
  if (source.updatedAt < previous.updatedAt) {
    return [];
  }
  const details = getCorrectedDetails(previous, source);
  const hasChanged =
    source.parentId !== previous.parentId ||
    source.isUncertain !== previous.isUncertain ||
    DETAIL_FIELDS.some(name => details[name] !== previous.details[name]);
  return hasChanged ? [buildLink(reaction, { ...source, details })] : [];
}

/** True when `reaction` holds nothing except what was copied from its source. */
export function isUneditedCopy(reaction: Reaction): boolean {
  return (
    DETAIL_FIELDS.every(name => isFieldUnedited(reaction, name)) &&
    isReactionBlank({ ...reaction, food: '', amountEaten: '', notes: '' })
  );
}
