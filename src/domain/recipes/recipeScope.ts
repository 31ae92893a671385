import { getAncestorKeys } from '@/domain/foods/foodGraph';
import type { FoodKey } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';

import { getAllergyId, isDefinite } from './findWarnings';
import { isInside } from './lineParts';
import { collectListedKeys } from './listedFoods';
import type { ListedPart } from './listedParts';
import type { RecipeLine } from './parseRecipeText';
import { getHeadNoun, splitWords, toSingular } from './vocabulary/wordLists';

/** Everything in one recipe that a mention can refer to. */
export interface RecipeScope {
  profiles: DietaryProfile[];
  parts: ListedPart[];
  /** The parts by "food:", "group:", "alternative:" or "noun:", followed by a key or a head noun. */
  partIndex: Map<string, ListedPart[]>;
  listedKeys: Set<FoodKey>;
  /** The names of the parts, in lower case. */
  listedText: string;
  /** The results of `getAllergyId` for the list's definite warnings. */
  listedAllergyIds: Set<string>;
  /** The singular words of the title, of the headings and after "make the". */
  namedNouns: Set<string>;
  /** The singular names of what the steps form. */
  formedNouns: Set<string>;
  /** The title in lower case, without any accompaniment. */
  dishName: string;
  /** The head noun of each heading that has ingredients below it. */
  sectionNouns: Set<string>;
}

const PREPARATION_PATTERN = /(?:\b[Mm]ake|\b[Pp]repare|^For) (?:the )?((?:[\w-]+ ?){1,3})/g;
/** Shows that a step produces the noun: "shape into patties", "until a dough forms", "roll up". */
const FORMING_PATTERN =
  /\b(?:form|shape)\b[^.]{0,30} (into (?:[\w-]+ ?){1,5})|\b(\w+ (?:forms|(?:will|to) form))\b|\b(roll) (?:\w+ ){0,2}up\b/gi;

/** `names` are the title, followed by the headings. */
export function createRecipeScope(
  parts: ListedPart[],
  names: string[],
  steps: RecipeLine[],
  profiles: DietaryProfile[]
): RecipeScope {
  const partIndex = new Map<string, ListedPart[]>();
  for (const part of parts) {
    const mainSpan = part.warnings[0]?.spans[0] ?? part.foods[0]?.span;
    const indexKeys = part.foods.flatMap(({ key, span }, index) =>
      index === 0 || (mainSpan && isInside(mainSpan, span))
        ? [
            `food:${key}`,
            `noun:${getHeadNoun(part.lineText.slice(span.start, span.end))}`,
            `noun:${getHeadNoun(part.name)}`,
            ...getAncestorKeys(key).map(groupKey => `group:${groupKey}`),
          ]
        : [key, ...getAncestorKeys(key)].map(otherKey => `alternative:${otherKey}`)
    );
    for (const indexKey of new Set(indexKeys)) {
      const indexedParts = partIndex.get(indexKey) ?? [];
      indexedParts.push(part);
      partIndex.set(indexKey, indexedParts);
    }
  }
  const preparedNames = steps.flatMap(step => step.text.match(PREPARATION_PATTERN) ?? []);
  const formedNames = steps
    .filter(({ text }) => /orm|hape| up/.test(text))
    .flatMap(({ text }) => [...text.matchAll(FORMING_PATTERN)].flatMap(result => result.slice(1)));
  return {
    profiles,
    parts,
    formedNouns: new Set(splitWords(formedNames.join(' ')).map(toSingular)),
    partIndex,
    listedKeys: collectListedKeys(parts.flatMap(part => part.foods)),
    listedText: parts
      .map(part => part.name)
      .join('\n')
      .toLowerCase(),
    listedAllergyIds: new Set(
      parts.flatMap(part => part.warnings.filter(isDefinite).map(getAllergyId))
    ),
    dishName: (names[0] ?? '').toLowerCase().replace(/ (?:with|and|recipe|&|\().*/, ''),
    sectionNouns: new Set(
      [...new Set(parts.map(part => part.heading))].filter(Boolean).map(getHeadNoun)
    ),
    namedNouns: new Set(splitWords([...names, ...preparedNames].join(' ')).map(toSingular)),
  };
}
