import { t, type ParseKeys } from 'i18next';

import type { ConflictOption } from '@/domain/sync/conflicts';
import type { MergeableRecord } from '@/domain/sync/duplicateRecords';
import type { FieldConflict } from '@/schemas/recordEnvelope';
import type { FamilyRecord } from '@/schemas/records';

import type { DateFormatter } from './dateFormatter';
import { formatList, joinDetails } from './formatters';
import { formatExpiry } from './medicinesText';
import { formatOitSchedule } from './oitText';
import { formatInstant, formatRecord, type RecordText, type RecordTextContext } from './recordText';

const MAX_LISTED_TITLE_COUNT = 3;

export interface RecordHeading {
  title: string;
  subtitle: string;
  /** Identifies the record in a sentence, without the subtitle. */
  sentenceName: string;
}

function formatSentenceName(
  { recordType }: FamilyRecord,
  { title, typeName }: RecordText,
  childName: string
): string {
  if (recordType === 'allergy' && childName) {
    return t('conflicts.allergyName', { name: childName, title });
  }
  const isTitleSufficient = recordType === 'child' || title === typeName;
  return isTitleSufficient || !title
    ? title || typeName
    : t('conflicts.typedName', { typeName, title });
}

export function formatRecordHeading(
  record: FamilyRecord,
  context: RecordTextContext
): RecordHeading {
  const text = formatRecord(record, context);
  const title = text?.title || text?.typeName || t('conflicts.otherDetails');
  return {
    title,
    subtitle: joinDetails(
      ...[context.childName, text?.typeName, text?.detail].filter(part => part !== title)
    ),
    sentenceName: text ? formatSentenceName(record, text, context.childName) : title,
  };
}

/** Lists the first few of `titles`, and counts the rest. */
export function formatTitleList(titles: string[]): string {
  const distinctTitles = [...new Set(titles)];
  const count = distinctTitles.length - MAX_LISTED_TITLE_COUNT;
  return formatList([
    ...distinctTitles.slice(0, MAX_LISTED_TITLE_COUNT),
    ...(count > 0 ? [t('deletions.moreTitles', { count })] : []),
  ]);
}

function listDuplicateDetails(record: MergeableRecord, dates: DateFormatter): (string | null)[] {
  switch (record.recordType) {
    case 'contact':
      return [record.role, record.phone];
    case 'medicine':
      return [
        record.prescribedDose,
        record.location,
        record.expiry &&
          t('duplicates.records.expiry', { date: formatExpiry(record.expiry, dates) }),
        record.usedAt && t('records.fields.usedAt'),
      ];
    case 'oitPlan':
      return [
        t('duplicates.records.dose', { doseMg: record.doseMg }),
        record.measuredAmount,
        formatOitSchedule(record, dates),
      ];
  }
}

/** Returns the lines by which a parent can tell `record` from a possible duplicate. */
export function formatDuplicateDetails(
  record: MergeableRecord,
  { dates }: RecordTextContext
): string {
  return listDuplicateDetails(record, dates).filter(Boolean).join('\n');
}

/** What one option of a conflict has that the others do not. */
export interface OptionText {
  option: ConflictOption;
  fields: { label: string; value: string }[];
  photoNames: string[];
  savedAt: string;
}

/** Omits the lines that all of `texts` share, such as the unchanged steps of a plan. */
function omitSharedLines(text: string, texts: string[]): string {
  const lineLists = texts.map(otherText => otherText.split('\n'));
  const listOwnLines = (lines: string[]): string[] =>
    lines.filter(line => !lineLists.every(otherLines => otherLines.includes(line)));
  const hasOwnLines = lineLists.every(lines => listOwnLines(lines).length > 0);
  return hasOwnLines ? listOwnLines(text.split('\n')).join('\n') : text;
}

export function formatConflictOptions(
  record: FamilyRecord,
  { options }: FieldConflict,
  context: RecordTextContext
): OptionText[] {
  // Without `conflicts`, a formatter shows only the variant's own value.
  const variants = options.map(option => ({ ...record, ...option.fields, conflicts: undefined }));
  const fieldTexts = variants.map(variant => formatRecord(variant, context)?.fields ?? {});
  const listTexts = (key: ParseKeys): string[] => fieldTexts.map(texts => texts[key] ?? '');
  const keys = [...new Set(fieldTexts.flatMap(Object.keys))] as ParseKeys[];
  const differingKeys = keys.filter(key => new Set(listTexts(key)).size > 1);

  return options.map((option, index) => {
    const fields = differingKeys.map(key => ({
      label: String(t(key)),
      value: omitSharedLines(listTexts(key)[index]!, listTexts(key)) || t('conflicts.blank'),
    }));
    const isPhoto = 'photoNames' in option.fields;
    const photoNames = isPhoto ? variants[index]!.photoNames : [];
    if (fields.length === 0) {
      const versionName = t(index === 0 ? 'conflicts.latestVersion' : 'conflicts.earlierVersion');
      fields.push({
        label: t(isPhoto ? 'records.fields.photos' : 'conflicts.otherDetails'),
        value: isPhoto && photoNames.length === 0 ? t('conflicts.noPhoto') : versionName,
      });
    }
    const time = formatInstant(option.updatedAt, context.dates);
    return { option, fields, photoNames, savedAt: t('conflicts.changedAt', { time }) };
  });
}
