import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { acknowledgeCorruptFiles } from '@/store/sync/syncThunks';

/** One card for each kind of record that is synced but cannot be displayed. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const conflictCount = useAppSelector(({ sync }) => sync.conflictCount);
  const corruptFileCount = useAppSelector(({ sync }) => sync.corruptFileCount);
  const hasIncompatibleFiles = useAppSelector(({ sync }) => sync.incompatibleFileCount > 0);
  const acknowledgeAction = useAsyncAction('acknowledgeCorruptFiles', () =>
    dispatch(acknowledgeCorruptFiles())
  );

  return (
    <>
      {conflictCount > 0 && (
        <StatusCard
          tone='warning'
          icon='compare-horizontal'
          title={t('sync.conflicts.count', { count: conflictCount })}
          description={t('sync.conflicts.description')}
          onPress={() => navigation.navigate('Conflicts')}
        />
      )}
      {corruptFileCount > 0 && (
        <StatusCard
          tone='warning'
          icon='file-alert-outline'
          title={t('sync.corrupt.title', { count: corruptFileCount })}
          description={t('sync.corrupt.description')}
        >
          <ActionButton
            variant='outlined'
            label={t('sync.corrupt.acknowledge')}
            onPress={acknowledgeAction.run}
          />
        </StatusCard>
      )}
      {hasIncompatibleFiles && (
        <StatusCard
          tone='info'
          icon='update'
          title={t('sync.incompatible.title')}
          description={t('sync.incompatible.description')}
        />
      )}
    </>
  );
}
