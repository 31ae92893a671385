import { capitalizeText } from '@/domain/foods/capitalizeText';
import { isKindOf } from '@/domain/foods/foodGraph';

import {
  adaptMention,
  getMentionWarnings,
  markPossibleMatch,
  scaleMention,
  type Adaptation,
} from './adaptMentions';
import { createPartUse, isAttributive, type PartUse } from './partUse';
import { findCoatingVerb, specifyGreasing } from './rewordCoating';
import { getSelectedOption, isKept, type ResolvedSwap } from './swapChoices';
import { applyEdits, type AdaptedText, type TextEdit } from './textEdits';
import type { CheckedLine } from '../checking/checkLine';
import { findFoodWarnings } from '../checking/findWarnings';
import type { ListedPart } from '../checking/listedParts';
import { createFoodMatch } from '../parsing/foodMatches';
import { DIVIDED_PATTERN } from '../vocabulary/lineWords';
import {
  COATING_SENTENCE_PATTERN,
  EGG_COMPONENT_PATTERN,
  REWORDINGS,
} from '../vocabulary/methodWords';
import {
  CAPITALIZED_PATTERN,
  PAIR_GAP_PATTERN,
  SENTENCE_START_PATTERN,
  STEP_LABEL_PATTERN,
} from '../vocabulary/sentencePatterns';

export interface AdaptedStep extends AdaptedText {
  line: CheckedLine;
  /** Null for a heading and for a note. */
  number: number | null;
}

const WINDOW_LENGTH = 40;

/** Returns the first use of each part, unless the list or a step divides the part. */
function findFullAmountUses(uses: PartUse[]): Set<PartUse> {
  const firstUses = new Map<ListedPart, PartUse | null>();
  for (const use of uses) {
    const { text, mention, parts, phrase } = use;
    const isInLabel = phrase.start < (STEP_LABEL_PATTERN.exec(text)?.[0].length ?? 0);
    const isAdded =
      parts.length === 1 && mention.warnings.length > 0 && !isAttributive(use) && !isInLabel;
    const textBefore = text.slice(Math.max(0, phrase.start - 2 * WINDOW_LENGTH), phrase.start);
    const isCoating =
      COATING_SENTENCE_PATTERN.test(textBefore) ||
      findCoatingVerb(text, mention.match.span) !== null;
    for (const part of parts) {
      const isEggComponent =
        part.foods[0]?.key === 'egg' && EGG_COMPONENT_PATTERN.test(mention.name);
      if (phrase.isPartial || DIVIDED_PATTERN.test(part.lineText)) {
        firstUses.set(part, null);
      } else if (isAdded && !isCoating && !isEggComponent && !firstUses.has(part)) {
        firstUses.set(part, use);
      }
    }
  }
  return new Set([...firstUses.values()].filter(use => use !== null));
}

/** Rewords what cannot be done to the substitute: oil is not melted, and aquafaba is not cracked. */
function rewordHandling(
  { text }: PartUse,
  edit: TextEdit,
  swap: ResolvedSwap | undefined
): TextEdit[] {
  const productName = getSelectedOption(swap)?.rule.product.name;
  return REWORDINGS.flatMap(({ foodKey, productPattern, side, pattern, wording }) => {
    if (
      !swap?.target ||
      !productName ||
      !isKindOf(swap.target.food.key, foodKey) ||
      productPattern?.test(productName) === false
    ) {
      return [];
    }
    const offset = side === 'before' ? Math.max(0, edit.start - WINDOW_LENGTH) : edit.end;
    const result = pattern.exec(
      text.slice(offset, side === 'before' ? edit.start : offset + WINDOW_LENGTH)
    );
    if (!result) {
      return [];
    }
    const start = offset + result.index;
    return {
      start,
      end: start + result[0].length,
      text: CAPITALIZED_PATTERN.test(result[0]) ? capitalizeText(wording) : wording,
      mark: null,
    };
  });
}

/** Applies the choices to the foods that `uses` of one text name. */
export function collectMentionEdits(
  uses: PartUse[],
  fullAmountUses: Set<PartUse>,
  adaptation: Adaptation
): TextEdit[] {
  const edits: TextEdit[] = [];
  let previous: { part?: ListedPart; edit: TextEdit } | undefined;
  for (const use of uses) {
    const {
      text,
      parts: [part],
    } = use;
    const [edit, ...coatingEdits] = adaptMention(use, fullAmountUses.has(use), adaptation);
    if (!edit) {
      edits.push(...scaleMention(use, adaptation), ...markPossibleMatch(use, adaptation));
    } else if (coatingEdits.length > 0) {
      edits.push(edit, ...coatingEdits);
    } else if (
      previous &&
      part &&
      (previous.part === part || (previous.edit.text === edit.text && !/\d/.test(edit.text))) &&
      PAIR_GAP_PATTERN.test(text.slice(previous.edit.end, edit.start))
    ) {
      // One substitute replaces both foods of "butter or margarine".
      previous.edit.end = edit.end;
    } else {
      const isSentenceStart = SENTENCE_START_PATTERN.test(
        text.slice(Math.max(0, edit.start - 2), edit.start + 1)
      );
      edit.text = isSentenceStart ? capitalizeText(edit.text) : edit.text;
      edits.push(edit, ...rewordHandling(use, edit, part && adaptation.swapsByPart.get(part)));
      previous = { part, edit };
    }
  }
  return edits;
}

export function adaptSteps(steps: CheckedLine[], adaptation: Adaptation): AdaptedStep[] {
  let heading = '';
  const usesByStep = steps.map(({ text, lineClass, mentions }) => {
    heading = lineClass === 'stepHeading' ? text : heading;
    return mentions.map(mention => createPartUse(text, mention, heading));
  });
  const fullAmountUses = findFullAmountUses(
    usesByStep.filter((_, index) => steps[index]?.lineClass === 'step').flat()
  );
  const butterSwaps = [...adaptation.swapsByPart.values()].filter(
    swap => swap.target?.ruleSet.id === 'butter'
  );
  const fatName = getSelectedOption(
    butterSwaps.find(swap => swap.target?.role === 'greasing') ?? butterSwaps[0]
  )?.stepName;
  const butterWarnings = findFoodWarnings(
    [createFoodMatch('butter', { start: 0, end: 0 })],
    adaptation.context.selectedProfiles
  );
  const isButterAvoided =
    fatName !== undefined || (butterWarnings.length > 0 && !butterSwaps.some(isKept));

  let stepCount = 0;
  return steps.map((line, index) => {
    const uses = usesByStep[index] ?? [];
    const edits = [
      ...collectMentionEdits(uses, fullAmountUses, adaptation),
      ...(isButterAvoided ? specifyGreasing(line.text, fatName ?? null) : []),
    ];
    const warnings = [
      ...line.warnings,
      ...uses.flatMap(use => getMentionWarnings(use, adaptation)),
    ];
    stepCount += line.lineClass === 'step' ? 1 : 0;
    return {
      ...applyEdits(line.text, edits, warnings),
      line,
      number: line.lineClass === 'step' ? stepCount : null,
    };
  });
}
