import { getAncestorKeys, getSourceKeys } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import type { FoodKey, FoodMatch } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

import { findMentions, type Mention } from './findMentions';
import { findFoodWarnings, getAllergyId, isDefinite } from './findWarnings';
import { isInside } from './lineParts';
import { collectListedKeys, findOutputs, isIngredientFood, isKindOfAny } from './listedFoods';
import type { ListedPart } from './listedParts';
import type { RecipeLine } from './parseRecipeText';
import { ATYPICAL_MEMBER_KEYS, PREPARED_FORMS, SHORTENED_NOUNS } from './vocabulary/methodWords';
import {
  FACTORY_KEYS,
  GENERIC_NOUNS,
  RECIPE_OUTPUTS,
  type RecipeOutput,
} from './vocabulary/recipeOutputs';
import { getHeadNoun, splitWords, toSingular } from './vocabulary/wordLists';

/** What a mention refers to: parts of the list, something that the recipe makes, or nothing. */
type Reference =
  | { kind: 'listed'; parts: ListedPart[] }
  | { kind: 'made'; isSoldReadyMade: boolean }
  | { kind: 'unlisted' };

export interface ResolvedMention extends Mention {
  reference: Reference;
  /** The warnings for the food as it is named. They apply unless `reference` accounts for it. */
  warnings: LineWarning[];
}

/** Everything in one recipe that a mention can refer to. */
export interface RecipeScope {
  profiles: DietaryProfile[];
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
  /\b(?:form|shape)\b[^.]{0,30} (into (?:[\w-]+ ?){1,3})|\b(\w+ (?:forms|will form))\b|\b(roll) (?:\w+ ){0,2}up\b/gi;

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

/** Takes the first of: the same food, a member of the named group, an alternative, another form, a longer name. */
function findListedParts(
  { match, name, usage }: Mention,
  warnings: LineWarning[],
  scope: RecipeScope
): ListedPart[] {
  const getParts = (indexKey: string): ListedPart[] => scope.partIndex.get(indexKey) ?? [];
  const isNew = usage !== 'definite' && usage !== 'plain';
  const hasSameWarnings = (part: ListedPart): boolean =>
    warnings.every(warning =>
      part.warnings.some(
        other =>
          getAllergyId(other) === getAllergyId(warning) &&
          (isDefinite(other) || !isDefinite(warning))
      )
    );
  // "The butter" is the listed dairy-free butter, but "brush with butter" need not be.
  const isCandidate = (part: ListedPart): boolean => !isNew || hasSameWarnings(part);
  const isTypical = (part: ListedPart): boolean =>
    !part.foods.every(food => isKindOfAny(food.key, ATYPICAL_MEMBER_KEYS)) &&
    (usage !== 'serving' || part.purposes.length > 0 || part.lineText.toLowerCase().includes(name));
  const noun = getHeadNoun(name);

  const searches = [
    () => getParts(`food:${match.key}`),
    () => getParts(`group:${match.key}`).filter(isTypical),
    () => getParts(`alternative:${match.key}`),
    () => (isNew ? [] : getParts(`group:${match.key}`)),
    () =>
      (PREPARED_FORMS[match.key] ?? [])
        .flatMap(key => [...getParts(`food:${key}`), ...getParts(`group:${key}`)])
        .filter(isTypical),
    () =>
      name.includes(' ') || (isNew && !SHORTENED_NOUNS.has(noun))
        ? []
        : getParts(`noun:${noun}`).filter(
            part => SHORTENED_NOUNS.has(noun) || hasSameWarnings(part)
          ),
  ];
  for (const search of searches) {
    const parts = search().filter(isCandidate);
    if (parts.length > 0) {
      return parts;
    }
  }
  return [];
}

/** Returns what the recipe makes under the name of `mention`, if anything. */
function findOutput(
  { match, name, usage }: Mention,
  warnings: LineWarning[],
  scope: RecipeScope
): Pick<RecipeOutput, 'isSoldReadyMade'> | undefined {
  if (usage === 'bought' || isKindOfAny(match.key, FACTORY_KEYS)) {
    return undefined;
  }
  const nouns = splitWords(name).map(toSingular);
  const noun = nouns.at(-1) ?? '';
  const definiteWarnings = warnings.filter(isDefinite);
  const isNamed = nouns.every(word => scope.namedNouns.has(word));
  const hasSources = getSourceKeys(match.key).every(key => scope.listedKeys.has(key));
  // A terse method writes "add dressing" for its own, but only stronger evidence hides a definite allergen.
  const isReference = usage === 'addition' ? definiteWarnings.length === 0 : usage !== 'serving';
  const isGeneralName = nouns.length === 1 || (GENERIC_NOUNS.has(noun) && hasSources);
  const output = findOutputs(noun, scope.listedKeys).find(({ evidence, baseGroups }) =>
    isGeneralName
      ? isNamed || evidence === 'none' || (evidence === 'reference' && isReference)
      : isNamed && baseGroups.length > 0
  );
  const isNamedDish = isIngredientFood(match.key, name)
    ? hasSources &&
      (definiteWarnings.length === 0 || (nouns.length > 1 && scope.dishName.endsWith(name)))
    : definiteWarnings.every(warning => scope.listedAllergyIds.has(getAllergyId(warning)));
  const isFormed =
    nouns.length === 1 &&
    usage !== 'serving' &&
    scope.formedNouns.has(noun) &&
    RECIPE_OUTPUTS.some(other => other.nouns.has(noun));
  return output ?? (isFormed || (isNamed && isNamedDish) ? {} : undefined);
}

function findReference(mention: Mention, warnings: LineWarning[], scope: RecipeScope): Reference {
  const parts = findListedParts(mention, warnings, scope);
  const noun = getHeadNoun(mention.name);
  // The catalog has one key for a pie and its pastry, and one for a sandwich and its bread.
  const isListedByName = parts.some(part => splitWords(part.name).map(toSingular).includes(noun));
  const output = isListedByName ? undefined : findOutput(mention, warnings, scope);
  if (output) {
    return { kind: 'made', isSoldReadyMade: output.isSoldReadyMade ?? false };
  }
  return parts.length > 0 ? { kind: 'listed', parts } : { kind: 'unlisted' };
}

/** Resolves the foods among `matches` that have warnings, or all of them with `includesAll`. */
export function resolveMentions(
  text: string,
  matches: FoodMatch[],
  scope: RecipeScope,
  includesAll = false
): ResolvedMention[] {
  if (matches.length === 0) {
    return [];
  }
  const getWarnings = memoize((match: FoodMatch) => findFoodWarnings([match], scope.profiles));
  const isRelevant = (match: FoodMatch): boolean => includesAll || getWarnings(match).length > 0;
  return findMentions(text, matches, scope.listedText, isRelevant).map(mention => {
    const warnings = getWarnings(mention.match);
    return { ...mention, warnings, reference: findReference(mention, warnings, scope) };
  });
}
