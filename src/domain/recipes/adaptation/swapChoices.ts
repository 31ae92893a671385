import type { ChildProfile } from '@/domain/children/childProfile';
import { getToleratedFormId } from '@/domain/children/toleratedForms';
import {
  findSuspectsInFoods,
  findSuspectsInLabels,
  findSuspectsInName,
  findSuspectsInText,
} from '@/domain/diary/findSuspects';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import type { FoodKey } from '@/domain/foods/types';
import type { ToleratedForm } from '@/schemas/allergy';
import { getProductId, type SwapChoices, type SwapPreference } from '@/schemas/recipe';

import { findKeepForms, isLadderPart } from './keptFoods';
import { filterPreferences } from './swapPreferences';
import type { PartSwap } from '../checking/checkLine';
import { isDefinite } from '../checking/findWarnings';
import {
  findStoredOption,
  listOtherOptions,
  type SwapOption,
} from '../checking/suggestSubstitutes';
import type { SwapContext } from '../checking/swapTarget';

/** What becomes of a part. With `original`, `keep` and `ladder` it stays, with its warnings. */
export type Selection =
  { kind: 'option'; option: SwapOption } | { kind: 'omit' | 'original' | 'keep' | 'ladder' };

export interface ChoiceInputs {
  choices?: SwapChoices;
  /** The options that a saved recipe had by default, by part key. */
  savedDefaults?: SwapChoices;
  /** The family's "Always use this" choices. They apply only to a recipe that is not yet saved. */
  preferences?: SwapPreference[];
  suspects?: SuspectedFood[];
  /** The children who are eating, for their tolerated forms. */
  profiles?: ChildProfile[];
  ladderKey?: FoodKey | null;
}

export interface ResolvedSwap extends PartSwap {
  selection: Selection;
  /** The forms under which the part can be kept. Empty when it cannot. */
  keepForms: ToleratedForm[];
  isLadderFood: boolean;
  /** True when the parent's choice is no longer offered. */
  hasLapsedChoice: boolean;
}

export const OMIT_CHOICE = 'omit';
/** Declines the swap of a part that only may contain an allergen. */
export const ORIGINAL_CHOICE = 'original';
const KEEP_PREFIX = 'keep\n';

export function getSelectedOption(swap: ResolvedSwap | undefined): SwapOption | undefined {
  return swap?.selection.kind === 'option' ? swap.selection.option : undefined;
}

/** Returns true when the part is replaced or omitted. */
export function isOriginalRemoved(swap: ResolvedSwap | undefined): boolean {
  return swap?.selection.kind === 'option' || swap?.selection.kind === 'omit';
}

/** Returns true when the part stays as a tolerated form or as the ladder's food. */
export function isKept({ selection }: ResolvedSwap): boolean {
  return selection.kind === 'keep' || selection.kind === 'ladder';
}

/** The choice names its forms, so that it lapses when they are removed. */
export function createKeepChoice(forms: ToleratedForm[]): string {
  return KEEP_PREFIX + forms.map(getToleratedFormId).join('\n');
}

function findIngredientSuspects(
  { product }: SwapOption['rule'],
  suspects: SuspectedFood[]
): SuspectedFood[] {
  if (product.labels) {
    return findSuspectsInLabels(suspects, product.labels);
  }
  return product.contents
    ? findSuspectsInText(suspects, product.name)
    : findSuspectsInFoods(suspects, product.ingredientKeys);
}

export function findOptionSuspects(
  { rule }: Pick<SwapOption, 'rule'>,
  suspects: SuspectedFood[]
): SuspectedFood[] {
  if (suspects.length === 0) {
    return [];
  }
  const nameSuspects = findSuspectsInName(suspects, rule.product.name);
  return [...new Set([...findIngredientSuspects(rule, suspects), ...nameSuspects])];
}

/** An option that does not suit a sibling, or that has a suspected food, needs the parent's own choice. */
export function isPreselectable(option: SwapOption, suspects: SuspectedFood[]): boolean {
  return (
    option.unsuitableChildIds.length === 0 && findOptionSuspects(option, suspects).length === 0
  );
}

