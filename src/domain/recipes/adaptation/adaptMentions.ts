import { formatAmount } from '@/domain/amounts/formatAmount';
import { scaleServings } from '@/domain/amounts/scaleAmount';
import { localizeFoodNames } from '@/domain/substitutes/regionalWords';
import type { LineWarning } from '@/schemas/swapResult';

import type { MentionPhrase } from './mentionPhrase';
import { getSentence, isAttributive, type PartUse } from './partUse';
import { rewordCoating } from './rewordCoating';
import { getSelectedOption, isOriginalRemoved, type ResolvedSwap } from './swapChoices';
import type { TextEdit } from './textEdits';
import { describeSubstitute } from '../checking/describeSubstitute';
import { isDefinite } from '../checking/findWarnings';
import type { ListedPart } from '../checking/listedParts';
import type { SwapOption } from '../checking/suggestSubstitutes';
import type { SwapContext } from '../checking/swapTarget';
import {
  FREE_FROM_CLAIMS_PATTERN,
  PORTION_PATTERN,
  TEMPERATURE_WORDS,
} from '../vocabulary/methodWords';
import { getHeadNoun } from '../vocabulary/wordLists';

export interface Adaptation {
  context: SwapContext;
  swapsByPart: Map<ListedPart, ResolvedSwap>;
}

/** Returns the warnings of the mentioned parts that stay in the recipe. */
function listRemainingWarnings(
  { mention, parts }: PartUse,
  { swapsByPart }: Adaptation
): LineWarning[] {
  return parts
    .filter(part => mention.warnings.length > 0 && !isOriginalRemoved(swapsByPart.get(part)))
    .flatMap(part => part.warnings);
}

/** Returns the definite warnings of the parts that stay in the recipe, with the mention's span. */
export function getMentionWarnings(use: PartUse, adaptation: Adaptation): LineWarning[] {
  return listRemainingWarnings(use, adaptation)
    .filter(isDefinite)
    .map(warning => ({ ...warning, spans: [use.mention.match.span] }));
}

/** Returns true when `use` refers to an unswapped possible match, and to no definite one. */
function isPossibleMatch(use: PartUse, adaptation: Adaptation): boolean {
  const warnings = listRemainingWarnings(use, adaptation);
  return warnings.length > 0 && !warnings.some(isDefinite);
}

export function markPossibleMatch(use: PartUse, adaptation: Adaptation): TextEdit[] {
  const { start, end } = use.mention.match.span;
  return isPossibleMatch(use, adaptation)
    ? [{ start, end, text: use.text.slice(start, end), mark: 'possible' }]
    : [];
}

/** "1 tbsp butter for each pancake" holds for any number of servings. */
function getStepAmount(
  { text, phrase: { amount } }: PartUse,
  { scale, measures }: SwapContext
): MentionPhrase['amount'] {
  if (!amount || PORTION_PATTERN.test(getSentence(text, amount.start))) {
    return amount;
  }
  // "⅓ of the butter" is a share, not an amount.
  const isShare = amount.value.unit === null && amount.value.quantity < 1;
  return isShare ? null : { ...amount, value: scaleServings(amount.value, scale, measures) };
}

function writeSubstitute(
  use: PartUse,
  swap: ResolvedSwap,
  option: SwapOption,
  hasFullAmount: boolean,
  context: SwapContext
): TextEdit {
  const { text, mention, phrase } = use;
  const { end } = mention.match.span;
  const { rule } = option;
  const modifiers = phrase.modifiers.filter(
    word =>
      (TEMPERATURE_WORDS.has(word) || rule.product.preparationWords?.includes(word)) &&
      !option.stepName.includes(word)
  );
  const addModifiers = (wording: string): string =>
    wording.replace(option.stepName, () => [...modifiers, option.stepName].join(' '));

  const amount = getStepAmount(use, context);
  if (amount && swap.target && !isAttributive(use)) {
    // The recipe's own alternative has one amount for the whole line.
    const stepRule = typeof rule.amount === 'object' ? { ...rule, amount: undefined } : rule;
    const { stepText, listText } = describeSubstitute(
      stepRule,
      swap.target.ruleSet,
      amount.value,
      context.measures
    );
    if (stepText !== null || rule.amount === 'pack') {
      return {
        start: amount.start,
        end,
        text: addModifiers(stepText ?? listText),
        mark: 'changed',
      };
    }
  }
  if (hasFullAmount && option.stepText) {
    return {
      start: phrase.articleStart,
      end,
      text: addModifiers(option.stepText),
      mark: 'changed',
    };
  }
  const name = addModifiers(option.stepName);
  const wording = text.startsWith(' mixture', end) ? name.replace(/ mixture$/, '') : name;
  return { start: phrase.start, end, text: wording, mark: 'changed' };
}

