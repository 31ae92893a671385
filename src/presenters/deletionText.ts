import { millisecondsInDay } from 'date-fns/constants';
import { t } from 'i18next';

import {
  RETENTION_DAYS,
  type DeletedItem,
  type DeletionPreview,
  type RecordCounts,
} from '@/domain/sync/deletedItem';
import { getRecordRules, type RecordType } from '@/schemas/records';

import { formatRecordHeading, type RecordHeading } from './conflictText';
import { formatList } from './formatters';
import type { RecordTextContext } from './recordText';

const MAX_NAMED_TYPE_COUNT = 4;

/** In display order. */
const NAMED_TYPES = [
  'allergy',
  'medicine',
  'reaction',
  'recipe',
  'actionPlan',
  'contact',
  'doseLog',
  'appointment',
  'testResult',
  'clinicQuestion',
  'familySubstitute',
  'scan',
  'product',
  'productLabel',
  'foodTrial',
  'trialEntry',
  'ladderStep',
  'oitPlan',
  'oitDose',
] as const satisfies RecordType[];

/** Names the first few types in `counts`, and counts the records of the others together. */
export function formatCounts(counts: RecordCounts): string[] {
  const namedTypes = NAMED_TYPES.filter(type => counts[type]).slice(0, MAX_NAMED_TYPE_COUNT);
  const countedTypes: string[] = [...namedTypes, 'child'];
  const remainingCount = Object.entries(counts)
    .filter(([type]) => !countedTypes.includes(type) && !getRecordRules(type).isDisposable)
    .reduce((sum, [, count]) => sum + count, 0);
  return [
    ...namedTypes.map(type => t(`deletions.counts.${type}`, { count: counts[type]! })),
    ...(remainingCount > 0 ? [t('deletions.counts.remaining', { count: remainingCount })] : []),
  ];
}

/** `preview` is undefined while it loads, or if it failed to. */
export function formatChildDeletion(name: string, preview: DeletionPreview | undefined): string {
  const records = preview ? formatCounts(preview.removedCounts) : [t('deletions.child.allRecords')];
  const contents = formatList([t('deletions.child.profile', { name }), ...records]);
  const count = preview?.sharedCounts.recipe;
  return [
    t('deletions.child.removed', { contents }),
    ...(count ? [t('deletions.child.sharedRecipes', { count })] : []),
    t('deletions.child.restorable', { name }),
  ].join('\n\n');
}

export function formatDeletedHeading(
  { record }: DeletedItem,
  context: RecordTextContext
): RecordHeading {
  return record
    ? formatRecordHeading(record, context)
    : {
        title: t('deletions.orphanTitle'),
        subtitle: context.childName,
        sentenceName: t('deletions.orphanTitle'),
      };
}

/** Returns null when the deletion removed no other record. */
export function formatDeletedContents({
  ownedCounts,
}: Pick<DeletedItem, 'ownedCounts'>): string | null {
  const counts = formatList(formatCounts(ownedCounts));
  return counts ? t('deletions.contents', { counts }) : null;
}

export function formatRetention({ expiresAt }: DeletedItem, now: Date): string {
  const remainingMs = expiresAt === null ? Infinity : Date.parse(expiresAt) - now.getTime();
  const dayCount = Math.min(Math.ceil(remainingMs / millisecondsInDay), RETENTION_DAYS);
  return t('deletions.expiry', { count: Math.max(dayCount, 1) });
}
