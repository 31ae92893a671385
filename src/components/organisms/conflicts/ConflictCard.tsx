import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { ButtonRow, Column, Grid } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { RecordHeader } from '@/components/molecules/RecordHeader';
import { DELETION_UNIT_KEY } from '@/domain/records/mergeUnits';
import { buildDelete } from '@/domain/records/recordChanges';
import type { DisputedRecord } from '@/domain/sync/conflicts';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecordTextContext } from '@/hooks/useRecordTextContext';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import {
  formatConflictOptions,
  formatRecordHeading,
  type OptionText,
} from '@/presenters/conflictText';
import { applyResolution } from '@/store/sync/conflictsApi';
import { layout } from '@/styles/layout';
import { radius } from '@/styles/spacing';

import { RecordPhoto } from '../photos/RecordPhoto';

interface OptionCardProps {
  title: string;
  text: OptionText;
  onKeep: () => void;
}

function OptionCard({ title, text, onKeep }: OptionCardProps): ReactNode {
  const { t } = useTranslation();
  const value = text.fields.map(field => `${field.label}, ${field.value}`).join('; ');
  return (
    <ToneCard tone='neutral' style={layout.grow}>
      <Column style={layout.grow}>
        {text.fields.map(field => (
          <View key={field.label}>
            <Caption>{field.label}</Caption>
            <AppText variant='titleSmall'>{field.value}</AppText>
          </View>
        ))}
        {text.photoNames.map(photoName => (
          <RecordPhoto key={photoName} photoName={photoName} label={value} style={styles.photo} />
        ))}
      </Column>
      <Caption>{text.savedAt}</Caption>
      <ActionButton
        variant='outlined'
        label={t('conflicts.keep')}
        aria-label={t('conflicts.keepLabel', { title, value })}
        onPress={onKeep}
      />
    </ToneCard>
  );
}

interface DeletionChoiceProps {
  title: string;
  recordId: string;
  onKeep: () => void;
}

function DeletionChoice({ title, recordId, onKeep }: DeletionChoiceProps): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const deleteAction = useAsyncAction('repeatDeletion', async () => {
    await writeRecords([buildDelete(recordId)]);
    showSnackbar({ text: t('conflicts.deletion.deleted') });
  });
  const keepLabel = t('conflicts.deletion.keep');
  const deleteLabel = t('conflicts.deletion.delete');

  return (
    <Column>
      <AppText>{t('conflicts.deletion.description')}</AppText>
      <ButtonRow>
        <ActionButton
          variant='tonal'
          label={keepLabel}
          aria-label={t('records.actionLabel', { action: keepLabel, title })}
          onPress={onKeep}
        />
        <ActionButton
          variant='destructive'
          label={deleteLabel}
          aria-label={t('records.actionLabel', { action: deleteLabel, title })}
          onPress={deleteAction.run}
        />
      </ButtonRow>
    </Column>
  );
}

export function ConflictCard({ dispute }: { dispute: DisputedRecord }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { record, recordIds, conflicts, referencedRecords } = dispute;
  const context = { ...useRecordTextContext()(record), referencedRecords };
  const { title, subtitle } = formatRecordHeading(record, context);
  const resolveAction = useAsyncAction('resolveConflict', (unitKey: string, fields: object) =>
    dispatch(applyResolution({ recordIds, unitKey, fields }))
  );

  return (
    <ToneCard gap='md'>
      <RecordHeader record={record} title={title} subtitle={subtitle} />
      {conflicts.map(conflict =>
        conflict.unitKey === DELETION_UNIT_KEY ? (
          <DeletionChoice
            key={conflict.unitKey}
            title={title}
            recordId={record.id}
            onKeep={() => resolveAction.run(conflict.unitKey, {})}
          />
        ) : (
          <Grid key={conflict.unitKey}>
            {formatConflictOptions(record, conflict, context).map(text => (
              <OptionCard
                key={text.option.changeTag}
                title={title}
                text={text}
                onKeep={() => resolveAction.run(conflict.unitKey, text.option.fields)}
              />
            ))}
          </Grid>
        )
      )}
      {record.recordType === 'allergy' && <Caption>{t('conflicts.allergyNote')}</Caption>}
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.card / 2, height: 88, width: 88 },
});
