import { getUnitSize } from '@/domain/amounts/units';
import { isKindOf } from '@/domain/foods/foodGraph';
import type { TextAnalysis } from '@/domain/foods/types';
import type { DietaryProfile, Role } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

import { findWarnings } from './findWarnings';
import { createFoodMatch } from '../parsing/foodMatches';
import type { LinePart, LineReading } from '../parsing/lineParts';
import { isKindOfAny } from '../parsing/listedFoods';
import { isInside } from '../parsing/textSpans';
import {
  GLAZE_LIQUID_KEYS,
  GLAZE_PATTERN,
  PURPOSE_PATTERN,
  SEPARATED_PATTERN,
} from '../vocabulary/lineWords';

/** A part of a line, checked against the allergies. */
export interface ListedPart extends LinePart {
  /** The key in `SwapChoices`. A line's first part with a warning has the line's key. */
  key: string;
  lineText: string;
  heading: string;
  /** The line's analysis with only this part's own foods. */
  analysis: TextAnalysis;
  warnings: LineWarning[];
  /** Set when the line's structure decides the role. */
  role?: Role;
  /** Set on the two parts of a separated egg. The second has an empty range. */
  eggComponent?: 'whites' | 'yolks';
}

interface LineContext {
  profiles: DietaryProfile[];
  /** True when the method uses yolks and whites that the list does not name. */
  hasSeparatedEggs: boolean;
}

/** In millilitres. More liquid than this is an ingredient of its own. */
const MAX_GLAZE_LIQUID_SIZE = 30;

/** One substitute replaces the whole of "a yolk thinned with cream". */
function mergeGlaze(parts: ListedPart[], analysis: TextAnalysis): ListedPart[] {
  const [egg, liquid, ...otherParts] = parts;
  const [eggFood] = egg?.foods ?? [];
  const [liquidFood] = liquid?.foods ?? [];
  if (!egg || !liquid || !eggFood || !liquidFood || egg.warnings.length === 0) {
    return parts;
  }
  const liquidSize = liquid.amount ? liquid.amount.quantity * getUnitSize(liquid.amount.unit) : 0;
  const isGlaze =
    isKindOf(eggFood.key, 'egg') &&
    isKindOfAny(liquidFood.key, GLAZE_LIQUID_KEYS) &&
    liquidSize <= MAX_GLAZE_LIQUID_SIZE &&
    GLAZE_PATTERN.test(analysis.text);
  if (!isGlaze) {
    return parts;
  }
  const glaze: ListedPart = {
    ...egg,
    end: liquid.end,
    foods: [...egg.foods, ...liquid.foods],
    purposes: [...egg.purposes, ...liquid.purposes],
    warnings: [...egg.warnings, ...liquid.warnings],
    role: 'glaze',
  };
  return [glaze, ...otherParts];
}

/** Whites and yolks need different substitutes. */
function separateEgg(part: ListedPart, hasSeparatedEggs: boolean): ListedPart[] {
  const [food] = part.foods;
  if (food?.key !== 'egg' || part.warnings.length === 0 || part.amount?.unit !== null) {
    return [part];
  }
  if (!SEPARATED_PATTERN.test(part.lineText) && !(hasSeparatedEggs && part.purposes.length === 0)) {
    return [part];
  }
  return [
    {
      ...part,
      foods: [createFoodMatch('eggWhite', food.span)],
      purposes: [],
      eggComponent: 'whites',
    },
    {
      ...part,
      start: part.end,
      foods: [createFoodMatch('eggYolk', food.span)],
      purposes: [],
      eggComponent: 'yolks',
    },
  ];
}

/** Returns the name of `part` without its purpose: the milk of "milk for the batter". */
export function getOwnName({ name, purposes }: LinePart): string {
  return purposes.length > 0 ? name.replace(PURPOSE_PATTERN, '') : name;
}

export function checkLineParts(
  { analysis, parts }: LineReading,
  lineKey: string,
  heading: string,
  { profiles, hasSeparatedEggs }: LineContext
): ListedPart[] {
  const checkedParts = parts.map((part, index): ListedPart => {
    const matches = analysis.matches.filter(
      ({ span }) => isInside(span, part) && !part.purposes.some(purpose => isInside(span, purpose))
    );
    // A further amount has no words of its own for the food.
    const partAnalysis = { ...analysis, matches: matches.length > 0 ? matches : part.foods };
    // An allergy that is not in the catalog is matched on the whole line.
    const warnings = findWarnings(partAnalysis, profiles).filter(warning =>
      warning.spans.some(span => isInside(span, part))
    );
    const key = `${lineKey}\n${index}`;
    return { key, lineText: analysis.text, heading, analysis: partAnalysis, warnings, ...part };
  });
  if (checkedParts.every(part => part.warnings.length === 0)) {
    return checkedParts;
  }

  const listedParts = mergeGlaze(checkedParts, analysis).flatMap(part =>
    separateEgg(part, hasSeparatedEggs)
  );
  const firstWarnedIndex = listedParts.findIndex(part => part.warnings.length > 0);
  return listedParts.map((part, index) => ({
    ...part,
    key: index === firstWarnedIndex ? lineKey : `${lineKey}\n${index}`,
  }));
}
