import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { ButtonRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { RecordHeader } from '@/components/molecules/RecordHeader';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { DeletedItem } from '@/domain/sync/deletedItem';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useRecordTextContext } from '@/hooks/useRecordTextContext';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import {
  formatDeletedContents,
  formatDeletedHeading,
  formatRetention,
} from '@/presenters/deletionText';
import { joinDetails } from '@/presenters/formatters';
import { restoreDeletion } from '@/store/sync/deletionsApi';

interface DeletedItemCardProps {
  item: DeletedItem;
  onErase: (title: string) => void;
}

export function DeletedItemCard({ item, onErase }: DeletedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const now = useNow();
  const context = useRecordTextContext()(item);
  const { title, subtitle, sentenceName } = formatDeletedHeading(item, context);
  const contents = formatDeletedContents(item);
  const date = context.dates.formatDate(item.deletedAt);
  const restoreAction = useAsyncAction('restoreDeletion', async () => {
    await dispatch(restoreDeletion(item.id));
    showSnackbar({ text: t('deletions.restored', { title }) });
  });

  return (
    <ToneCard gap='md'>
      <RecordHeader record={item.record} title={title} subtitle={subtitle} />
      {contents !== null && <AppText>{contents}</AppText>}
      {item.unseenCount > 0 && (
        <StatusCard
          tone='warning'
          icon='alert-outline'
          description={t('deletions.unseen', { count: item.unseenCount })}
        />
      )}
      {!item.isRestorable && <AppText>{t('deletions.ownerDeleted')}</AppText>}
      <Caption>
        {joinDetails(t('deletions.deletedOn', { date }), formatRetention(item, now))}
      </Caption>
      <ButtonRow>
        {item.isRestorable && (
          <ActionButton
            variant='tonal'
            icon='restore'
            label={t('deletions.restore')}
            aria-label={t('records.actionLabel', { action: t('deletions.restore'), title })}
            isPending={restoreAction.isPending}
            onPress={restoreAction.run}
          />
        )}
        <ActionButton
          variant='destructive'
          label={t('deletions.erase')}
          aria-label={t('records.actionLabel', { action: t('deletions.erase'), title })}
          onPress={() => onErase(sentenceName)}
        />
      </ButtonRow>
    </ToneCard>
  );
}
