import { parseDuration } from '@/domain/amounts/parseDuration';
import { readMeasure } from '@/domain/amounts/readMeasure';
import { getDimension } from '@/domain/amounts/units';

export interface RecipeDetails {
  /** The number of servings, or of items when `isItemYield`. A range gives its lower bound. */
  servingCount: number | null;
  /** True for "Makes 12". */
  isItemYield: boolean;
  totalMinutes: number | null;
}

const YIELD_PATTERN = /\b(serves|servings?|feeds|portions|makes|yields?) ?:? ?(?:about )?/i;
const SERVING_COUNT_PATTERN = /(\d{1,3})(?: ?[-–] ?\d{1,3})? (?:servings|portions|people)/i;
/** Captures the label and the duration. */
const TIME_PATTERN =
  /(?:^|\b(prep|cook|bak|chill|total|ready in|takes|time)[a-z]*(?: time)? ?:? ?(?:about )?)((?:[\d¼-¾](?:[\d¼-¾/.,– -]|to){0,12}[hm][a-z]*(?:,? and|,| to| ?[-–])? ?){1,4}(?:\d\d$)?)/gi;
const STAGE_PATTERN = /^(?:prep|cook|bak|chill)/i;

function readYield(text: string): Pick<RecipeDetails, 'servingCount' | 'isItemYield'> | null {
  const label = YIELD_PATTERN.exec(text);
  const measure = label && readMeasure(`${text} `, label.index + label[0].length)?.value;
  const servingCount = Number(SERVING_COUNT_PATTERN.exec(text)?.[1]);
  if (servingCount > 0) {
    return { servingCount, isItemYield: false };
  }
  // "Makes 500 ml" is no count.
  return measure && Number.isInteger(measure.quantity) && getDimension(measure.unit) === 'count'
    ? { servingCount: measure.quantity, isItemYield: /^(?:makes|yield)/i.test(label[0]) }
    : null;
}

/** Returns the stated total, or else the sum of the stages. */
function readTotalMinutes(texts: string[]): number | null {
  const times = texts
    .flatMap(text => [...text.matchAll(TIME_PATTERN)])
    .map(([, label = '', duration = '']) => ({
      isStage: STAGE_PATTERN.test(label),
      minutes: parseDuration(duration),
    }));
  const total = times.find(time => !time.isStage && time.minutes > 0);
  return (total?.minutes ?? times.reduce((sum, time) => sum + time.minutes, 0)) || null;
}

/** Reads the servings and the time from lines such as "Serves 4" and "Prep: 10 mins". */
export function readRecipeDetails(metadataTexts: string[]): RecipeDetails {
  return {
    ...(metadataTexts.map(readYield).find(Boolean) ?? { servingCount: null, isItemYield: false }),
    totalMinutes: readTotalMinutes(metadataTexts),
  };
}
