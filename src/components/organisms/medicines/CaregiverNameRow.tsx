import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListRow } from '@/components/molecules/ListRow';
import { useSetting } from '@/hooks/useSettings';

export function CaregiverNameRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caregiverName = useSetting('caregiverName');
  return (
    <ListRow
      title={t('medicines.caregiver.title')}
      description={caregiverName || t('medicines.caregiver.unset')}
      leading={<IconBadge icon='account-outline' />}
      onPress={() => navigation.navigate('EditCaregiverName')}
    />
  );
}
