import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListRow } from '@/components/molecules/ListRow';
import { useEmergencyNumber } from '@/hooks/emergency/useEmergencyNumber';
import { useSetting } from '@/hooks/useSettings';

export function EmergencyNumberRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const number = useEmergencyNumber();
  const confirmedNumber = useSetting('emergencyNumber');

  return (
    <ListRow
      title={t('emergency.number.title')}
      description={confirmedNumber ?? t('emergency.number.unconfirmed', { number })}
      leading={<IconBadge icon='phone-outline' />}
      onPress={() => navigation.navigate('EditEmergencyNumber')}
    />
  );
}
