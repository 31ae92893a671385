import { getAncestorKeys } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import type { FoodKey } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';

import { getAllergyId, isDefinite } from './findWarnings';
import type { ListedPart } from './listedParts';
import { collectListedKeys } from '../parsing/listedFoods';
import { isInside } from '../parsing/textSpans';
import { FORMING_PATTERN, PREPARATION_PATTERN } from '../vocabulary/mentionWords';
import { ACCOMPANIMENT_PATTERN } from '../vocabulary/sentencePatterns';
import { getHeadNoun, splitNouns } from '../vocabulary/wordLists';

/** The parts that are a food, that are a member of it, and that offer it as an alternative. */
type RelatedParts = Record<'same' | 'members' | 'alternatives', ListedPart[]>;

/** Everything in one recipe that a mention can refer to. */
export interface RecipeScope {
  profiles: DietaryProfile[];
  parts: ListedPart[];
  getRelatedParts: (key: FoodKey) => RelatedParts;
  listedKeys: Set<FoodKey>;
  /** The names of the parts, in lower case. */
  listedText: string;
  /** The results of `getAllergyId` for the list's definite warnings. */
  listedAllergyIds: Set<string>;
  /** The singular words of the title, of the headings and after "make the". */
  namedNouns: Set<string>;
  /** Returns the singular names of what the steps form. */
  getFormedNouns: () => Set<string>;
  /** The title in lower case, without any accompaniment. */
  dishName: string;
  /** The head noun of each heading that has ingredients below it. */
  sectionNouns: Set<string>;
}

/** `names` are the title, followed by the headings. `method` has one step on each line. */
export function createRecipeScope(
  parts: ListedPart[],
  names: string[],
  method: string,
  profiles: DietaryProfile[]
): RecipeScope {
  const getRelatedParts = memoize((): RelatedParts => ({
    same: [],
    members: [],
    alternatives: [],
  }));
  for (const part of parts) {
    const warnedSpan = part.warnings[0]?.spans[0];
    part.foods.forEach(({ key, span }, index) => {
      const isMain = index === 0 || (warnedSpan && isInside(warnedSpan, span));
      const lists = getAncestorKeys(key).map(
        groupKey => getRelatedParts(groupKey)[isMain ? 'members' : 'alternatives']
      );
      lists.push(getRelatedParts(key)[isMain ? 'same' : 'alternatives']);
      lists.filter(list => list.at(-1) !== part).forEach(list => list.push(part));
    });
  }
  const warnings = parts.flatMap(part => part.warnings);
  const headings = new Set(parts.map(part => part.heading).filter(Boolean));
  return {
    profiles,
    parts,
    getRelatedParts,
    listedKeys: collectListedKeys(parts.flatMap(part => part.foods)),
    listedText: parts.map(part => part.name.toLowerCase()).join('\n'),
    listedAllergyIds: new Set(warnings.filter(isDefinite).map(getAllergyId)),
    namedNouns: new Set(splitNouns(names.concat(method.match(PREPARATION_PATTERN) ?? []).join())),
    getFormedNouns: memoize<void, Set<string>>(
      () => new Set(splitNouns(method.match(FORMING_PATTERN)?.join() ?? ''))
    ),
    dishName: (names[0] ?? '').toLowerCase().replace(ACCOMPANIMENT_PATTERN, ''),
    sectionNouns: new Set([...headings].map(getHeadNoun)),
  };
}
