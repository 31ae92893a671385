import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/molecules/HomeTile';
import { useRecordCount } from '@/hooks/useRecords';

export function MedicinesTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count } = useRecordCount({ recordType: 'medicine', childId });

  return (
    <HomeTile
      icon='pill'
      title={t('medicines.title')}
      summary={count === undefined ? undefined : t('medicines.count', { count })}
      onPress={() => navigation.navigate('Medicines', { childId })}
    />
  );
}
