import { capitalizeText } from '@/domain/foods/capitalizeText';

import { getMentionWarnings, type Adaptation } from './adaptMentions';
import { adaptSteps, collectMentionEdits, type AdaptedStep } from './adaptSteps';
import { findAdvice, type Advice } from './findAdvice';
import { createPartUse } from './partUse';
import { scaleFurtherAmounts, scalePart } from './scalePart';
import {
  isKept,
  isOriginalRemoved,
  resolveSwap,
  type ChoiceInputs,
  type ResolvedSwap,
} from './swapChoices';
import { applyEdits, type AdaptedText, type TextEdit } from './textEdits';
import type { CheckedLine } from '../checking/checkLine';
import type { ListedPart } from '../checking/listedParts';
import type { SwapOption } from '../checking/suggestSubstitutes';
import type { RecipeCheck } from '../checking/swapRecipe';
import type { SwapContext } from '../checking/swapTarget';
import { mapKeyedLines } from '../parsing/indexLines';
import { isInside } from '../parsing/textSpans';
import { EGG_WASH_PURPOSE_PATTERN } from '../vocabulary/lineWords';
import { TEMPERATURE_WORDS } from '../vocabulary/methodWords';
import { splitWords } from '../vocabulary/wordLists';

export interface AdaptedLine extends AdaptedText {
  key: string;
  line: CheckedLine;
  swaps: ResolvedSwap[];
}

export interface AdaptedRecipe {
  lines: AdaptedLine[];
  steps: AdaptedStep[];
  advice: Advice | null;
}

/** Replaces everything in `part` but its purposes. */
function replacePart(part: ListedPart, { listText, rule }: SwapOption): TextEdit[] {
  const { start, end, lineText, eggComponent } = part;
  const words = splitWords(lineText.slice(start, part.purposes[0]?.start ?? end));
  const temperatureWords = splitWords(lineText.slice(start, part.foods[0]?.span.start)).filter(
    word => TEMPERATURE_WORDS.has(word)
  );
  const preparationWords = [...temperatureWords, ...(rule.product.preparationWords ?? [])].filter(
    word => words.includes(word) && !listText.includes(word === 'cold' ? 'chilled' : word)
  );
  const wording =
    [listText, ...preparationWords].join(', ') + (eggComponent ? ` for the ${eggComponent}` : '');
  const warningSpans = part.warnings.flatMap(warning => warning.spans);
  const purposes = part.purposes.filter(
    purpose => !warningSpans.some(span => span.end > span.start && isInside(span, purpose))
  );
  return [
    ...(eggComponent === 'yolks' ? [{ start, end, text: ', plus ', mark: null }] : []),
    {
      start,
      end: purposes[0]?.start ?? end,
      text: start === 0 ? capitalizeText(wording) : wording,
      mark: 'changed',
    },
    ...purposes.flatMap((purpose, index) => [
      EGG_WASH_PURPOSE_PATTERN.test(lineText.slice(purpose.start, purpose.end))
        ? {
            ...purpose,
            text: rule.roles?.includes('glaze') === false ? '' : ', for brushing',
            mark: null,
          }
        : {
            start: purpose.start,
            end: purpose.start,
            text: lineText[purpose.start] === '+' ? ' ' : ', ',
            mark: null,
          },
      { start: purpose.end, end: purposes[index + 1]?.start ?? end, text: '', mark: null },
    ]),
  ];
}

function omitPart({ start, end, lineText, eggComponent }: ListedPart): TextEdit {
  const name = eggComponent ? `the ${eggComponent}` : lineText.slice(start, end);
  return {
    start,
    end,
    text: start === 0 ? `Leave out: ${name}` : ` (leave out: ${name})`,
    mark: 'changed',
  };
}

function adaptLine(key: string, line: CheckedLine, adaptation: Adaptation): AdaptedLine {
  const { context, swapsByPart } = adaptation;
  if (line.swaps.length === 0 && line.mentions.length === 0) {
    return { key, line, swaps: [], ...getUnswappedText(line, context) };
  }
  const swaps = line.parts.flatMap(part => swapsByPart.get(part) ?? []);
  const isFirstPartReplaced = swaps.some(
    ({ part, selection }) => part === line.parts[0] && selection.kind === 'option'
  );
  const partEdits = line.parts.flatMap(part => {
    const selection = swapsByPart.get(part)?.selection;
    if (selection?.kind === 'option') {
      return [...replacePart(part, selection.option), ...scaleFurtherAmounts(part, context)];
    }
    return selection?.kind === 'omit'
      ? omitPart(part)
      : scalePart(part, context, isFirstPartReplaced);
  });
  const uses = line.mentions.map(mention => createPartUse(line.text, mention, ''));
  const remainingSwaps = swaps.filter(swap => !isOriginalRemoved(swap));
  // A warning ends only with the words that caused it.
  const removedSpans = partEdits.filter(edit => edit.mark === 'changed' || edit.text === '');
  const warnings = [
    ...line.warnings
      .map(warning => ({
        ...warning,
        spans: warning.spans.filter(span => !removedSpans.some(removed => isInside(span, removed))),
      }))
      .filter(warning => warning.spans.length > 0),
    ...remainingSwaps.flatMap(swap => swap.part.warnings),
    ...line.mentions.flatMap(mention =>
      mention.reference.kind === 'unlisted' ? mention.warnings : []
    ),
    ...uses.flatMap(use => getMentionWarnings(use, adaptation)),
  ];
  const edits = [...partEdits, ...collectMentionEdits(uses, new Set(), adaptation)];
  return { ...applyEdits(line.text, edits, warnings), key, line, swaps };
}

/** Returns `line` in its own words, at the scale of `context`. */
export function getUnswappedText(line: CheckedLine, context: SwapContext): AdaptedText {
  const edits = context.scale === 1 ? [] : line.parts.flatMap(part => scalePart(part, context));
  return applyEdits(line.text, edits, line.warnings);
}

/** Writes the chosen substitutes into the ingredient list and the method of `check`. */
export function adaptRecipe(
  { title, lines, steps, context }: RecipeCheck,
  inputs: ChoiceInputs = {}
): AdaptedRecipe {
  const swaps = lines.flatMap(line => line.swaps).map(swap => resolveSwap(swap, context, inputs));
  const adaptation = { context, swapsByPart: new Map(swaps.map(swap => [swap.part, swap])) };
  const names = [title, ...lines.filter(line => line.state === 'heading')].map(
    line => line?.text ?? ''
  );
  const targets = swaps.filter(swap => !isKept(swap)).flatMap(swap => swap.target ?? []);
  return {
    advice: findAdvice(names, targets),
    // The servings and the time are shown with the title.
    lines: mapKeyedLines(lines, (line, key) => adaptLine(key, line, adaptation)).filter(
      ({ line }) => line.lineClass !== 'metadata' || line.warnings.length > 0
    ),
    steps: adaptSteps(steps, adaptation),
  };
}
