import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { useNow } from '@/hooks/useNow';
import { usePagedRecords } from '@/hooks/useRecords';

import { DoseLogCard } from './DoseLogCard';
import type { MedicineListProps } from './MedicineList';

export function DoseLogList({ childId, ...templateProps }: MedicineListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const result = usePagedRecords({ recordType: 'doseLog', childId, order: 'descending' });

  return (
    <ListTemplate
      {...templateProps}
      result={result}
      renderItem={dose => <DoseLogCard dose={dose} now={now} />}
      emptyState={
        <EmptyState
          picture='spoon'
          title={t('medicines.doseLog.empty.title')}
          description={t('medicines.doseLog.empty.description')}
        />
      }
      addButton={{
        label: t('medicines.doseLog.add'),
        onPress: () => navigation.navigate('EditDoseLog', { childId }),
      }}
    />
  );
}
