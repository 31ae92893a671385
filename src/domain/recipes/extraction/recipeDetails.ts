import { parseDuration } from '@/domain/amounts/parseDuration';

import type { RecipeMarkup } from './types';

export interface RecipeYield {
  count: number;
  /** What the recipe makes, such as "cookies". Null for servings. */
  itemName: string | null;
}

const MAX_DETAIL_LENGTH = 80;
const YIELD_PATTERN = /(?:\d+ ?(?:[-–àa]|tot?|bis|or) ?)?(\d+)(?:[.,]\d+)?(?: ([a-z][a-z -]+))?/i;
const SERVING_WORD_PATTERN = /^(?:or|to|as)\b|\b(?:serv|people|pers|por[tscz]|por$|raci|adult)/i;
const LABEL_GAP = String.raw`(?:[\s:]|&nbsp;|<[^<>]{1,200}>){0,60}`;
const YIELD_LABEL_PATTERN = new RegExp(
  String.raw`\b(?:Serves|Servings|Makes|Yield)${LABEL_GAP}(\d[^<]{0,40})`
);
const TIME_LABEL_PATTERN = new RegExp(
  String.raw`\b(?:Total [Tt]ime|Ready in)${LABEL_GAP}(\d[^<]{0,40})`
);

/** A range gives its upper bound. */
export function parseYield(yieldTexts: string[]): RecipeYield | null {
  const yields = yieldTexts.flatMap(text => {
    const [, count, words] = YIELD_PATTERN.exec(text.slice(0, MAX_DETAIL_LENGTH)) ?? [];
    const itemName = words && !SERVING_WORD_PATTERN.test(words) ? words.trim() : null;
    return Number(count) > 0 ? { count: Number(count), itemName } : [];
  });
  const [firstYield = null] = yields;
  return (
    yields.find(({ count, itemName }) => count === firstYield?.count && itemName) ?? firstYield
  );
}

/** `readProperty` returns the text of a schema.org property, or '' when it is absent. */
export function readTotalMinutes(readProperty: (name: string) => string): number | null {
  const readMinutes = (name: string): number =>
    parseDuration(readProperty(name).slice(0, MAX_DETAIL_LENGTH));
  return readMinutes('totalTime') || readMinutes('prepTime') + readMinutes('cookTime') || null;
}

/** Reads the values that follow visible labels such as "Serves" and "Total time". */
export function readLabelledDetails(
  html: string
): Pick<RecipeMarkup, 'yieldTexts' | 'totalMinutes'> {
  return {
    yieldTexts: YIELD_LABEL_PATTERN.exec(html)?.slice(1) ?? [],
    totalMinutes: parseDuration(TIME_LABEL_PATTERN.exec(html)?.[1] ?? '') || null,
  };
}
