import { t } from 'i18next';

import type { ChildResult } from '@/domain/scanner/checkFamily';
import type { ScanResult, ScanVerdict } from '@/domain/scanner/checkScan';
import type { LabelItem } from '@/domain/scanner/compareLabels';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import { groupWarningsByKind, resolveWarningReason } from '@/domain/scanner/scanFindings';
import { listSavedWarnings } from '@/domain/scanner/scanSummary';
import type { Allergen } from '@/schemas/allergenKeys';
import type { LabelWarning } from '@/schemas/labelResult';
import { WARNING_KINDS, type LabelFields, type Scan, type ScanSummary } from '@/schemas/scan';

import type { DateFormatter } from './dateFormatter';
import { formatReactionNote } from './diaryText';
import { formatAllergenList, formatList, joinDetails } from './formatters';

/** One part of a result, short enough for a chip or a line of shared text. */
export interface Finding {
  kind: ScanVerdict | 'suspected' | 'unrecognized';
  text: string;
}

const LIMITATION_KINDS = [
  'insufficientData',
  'incompleteAllergies',
  'unconfirmed',
  'pending',
  'notFound',
  'noAllergies',
] as const;

export function formatProductName({
  productName,
  barcode,
}: Pick<LabelFields, 'productName' | 'barcode'>): string {
  if (productName) {
    return productName;
  }
  return barcode ? t('scanner.result.barcode', { barcode }) : t('scanner.result.unnamed');
}

/** An unnamed scan takes the name in its product's `records`, unless a parent left it blank. */
export function formatScanName(scan: Scan, records: LabelFields[]): string {
  const hasOwnName = scan.productName !== null || scan.status === 'manual';
  return formatProductName(hasOwnName ? scan : (getCurrentLabel(records) ?? scan));
}

/** Returns the hosts of the listings in `records`, or an empty string when there is no listing. */
export function formatSourceHosts(records: LabelFields[]): string {
  const sourceUrls = new Set(records.flatMap(({ listing }) => listing?.sourceUrl ?? []));
  return formatList([...sourceUrls].map(sourceUrl => new URL(sourceUrl).hostname));
}

export function formatVerdict(verdict: ScanVerdict, allergens: Allergen[] = []): string {
  return t(`scanner.verdicts.${verdict}`, { allergens: formatAllergenList(allergens) });
}

/** Returns "Contains egg · May contain milk". */
export function formatSavedResult(savedResult: ScanSummary): string {
  const texts = groupWarningsByKind(listSavedWarnings(savedResult)).map(({ kind, allergens }) =>
    formatVerdict(kind, allergens)
  );
  return joinDetails(...texts) || formatVerdict(savedResult.verdict);
}

export function formatWarningCause(warning: LabelWarning): string {
  return t(`scanner.result.reasons.${resolveWarningReason(warning)}`, {
    cause: warning.cause,
    allergen: formatAllergenList([warning.allergen]),
  });
}

/** Returns every child's warnings, the most serious first. Each names its child, except `impliedChildId`. */
export function formatWarningFindings(
  childResults: ChildResult[],
  impliedChildId?: string
): Finding[] {
  const findings = childResults.flatMap(({ profile: { child }, result }) =>
    groupWarningsByKind(result.warnings).map(({ kind, allergens }) => ({
      kind,
      text:
        child.id === impliedChildId
          ? formatVerdict(kind, allergens)
          : t(`scanner.findings.${kind}`, {
              name: child.name,
              allergens: formatAllergenList(allergens),
            }),
    }))
  );
  return WARNING_KINDS.flatMap(kind => findings.filter(finding => finding.kind === kind));
}

function listChildNames(
  childResults: ChildResult[],
  predicate: (result: ScanResult) => boolean
): string[] {
  return childResults
    .filter(({ result }) => predicate(result))
    .map(({ profile }) => profile.child.name);
}

/** A limitation names its children only when it does not apply to all of `childResults`. */
function formatLimitationFindings(childResults: ChildResult[]): Finding[] {
  return LIMITATION_KINDS.flatMap(kind => {
    const names = listChildNames(childResults, ({ verdict, insufficientLabel }) =>
      kind === 'insufficientData' ? insufficientLabel !== null : verdict === kind
    );
    const verdict = formatVerdict(kind);
    const namedText = t('scanner.findings.named', {
      names: formatList(names),
      verdict: verdict.toLowerCase(),
    });
    return names.length === 0
      ? []
      : { kind, text: names.length < childResults.length ? namedText : verdict };
  });
}

function formatNoMatchFindings(childResults: ChildResult[], isNamed: boolean): Finding[] {
  const names = listChildNames(
    childResults.filter(({ isDiaryUnread }) => !isDiaryUnread),
    ({ verdict }) => verdict === 'noMatch'
  );
  if (names.length === 0) {
    return [];
  }
  const namedText = t('scanner.findings.noMatch', {
    count: names.length,
    names: names.slice(0, -1).join(', '),
    lastName: names.at(-1),
  });
  const findings: Finding[] = [
    { kind: 'noMatch', text: isNamed ? namedText : formatVerdict('noMatch') },
  ];
  const count = childResults[0]?.result.unrecognizedIngredients.length;
  return count
    ? [
        ...findings,
        { kind: 'unrecognized', text: t('scanner.result.unrecognizedCount', { count }) },
      ]
    : findings;
}

function formatSuspectFindings(childResults: ChildResult[], dates: DateFormatter): Finding[] {
  const notes = childResults.flatMap(({ profile, suspects }) =>
    suspects.map(suspect => formatReactionNote(suspect, [profile], dates))
  );
  return [...new Set(notes)].map(text => ({ kind: 'suspected', text }));
}

/** Returns the whole result of every child in `childResults`. */
export function formatFamilyFindings(childResults: ChildResult[], dates: DateFormatter): Finding[] {
  return [
    ...formatWarningFindings(childResults),
    ...formatSuspectFindings(childResults, dates),
    ...formatLimitationFindings(childResults),
    ...formatNoMatchFindings(childResults, true),
  ];
}

/** Returns the whole result of the child with `childId`, and each sibling's risks. */
export function formatScanFindings(
  childResults: ChildResult[],
  childId: string,
  dates: DateFormatter
): Finding[] {
  const ownResults = childResults.filter(({ profile }) => profile.child.id === childId);
  const risks = [
    ...formatWarningFindings(childResults, childId),
    ...formatSuspectFindings(childResults, dates),
  ];
  return [
    ...risks,
    ...formatLimitationFindings(ownResults),
    ...formatNoMatchFindings(ownResults, childResults.length > 1),
  ];
}

export function formatLabelItem(item: LabelItem, direction: 'added' | 'removed'): string {
  const text = 'text' in item ? item.text : t(`allergens.${item.allergenKey}`).toLowerCase();
  return t(`scanner.change.${direction}.${item.type}`, { text });
}
