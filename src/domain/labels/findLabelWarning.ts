import { mergeOverlappingSpans } from '@/domain/foods/findAllergenMatch';
import { findWholeWords } from '@/domain/foods/findWholeWords';
import { getDefiniteContents } from '@/domain/foods/foodContents';
import { isBaseFood, isKindOf } from '@/domain/foods/foodGraph';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { getMatchReason } from '@/domain/foods/screenFoods';
import type {
  FoodContents,
  FoodKey,
  MatchReason,
  ResolvedAllergen,
  TextSpan,
} from '@/domain/foods/types';
import type { Allergen } from '@/schemas/allergenKeys';
import { WARNING_LEVELS_BY_REASON, type LabelWarning } from '@/schemas/labelResult';

import { getIngredientText } from './getIngredientText';
import type { LabelFood } from './labelFood';
import { isCommonAllergenFood } from './labelTerms';
import type { LabelReading } from './readLabel';
import type { TextReading } from './readLabelText';
import type { TagReading } from './readTags';

type Reason = LabelWarning['reason'];

interface TextEvidence {
  reason: Reason;
  reading: TextReading;
  span: TextSpan;
  warningSpan: TextSpan | null;
  /** True for a product such as "pesto". A base food takes precedence as the warning's `cause`. */
  isProduct: boolean;
}

export const REASONS_BY_PRECEDENCE = Object.keys(WARNING_LEVELS_BY_REASON) as Reason[];

/** Besides the common allergens, groups that are narrow enough to be a statement about a member. */
const NARROW_GROUP_KEYS: readonly FoodKey[] = ['seed', 'legume'];

function getLevel(reason: Reason): LabelWarning['level'] {
  return WARNING_LEVELS_BY_REASON[reason];
}

/** Returns false for a `reason` that a stated warning does not apply to. */
function isDirectMatch(reason: MatchReason): boolean {
  return reason !== 'closeRelative' && reason !== 'nearMiss';
}

/** Omits a close relative that is itself only possible: "nuts" does not match lupin. */
function getLabelMatchReason(
  contents: FoodContents,
  allergen: ResolvedAllergen
): MatchReason | undefined {
  const reason = getMatchReason(contents, allergen);
  return reason === 'closeRelative'
    ? getMatchReason(getDefiniteContents(contents), allergen)
    : reason;
}

/** Separates what the maker states about `food` from what the catalog infers. */
function getFoodReason(
  { key, warningSpan, uncertainty }: LabelFood,
  matchReason: MatchReason
): Reason {
  if (matchReason === 'closeRelative') {
    return matchReason;
  }
  if (uncertainty) {
    return uncertainty;
  }
  if (matchReason === 'brandDependent' && isKindOf(key, 'nuts')) {
    return 'ambiguousGroup';
  }
  if (warningSpan) {
    // In a warning, a name for mixed dried fruit and nuts means the nuts.
    const isStated = matchReason !== 'brandDependent' || key === 'trailMix';
    return isStated ? 'statedWarning' : matchReason;
  }
  if (key === 'lecithin' && matchReason === 'brandDependent') {
    return 'unnamedSource';
  }
  const isNarrowGroup = isCommonAllergenFood(key) || NARROW_GROUP_KEYS.includes(key);
  return matchReason === 'generalTerm' && !isNarrowGroup ? 'brandDependent' : matchReason;
}

function collectTextEvidence(reading: TextReading, allergen: ResolvedAllergen): TextEvidence[] {
  const evidence: TextEvidence[] = [];
  const relevantFoods = new Set(
    [...allergen.foodKeys, ...allergen.relativeKeys].flatMap(key =>
      reading.foods.filter(food => food.contents.has(key))
    )
  );
  for (const food of relevantFoods) {
    const { key, contents, span, warningSpan } = food;
    const matchReason = getLabelMatchReason(contents, allergen);
    if (!matchReason) {
      continue;
    }
    const reason = getFoodReason(food, matchReason);
    evidence.push({ reason, reading, span, warningSpan, isProduct: !isBaseFood(key) });
  }
  for (const span of allergen.unresolvedTerms.flatMap(term => findWholeWords(reading.text, term))) {
    const warningSpan =
      reading.statementSpans.find(
        ({ type, start, end }) => type === 'warning' && start <= span.start && span.end <= end
      ) ?? null;
    const reason = warningSpan ? 'statedWarning' : 'ingredient';
    evidence.push({ reason, reading, span, warningSpan, isProduct: false });
  }
  return evidence.sort((first, second) => first.span.start - second.span.start);
}

function collectTagReasons(tags: TagReading[], allergen: ResolvedAllergen): MatchReason[] {
  return tags.flatMap(({ name, contentsList }) =>
    allergen.unresolvedTerms.some(term => findWholeWords(name, term).length > 0)
      ? 'ingredient'
      : contentsList.flatMap(contents => getLabelMatchReason(contents, allergen) ?? [])
  );
}

/**
 * Returns the highest-precedence warning about `allergen`. A definite warning omits the possible
 * spans.
 */
export function findLabelWarning(reading: LabelReading, allergen: Allergen): LabelWarning | null {
  const resolved = resolveAllergen(allergen);
  const evidence = reading.texts.flatMap(text => collectTextEvidence(text, resolved));
  const reasons = new Set<Reason>([
    ...evidence.map(item => item.reason),
    ...collectTagReasons(reading.contentTags, resolved).map(tagReason =>
      tagReason === 'ingredient' ? 'tag' : tagReason
    ),
    ...collectTagReasons(reading.traceTags, resolved).map(tagReason =>
      isDirectMatch(tagReason) ? 'traceTag' : tagReason
    ),
  ]);
  const reason = REASONS_BY_PRECEDENCE.find(candidate => reasons.has(candidate));
  if (!reason) {
    return null;
  }

  const level = getLevel(reason);
  const causes = evidence.filter(item => item.reason === reason);
  const cause = causes.find(item => !item.isProduct) ?? causes[0];
  const spans = evidence
    .filter(item => item.reading === reading.mainText && getLevel(item.reason) === level)
    .map(item => item.span);
  return {
    allergen,
    level,
    reason,
    cause: cause ? getIngredientText(cause.reading.text, cause.warningSpan ?? cause.span) : null,
    spans: mergeOverlappingSpans(spans),
  };
}
