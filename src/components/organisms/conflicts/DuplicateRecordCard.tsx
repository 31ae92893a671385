import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { ButtonRow, Column, Grid } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { RecordHeader } from '@/components/molecules/RecordHeader';
import type { DuplicateRecordPair } from '@/domain/sync/duplicateRecords';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecordTextContext } from '@/hooks/useRecordTextContext';
import { useReplaceRouteId } from '@/hooks/useReplaceRouteId';
import { formatDuplicateDetails, formatRecordHeading } from '@/presenters/conflictText';
import { applyDuplicateAnswer } from '@/store/sync/conflictsApi';
import { layout } from '@/styles/layout';

export function DuplicateRecordCard({ pair }: { pair: DuplicateRecordPair }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const replaceRouteId = useReplaceRouteId();
  const [firstRecord, secondRecord] = pair.records;
  const { recordType } = firstRecord;
  const context = useRecordTextContext()(firstRecord);
  const { title } = formatRecordHeading(firstRecord, context);
  const answerAction = useAsyncAction('resolveDuplicateRecords', async (isSame: boolean) => {
    await dispatch(applyDuplicateAnswer({ pairId: pair.id, isSame }));
    if (isSame) {
      replaceRouteId(secondRecord.id, firstRecord.id);
    }
  });

  return (
    <ToneCard gap='md'>
      <RecordHeader
        record={firstRecord}
        title={t(`duplicates.records.${recordType}.question`)}
        subtitle={context.childName}
      />
      <Grid>
        {pair.records.map(record => (
          <ToneCard key={record.id} tone='neutral' style={layout.grow}>
            <Column gap='xs' style={layout.grow}>
              <AppText variant='titleSmall'>{formatRecordHeading(record, context).title}</AppText>
              <AppText variant='bodyMedium'>{formatDuplicateDetails(record, context)}</AppText>
            </Column>
            <Caption>
              {t('duplicates.addedOn', { date: context.dates.formatDate(record.createdAt) })}
            </Caption>
          </ToneCard>
        ))}
      </Grid>
      <Caption>{t(`duplicates.records.${recordType}.hint`)}</Caption>
      <ButtonRow>
        {[true, false].map(isSame => {
          const label = t(isSame ? 'duplicates.records.same' : 'duplicates.records.different');
          return (
            <ActionButton
              key={label}
              variant='outlined'
              label={label}
              aria-label={t('records.actionLabel', { action: label, title })}
              onPress={() => answerAction.run(isSame)}
            />
          );
        })}
      </ButtonRow>
    </ToneCard>
  );
}
