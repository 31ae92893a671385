import type { RecipeMarkup } from './types';

export interface RecipeYield {
  count: number;
  /** What the recipe makes, such as "cookies". Null for servings. */
  itemName: string | null;
}

const MAX_DETAIL_LENGTH = 80;
const YIELD_PATTERN = /(?:\d+ ?(?:[-–àa]|tot?|bis|or) ?)?(\d+)(?:[.,]\d+)?(?: ([a-z][a-z -]+))?/i;
const SERVING_WORD_PATTERN = /^(?:or|to|as)\b|\b(?:serv|people|pers|por[tscz]|por$|raci|adult)/i;
const MINUTES_BY_UNIT: Record<string, number> = { d: 24 * 60, h: 60, m: 1, s: 1 / 60 };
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

/** Reads "PT1H30M" or "1 hour 30 mins". Returns 0 when `duration` states none. */
function parseMinutes(duration: string): number {
  // In ISO 8601, an "M" before the days or the "T" counts months.
  const text = duration.slice(0, MAX_DETAIL_LENGTH).replace(/^P(?:\d+Y)?\d+M(?=\d+D|T)/, '');
  let minutes = 0;
  for (const [, value, unit = ''] of text.toLowerCase().matchAll(/(\d+(?:\.\d+)?) ?([dhms])/g)) {
    minutes += Number(value) * (MINUTES_BY_UNIT[unit] ?? 0);
  }
  return minutes;
}

/** `readProperty` returns the text of a schema.org property, or '' when it is absent. */
export function readTotalMinutes(readProperty: (name: string) => string): number | null {
  const readMinutes = (name: string): number => parseMinutes(readProperty(name));
  const minutes = readMinutes('totalTime') || readMinutes('prepTime') + readMinutes('cookTime');
  return Math.round(minutes) || null;
}

/** Reads the values that follow visible labels such as "Serves" and "Total time". */
export function readLabelledDetails(
  html: string
): Pick<RecipeMarkup, 'yieldTexts' | 'totalMinutes'> {
  return {
    yieldTexts: YIELD_LABEL_PATTERN.exec(html)?.slice(1) ?? [],
    totalMinutes: Math.round(parseMinutes(TIME_LABEL_PATTERN.exec(html)?.[1] ?? '')) || null,
  };
}
