import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption, Heading } from '@/components/atomic/AppText';
import { ButtonRow, Grid, WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { Conflict } from '@/domain/sync/conflict';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useOptionalChildProfile } from '@/hooks/useFamily';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { formatConflict, type VersionText } from '@/presenters/conflictText';
import { applyResolution } from '@/store/sync/conflictsApi';
import { layout } from '@/styles/layout';
import { radius } from '@/styles/spacing';
import type { Tone } from '@/styles/theme';
import type { ConflictResolution } from '@/sync/resolveConflict';

import { RecordPhoto } from '../photos/RecordPhoto';

interface VersionCardProps {
  title: string;
  tone: Tone;
  version: VersionText;
}

function VersionCard({ title, tone, version }: VersionCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ToneCard tone={tone} style={layout.grow}>
      <AppText variant='titleSmall'>{title}</AppText>
      {version.fields.map(({ label, value }) => (
        <View key={label}>
          <Caption>{label}</Caption>
          <AppText>{value}</AppText>
        </View>
      ))}
      {version.photoNames.length > 0 && (
        <WrapRow>
          {version.photoNames.map((photoName, index) => (
            <RecordPhoto
              key={photoName}
              photoName={photoName}
              label={t('photos.numbered', { number: index + 1 })}
              style={styles.photo}
            />
          ))}
        </WrapRow>
      )}
    </ToneCard>
  );
}

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const childName = useOptionalChildProfile(conflict.losingRecord.childId)?.child.name ?? '';
  const context = { childName, dates: useDateFormatter() };
  const { title, subtitle, note, losingVersion, currentVersion } = formatConflict(
    conflict,
    context
  );
  const isDeletion = conflict.losingRecord.deleted;
  const restoreLabel = t(`sync.conflicts.${isDeletion ? 'deleteAgain' : 'restoreEdit'}`);
  const keepLabel = t('sync.conflicts.keepCurrent');

  const resolveAction = useAsyncAction(
    'resolveConflict',
    async (resolution: ConflictResolution) => {
      await dispatch(applyResolution(conflict, resolution));
      if (resolution === 'restoreEdit') {
        showSnackbar({ text: t(`sync.conflicts.${isDeletion ? 'deletedAgain' : 'restored'}`) });
      }
    }
  );

  return (
    <ToneCard gap='md'>
      <View>
        <Heading>{title}</Heading>
        <Caption>{subtitle}</Caption>
      </View>
      {note !== null && <AppText>{note}</AppText>}
      <Grid>
        {losingVersion && (
          <VersionCard
            title={t('sync.conflicts.losingVersion')}
            tone='info'
            version={losingVersion}
          />
        )}
        {currentVersion && (
          <VersionCard
            title={t('sync.conflicts.currentVersion')}
            tone='neutral'
            version={currentVersion}
          />
        )}
      </Grid>
      <ButtonRow>
        <ActionButton
          variant='tonal'
          label={restoreLabel}
          aria-label={t('sync.conflicts.buttonLabel', { action: restoreLabel, title })}
          onPress={() => resolveAction.run('restoreEdit')}
        />
        <ActionButton
          variant='outlined'
          label={keepLabel}
          aria-label={t('sync.conflicts.buttonLabel', { action: keepLabel, title })}
          onPress={() => resolveAction.run('keepCurrent')}
        />
      </ButtonRow>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.card / 2, height: 56, width: 56 },
});
