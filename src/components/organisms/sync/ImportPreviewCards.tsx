import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { RecordHeader } from '@/components/molecules/RecordHeader';
import { StatusCard } from '@/components/molecules/StatusCard';
import { parseRecord } from '@/domain/records/parseRecord';
import {
  countOwnedRecords,
  type ImportChange,
  type ImportPreview,
  type OneSidedDeletion,
} from '@/domain/sync/importPreview';
import { useRecordTextContext } from '@/hooks/useRecordTextContext';
import { formatRecordHeading } from '@/presenters/conflictText';
import { formatDeletedContents } from '@/presenters/deletionText';
import { formatFieldChanges } from '@/presenters/importText';
import type { RecordTextContext } from '@/presenters/recordText';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { FamilyRecord } from '@/schemas/records';

interface PreviewText {
  context: RecordTextContext;
  header: { record: FamilyRecord | null; title: string; subtitle: string };
}

function usePreviewText(storedRecord: StoredRecord, { childNames }: ImportPreview): PreviewText {
  const { t } = useTranslation();
  const { childId } = storedRecord;
  const context = useRecordTextContext()({ childId, deletedChildName: childNames.get(childId) });
  const record = parseRecord(storedRecord);
  const { title, subtitle } = record
    ? formatRecordHeading(record, context)
    : { title: t('backup.review.unreadable'), subtitle: context.childName };
  return { context, header: { record, title, subtitle } };
}

interface ImportChangeCardProps {
  preview: ImportPreview;
  change: ImportChange;
}

export function ImportChangeCard({ preview, change }: ImportChangeCardProps): ReactNode {
  const { t } = useTranslation();
  const { context, header } = usePreviewText(change.current, preview);
  const { childName: name } = usePreviewText(change.merged, preview).context;
  const fields = formatFieldChanges(change, context);
  const isMoved = change.merged.childId !== change.current.childId;

  return (
    <ToneCard gap='md'>
      <RecordHeader {...header} />
      {fields.map(({ label, value, previousValue }) => (
        <View key={label}>
          <Caption>{label}</Caption>
          <AppText variant='titleSmall'>{value}</AppText>
          {previousValue !== null && (
            <Caption>{t('backup.review.previousValue', { value: previousValue })}</Caption>
          )}
        </View>
      ))}
      {isMoved && <AppText>{t('backup.review.moved', { name })}</AppText>}
      {change.hasConflict && (
        <StatusCard
          tone='warning'
          icon='compare-horizontal'
          description={t('backup.review.conflict')}
        />
      )}
      {fields.length === 0 && !isMoved && !change.hasConflict && (
        <Caption>{t('backup.review.otherDetails')}</Caption>
      )}
    </ToneCard>
  );
}

interface ImportDeletionCardProps {
  preview: ImportPreview;
  side: 'deletedInBackup' | 'deletedOnDevice';
  deletion: OneSidedDeletion;
  removedIds: ReadonlySet<string>;
  isKept: boolean;
  onChange: (isKept: boolean) => void;
}

export function ImportDeletionCard({
  preview,
  side,
  deletion,
  removedIds,
  isKept,
  onChange,
}: ImportDeletionCardProps): ReactNode {
  const { t } = useTranslation();
  const { header } = usePreviewText(deletion.record, preview);
  const contents = formatDeletedContents({ ownedCounts: countOwnedRecords(deletion, removedIds) });

  return (
    <ToneCard gap='md'>
      <RecordHeader {...header} />
      {contents !== null && <AppText>{contents}</AppText>}
      <ChoiceChips
        label={header.title}
        options={[
          { value: true, label: t(`backup.review.${side}.keep`) },
          { value: false, label: t(`backup.review.${side}.discard`) },
        ]}
        value={isKept}
        onChange={onChange}
      />
    </ToneCard>
  );
}