/** Names several substitutes. Free-from versions that share their claims need only one name. */
function joinNames(names: string[], writtenName: string, isPlural: boolean): string {
  const claims = FREE_FROM_CLAIMS_PATTERN.exec(names[0] ?? '')?.[0];
  const noun = getHeadNoun(writtenName);
  if (claims && names.every(name => name.startsWith(claims) && getHeadNoun(name) === noun)) {
    return `listed ${claims}${writtenName.toLowerCase()}`;
  }
  return isPlural ? names.join(' and ') : `${names.join(' or ')} (as listed)`;
}

/**
 * Returns the edits that make a mention name what the cook uses. `hasFullAmount` is true for the one
 * mention that adds all of its part.
 */
export function adaptMention(
  use: PartUse,
  hasFullAmount: boolean,
  adaptation: Adaptation
): TextEdit[] {
  const { text, mention, parts, phrase } = use;
  const { reference, match, warnings } = mention;
  const writtenName = text.slice(match.span.start, match.span.end);
  if (reference.kind === 'made' && reference.isSoldReadyMade && warnings.some(isDefinite)) {
    return [{ ...match.span, text: `home-made ${writtenName}`, mark: 'changed' }];
  }
  if (parts.length === 0 || getMentionWarnings(use, adaptation).length > 0) {
    return [];
  }

  const swaps = warnings.length > 0 ? parts.map(part => adaptation.swapsByPart.get(part)) : [];
  const names = new Set(
    swaps.map((swap, index) => {
      const part = parts[index];
      const isFreeFromAddition = mention.usage === 'addition' && part?.warnings.length === 0;
      const listedName = warnings.some(isDefinite) || isFreeFromAddition ? part?.name : writtenName;
      return swap?.selection.kind === 'omit'
        ? `${writtenName} (leave out)`
        : (getSelectedOption(swap)?.stepName ?? listedName ?? writtenName);
    })
  );
  if ([...names].every(name => name === writtenName)) {
    return [];
  }
  const isPlural = mention.name.endsWith('s') || parts.some(part => part.eggComponent);
  const name = names.size > 1 ? joinNames([...names], writtenName, isPlural) : [...names].join();
  const [swap] = swaps;
  const option = getSelectedOption(swap);
  // The listed name of a possible match must not look like a screened substitute.
  const mark = isPossibleMatch(use, adaptation) ? 'possible' : 'changed';
  const coatingEdits = phrase.amount ? null : rewordCoating(text, match.span, { text: name, mark });
  return (
    coatingEdits ?? [
      swap && option && names.size === 1
        ? writeSubstitute(use, swap, option, hasFullAmount, adaptation.context)
        : { start: phrase.start, end: match.span.end, text: name, mark },
    ]
  );
}

/** Scales the amount that a step gives for a listed food that has no substitute. */
export function scaleMention(use: PartUse, { context }: Adaptation): TextEdit[] {
  const amount = context.scale !== 1 && use.parts.length > 0 && getStepAmount(use, context);
  return amount
    ? [
        {
          ...amount,
          text: localizeFoodNames(formatAmount(amount.value), context.measures.kitchen),
          mark: null,
        },
      ]
    : [];
}
