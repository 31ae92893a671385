import type { Kitchen } from '@/domain/amounts/kitchen';
import { getFoodContents, replaceReasons } from '@/domain/foods/foodContents';
import { isKindOf } from '@/domain/foods/foodGraph';
import type { FoodKey, FoodMatch, TextAnalysis, TextSpan } from '@/domain/foods/types';

import { OMITTED_NOUNS, VAGUE_HEAD_KEYS } from '../vocabulary/lineWords';

export interface CompoundMatch extends FoodMatch {
  /** The foods of a name that has several: the walnut and the bread of "walnut bread". */
  members?: FoodMatch[];
}

export function createFoodMatch(key: FoodKey, span: TextSpan, isCertain = true): FoodMatch {
  const contents = getFoodContents(key);
  return isCertain
    ? { key, span, certainty: 'exact', contents }
    : { key, span, certainty: 'implied', contents: replaceReasons(contents, 'generalTerm') };
}

export function addOmittedNouns(analysis: TextAnalysis, kitchen: Kitchen): TextAnalysis {
  const additions: FoodMatch[] = [];
  for (const noun of OMITTED_NOUNS) {
    const result = (noun.kitchen ?? kitchen) === kitchen && noun.pattern.exec(analysis.text);
    if (result) {
      const end = result.index + result[0].length;
      const span = { start: end - (result[1]?.length ?? 0), end };
      additions.push(createFoodMatch(noun.key, span, noun.isCertain));
    }
  }
  if (additions.length === 0) {
    return analysis;
  }
  const matches = [...analysis.matches, ...additions];
  return {
    ...analysis,
    matches: matches.sort((first, second) => first.span.start - second.span.start),
  };
}

/** Reduces each run of matches that `isCompound` accepts to its head: the biscuits of "butter biscuits". */
export function mergeCompounds(
  matches: FoodMatch[],
  text: string,
  isCompound: (first: FoodMatch, second: FoodMatch) => boolean = () => true
): CompoundMatch[] {
  const heads: CompoundMatch[] = [];
  for (const match of matches) {
    const previous = heads[heads.length - 1];
    const isAdjacent =
      previous?.span.end === match.span.start - 1 && ' -'.includes(text.charAt(previous.span.end));
    if (isAdjacent && isCompound(previous, match)) {
      // In "penne pasta" the first word is the more specific one.
      const head =
        isKindOf(previous.key, match.key) || VAGUE_HEAD_KEYS.includes(match.key) ? previous : match;
      const members = previous.members ?? [previous];
      members.push(match);
      heads[heads.length - 1] = {
        ...head,
        members,
        span: { start: previous.span.start, end: match.span.end },
      };
    } else {
      heads.push(match);
    }
  }
  return heads;
}
