import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { acknowledgeMissingPhotos, acknowledgeMissingRecords } from '@/store/sync/syncThunks';

export function MissingRecordsNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const allergyCount = useAppSelector(({ sync }) => sync.missingAllergyCount);
  const otherCount = useAppSelector(({ sync }) => sync.missingRecordCount) - allergyCount;
  const corruptCount = useAppSelector(({ sync }) => sync.corruptFileCount);
  const unverifiedCount = useAppSelector(({ sync }) => sync.unverifiedListCount);
  const acknowledgeAction = useAsyncAction('acknowledgeMissingRecords', () =>
    dispatch(acknowledgeMissingRecords())
  );
  const titles = [
    allergyCount > 0 && t('sync.missingRecords.allergyTitle', { count: allergyCount }),
    otherCount > 0 && t('sync.missingRecords.recordTitle', { count: otherCount }),
    corruptCount > 0 && t('sync.missingRecords.corruptTitle', { count: corruptCount }),
    unverifiedCount > 0 && t('sync.missingRecords.unverifiedTitle', { count: unverifiedCount }),
  ].filter(Boolean);
  const isOnlyUnverified = unverifiedCount > 0 && titles.length === 1;

  return (
    titles.length > 0 && (
      <StatusCard
        tone='warning'
        icon='file-alert-outline'
        title={titles.join('\n')}
        description={t(
          isOnlyUnverified
            ? 'sync.missingRecords.unverifiedDescription'
            : 'sync.missingRecords.description'
        )}
      >
        <ActionButton
          variant='outlined'
          label={t('sync.missingRecords.acknowledge')}
          onPress={acknowledgeAction.run}
        />
      </StatusCard>
    )
  );
}

export function MissingPhotosNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(({ sync }) => sync.missingPhotoCount);
  const acknowledgeAction = useAsyncAction('acknowledgeMissingPhotos', () =>
    dispatch(acknowledgeMissingPhotos())
  );

  return (
    count > 0 && (
      <StatusCard
        tone='info'
        icon='image-off-outline'
        title={t('sync.missingPhotos.title', { count })}
        description={t('sync.missingPhotos.description', { count })}
      >
        <ActionButton
          variant='outlined'
          label={t('sync.missingPhotos.acknowledge', { count })}
          onPress={acknowledgeAction.run}
        />
      </StatusCard>
    )
  );
}
