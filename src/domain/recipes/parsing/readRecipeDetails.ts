import { readMeasure } from '@/domain/amounts/readMeasure';

export interface RecipeDetails {
  /** The number of servings, or of items when `isItemYield`. A range gives its lower bound. */
  servingCount: number | null;
  /** True for "Makes 12". */
  isItemYield: boolean;
  totalMinutes: number | null;
}

const MINUTES_PER_HOUR = 60;
const YIELD_PATTERN = /\b(serves|servings?|feeds|portions|makes|yields?) ?:? ?(?:about )?/i;
const SERVING_COUNT_PATTERN = /(\d{1,3})(?: ?[-–] ?\d{1,3})? (?:servings|portions|people)/i;
/** Captures the label, the hours and the minutes. */
const TIME_PATTERN =
  /(?:^|\b(prep|cook|bak|chill|total|ready in|takes|time)[a-z]*(?: time)? ?:? ?(?:about )?)(?=\d)(?:(\d{1,2}(?:[.,]\d)?) ?h[a-z]*,? ?(?:and )?)?(?:(?:\d{1,3} ?[-–] ?)?(\d{1,4}) ?m)?/gi;
const STAGE_PATTERN = /^(?:prep|cook|bak|chill)/i;

function readYield(text: string): Pick<RecipeDetails, 'servingCount' | 'isItemYield'> | null {
  const label = YIELD_PATTERN.exec(text);
  const measure = label && readMeasure(`${text} `, label.index + label[0].length)?.value;
  const servingCount = Number(SERVING_COUNT_PATTERN.exec(text)?.[1]);
  if (servingCount > 0) {
    return { servingCount, isItemYield: false };
  }
  // "Makes 500 ml" is no count.
  return measure &&
    Number.isInteger(measure.quantity) &&
    !/^(?:g|kg|ml|l|cup|oz|lb)$/.test(measure.unit ?? '')
    ? { servingCount: measure.quantity, isItemYield: /^(?:makes|yield)/i.test(label[0]) }
    : null;
}

/** Returns the stated total, or else the sum of the stages. */
function readTotalMinutes(texts: string[]): number | null {
  const times = texts
    .flatMap(text => [...text.matchAll(TIME_PATTERN)])
    .map(([, label = '', hours = '0', minutes = '0']) => ({
      isStage: STAGE_PATTERN.test(label),
      minutes: Math.round(Number(hours.replace(',', '.')) * MINUTES_PER_HOUR) + Number(minutes),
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