export function resolveSwap(
  swap: PartSwap,
  context: SwapContext,
  inputs: ChoiceInputs
): ResolvedSwap {
  const { part, target, suggestions } = swap;
  const {
    choices = {},
    savedDefaults = {},
    preferences = [],
    suspects = [],
    profiles = [],
    ladderKey,
  } = inputs;
  // Format 1 stored each part of "2 eggs plus 1 yolk" as a line of its own.
  const partText = part.lineText.slice(part.start, part.end);
  const choice =
    choices[part.key] ?? (partText === part.lineText ? undefined : choices[`1:${partText}`]);
  const isClash = part.warnings.some(isDefinite);
  const formLists = findKeepForms(part, profiles);
  const isLadderFood = ladderKey ? isLadderPart(part, ladderKey, context.selectedProfiles) : false;

  function selectOption(
    predicate: (option: SwapOption) => boolean,
    isRuleIncluded?: (rule: SwapOption['rule']) => boolean
  ): Selection | undefined {
    const option =
      suggestions.find(predicate) ??
      (target && listOtherOptions(target, suggestions, context, isRuleIncluded).find(predicate));
    return option ? { kind: 'option', option } : undefined;
  }

  function applyChoice(choiceId: string): Selection | undefined {
    if (choiceId === OMIT_CHOICE) {
      return { kind: 'omit' };
    }
    if (choiceId === ORIGINAL_CHOICE) {
      return isClash ? undefined : { kind: 'original' };
    }
    if (!choiceId.startsWith(KEEP_PREFIX)) {
      // An edit can change the line's role, and with it the rule but not the product.
      const storedOption = target && findStoredOption(choiceId, target, context);
      return (
        selectOption(option => getProductId(option.ruleId) === getProductId(choiceId)) ??
        (storedOption ? { kind: 'option', option: storedOption } : undefined)
      );
    }
    const formIds = choiceId.split('\n');
    const isAllowed = formLists.every(forms =>
      forms.some(form => formIds.includes(getToleratedFormId(form)))
    );
    return formLists.length > 0 && isAllowed ? { kind: 'keep' } : undefined;
  }

  function findPreselection(): Selection | undefined {
    if (isLadderFood) {
      return { kind: 'ladder' };
    }
    const savedDefault = savedDefaults[part.key];
    if (savedDefault === OMIT_CHOICE) {
      return { kind: 'omit' };
    }
    const productIds = savedDefault
      ? [getProductId(savedDefault)]
      : (target ? filterPreferences(preferences, target) : []).map(({ productId }) => productId);
    const isExpected = (option: SwapOption): boolean =>
      productIds.includes(getProductId(option.ruleId)) && isPreselectable(option, suspects);
    const isDefault = (option: SwapOption): boolean =>
      option.source !== 'family' && isPreselectable(option, suspects);
    // Filtering the rules first avoids formatting each suspected option.
    const isUnsuspected = (rule: SwapOption['rule']): boolean =>
      findOptionSuspects({ rule }, suspects).length === 0;
    // A later release can infer another role, which must not replace what the family saved.
    const savedOption = savedDefault && target && findStoredOption(savedDefault, target, context);
    return (
      (productIds.length > 0 ? selectOption(isExpected) : undefined) ??
      (savedOption && isExpected(savedOption)
        ? { kind: 'option', option: savedOption }
        : undefined) ??
      (isClash ? selectOption(isDefault, isUnsuspected) : undefined)
    );
  }

  const chosenSelection = choice === undefined ? undefined : applyChoice(choice);
  return {
    part,
    target,
    suggestions,
    selection: chosenSelection ?? findPreselection() ?? { kind: 'original' },
    keepForms: formLists.flat(),
    isLadderFood,
    hasLapsedChoice: choice !== undefined && !chosenSelection,
  };
}

/** A null `choice` removes the choice for `partKey`. */
export function updateChoices(
  choices: SwapChoices,
  partKey: string,
  choice: string | null
): SwapChoices {
  const otherEntries = Object.entries(choices).filter(([key]) => key !== partKey);
  return Object.fromEntries(choice === null ? otherEntries : [...otherEntries, [partKey, choice]]);
}
