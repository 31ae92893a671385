import type { Allergen } from '@/schemas/allergenKeys';
import { isUncertainReading, type LabelWarning } from '@/schemas/labelResult';
import { WARNING_KINDS, type WarningKind } from '@/schemas/scan';

export function getWarningKind({ level, reason }: LabelWarning): WarningKind {
  if (level !== 'possible') {
    return level;
  }
  return isUncertainReading(reason) ? 'maySay' : 'worthChecking';
}

/** Orders the more serious kind first. */
export function compareWarningKinds(first: WarningKind, second: WarningKind): number {
  return WARNING_KINDS.indexOf(first) - WARNING_KINDS.indexOf(second);
}

/** Returns the allergens of each kind in `warnings`, the most serious kind first. */
export function groupWarningsByKind(
  warnings: { kind: WarningKind; allergen: Allergen }[]
): { kind: WarningKind; allergens: Allergen[] }[] {
  return WARNING_KINDS.map(kind => ({
    kind,
    allergens: warnings.filter(warning => warning.kind === kind).map(warning => warning.allergen),
  })).filter(({ allergens }) => allergens.length > 0);
}

/** A null `cause` comes from a tag, which is a `relatedTag` unless it names the allergen itself. */
export function resolveWarningReason({
  level,
  reason,
  cause,
}: LabelWarning): LabelWarning['reason'] | 'relatedTag' {
  if (cause !== null || reason === 'traceTag') {
    return reason;
  }
  return level === 'contains' ? 'tag' : 'relatedTag';
}
