import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { EmptyState } from '@/components/molecules/EmptyState';
import { DeletedItemCard } from '@/components/organisms/deletions/DeletedItemCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ScreenProps } from '@/screens/routes';
import { acknowledgeDeletions, deletionsApi, eraseDeletion } from '@/store/sync/deletionsApi';

export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { currentData: items, isError, refetch } = deletionsApi.useListDeletedItemsQuery({});
  const [eraseTarget, setEraseTarget] = useState<{ id: string; title: string } | null>(null);
  const eraseAction = useAsyncAction('eraseDeletion', (id: string) => {
    setEraseTarget(null);
    return dispatch(eraseDeletion(id));
  });

  useEffect(() => {
    const ids = items?.filter(item => item.expiresAt === null).map(item => item.id) ?? [];
    if (ids.length > 0) {
      void dispatch(acknowledgeDeletions(ids));
    }
  }, [dispatch, items]);

  return (
    <>
      <ListTemplate
        title={t('deletions.title')}
        result={{ data: items, isError, refetch }}
        header={
          !isError &&
          Boolean(items?.length) && <AppText isSecondary>{t('deletions.description')}</AppText>
        }
        renderItem={item => (
          <DeletedItemCard item={item} onErase={title => setEraseTarget({ id: item.id, title })} />
        )}
        emptyState={
          <EmptyState
            picture={<IconBadge icon='delete-restore' size={112} />}
            title={t('deletions.emptyTitle')}
            description={t('deletions.emptyDescription')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        }
      />
      {eraseTarget && (
        <AppDialog
          title={t('deletions.eraseTitle', { title: eraseTarget.title })}
          description={t('deletions.eraseDescription')}
          action={{
            label: t('deletions.eraseConfirm'),
            isDestructive: true,
            onPress: () => eraseAction.run(eraseTarget.id),
          }}
          onDismiss={() => setEraseTarget(null)}
        />
      )}
    </>
  );
}
