import { findLabelAllergens } from '@/domain/labels/checkLabel';
import { listLabelItems } from '@/domain/labels/listLabelItems';
import { readLabel, type LabelReading } from '@/domain/labels/readLabel';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { CommonAllergenKey } from '@/schemas/allergenKeys';

import { haveSameContent, type LabelVersion } from './labelVersions';

export type LabelItem =
  | { type: 'ingredient' | 'statement'; text: string }
  | { type: 'contains' | 'mayContain'; allergenKey: CommonAllergenKey };

export interface LabelChange {
  previousSeenAt: string;
  seenAt: string;
  added: LabelItem[];
  removed: LabelItem[];
}

const IGNORED_TEXT_PATTERN = /\d+(?:[.,]\d+)?\s*%|[^\p{L}\p{N}]/gu;

function getItemKey(item: LabelItem): string {
  const text = 'text' in item ? item.text : item.allergenKey;
  return `${item.type} ${normalizeSearchText(text).replace(IGNORED_TEXT_PATTERN, '')}`;
}

function subtractItems(items: LabelItem[], excludedItems: LabelItem[]): LabelItem[] {
  const itemsByKey = new Map(items.map(item => [getItemKey(item), item]));
  excludedItems.forEach(item => itemsByKey.delete(getItemKey(item)));
  return [...itemsByKey.values()];
}

function listAllergenItems(reading: LabelReading): LabelItem[] {
  const { contains, traces } = findLabelAllergens(reading);
  return [
    ...contains.map(allergenKey => ({ type: 'contains', allergenKey }) as const),
    ...traces.map(allergenKey => ({ type: 'mayContain', allergenKey }) as const),
  ];
}

function listTextItems(reading: LabelReading): LabelItem[] {
  const { ingredients, statements } = listLabelItems(reading);
  return [
    ...ingredients.map(text => ({ type: 'ingredient', text }) as const),
    ...statements.map(text => ({ type: 'statement', text }) as const),
  ];
}

/** Every ingredient would differ between a label and its translation. */
function haveComparableText(
  { mainText: first }: LabelReading,
  { mainText: second }: LabelReading
): boolean {
  return first.text === '' || second.text === '' || first.languages[0] === second.languages[0];
}

/**
 * Returns the ingredients and warnings that differ between two versions, or null when none does.
 * Letter case, accents, spacing, punctuation, percentages and order are ignored.
 */
export function compareLabels(previous: LabelVersion, next: LabelVersion): LabelChange | null {
  if (haveSameContent(previous, next)) {
    return null;
  }
  const previousReading = readLabel(previous.data);
  const nextReading = readLabel(next.data);
  const isTextComparable = haveComparableText(previousReading, nextReading);
  const listItems = (reading: LabelReading): LabelItem[] => [
    ...listAllergenItems(reading),
    ...(isTextComparable ? listTextItems(reading) : []),
  ];
  const previousItems = listItems(previousReading);
  const nextItems = listItems(nextReading);
  const added = subtractItems(nextItems, previousItems);
  const removed = subtractItems(previousItems, nextItems);
  if (added.length + removed.length === 0) {
    return null;
  }

  // A statement is quoted only when no common allergen accounts for its change.
  const hasAllergenChange = [...added, ...removed].some(item => 'allergenKey' in item);
  const isReported = (item: LabelItem): boolean => item.type !== 'statement' || !hasAllergenChange;
  const containedKeys = nextItems.flatMap(item =>
    item.type === 'contains' ? item.allergenKey : []
  );
  return {
    previousSeenAt: previous.seenAt,
    seenAt: next.seenAt,
    added: added.filter(isReported),
    // A "may contain" that became an ingredient must not read as a removed warning.
    removed: removed
      .filter(isReported)
      .filter(item => item.type !== 'mayContain' || !containedKeys.includes(item.allergenKey)),
  };
}
