import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { isUnsavedDose } from '@/domain/medicines/adrenalineDoses';
import type { Episode } from '@/hooks/emergency/useEpisodeDoses';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatLoggedDrug } from '@/presenters/medicinesText';
import { saveAdrenalineDose } from '@/store/emergency/adrenalineThunks';

export function UnsavedDoseNotices({ episode }: { episode: Episode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTime } = useDateFormatter();

  return episode.adrenalineDoses
    .filter(isUnsavedDose)
    .filter(dose => dose.status === 'failed')
    .map(dose => (
      <StatusCard
        key={dose.id}
        tone='warning'
        icon='alert-outline'
        title={t('emergency.timer.saveFailed', { time: formatTime(dose.givenAt) })}
        description={t('emergency.timer.saveFailedHint')}
      >
        <ActionButton
          variant='outlined'
          label={t('common.retry')}
          onPress={() => void dispatch(saveAdrenalineDose(dose))}
        />
      </StatusCard>
    ));
}

interface FutureDoseNoticesProps {
  episode: Episode;
  childName: string;
}

export function FutureDoseNotices({ episode, childName: name }: FutureDoseNoticesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();

  return episode.futureDoses.map(({ id, childId, drug, givenAt }) => (
    <StatusCard
      key={id}
      tone='warning'
      icon='clock-alert-outline'
      title={t('common.wrongTime')}
      description={t('emergency.timer.futureDose', {
        name,
        drug: formatLoggedDrug(drug),
        time: formatDateTime(givenAt, episode.now),
      })}
      onPress={() => navigation.navigate('EditDoseLog', { childId, doseLogId: id })}
    />
  ));
}
