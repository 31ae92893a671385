import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListCard } from '@/components/molecules/ListRow';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { usePagedRecords, useRecords } from '@/hooks/useRecords';
import type { DoseLog, Medicine, MedicineKind } from '@/schemas/medicine';
import { joinDetails } from '@/translations/formatters';
import { formatDose } from '@/translations/medicineText';

import { MEDICINE_ICONS } from './medicineIcons';
import type { MedicineListProps } from './MedicineList';

function getDoseKind(dose: DoseLog, medicines: Medicine[] | undefined): MedicineKind {
  const medicine = medicines?.find(({ id }) => id === dose.medicineId);
  return medicine?.kind ?? (dose.isAdrenaline ? 'autoInjector' : 'other');
}

export function DoseLogList({ childId, ...templateProps }: MedicineListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const now = useNow();
  const result = usePagedRecords({ recordType: 'doseLog', childId, order: 'descending' });
  const { data: medicines } = useRecords({ recordType: 'medicine', childId });

  return (
    <ListTemplate
      {...templateProps}
      result={result}
      renderItem={dose => (
        <ListCard
          leading={
            <IconBadge
              icon={MEDICINE_ICONS[getDoseKind(dose, medicines)]}
              tone={dose.isAdrenaline ? 'danger' : 'primary'}
            />
          }
          title={formatDose(dose)}
          description={joinDetails(
            formatDateTime(dose.givenAt, now),
            dose.reactionId !== null && t('medicines.doseLog.duringReaction')
          )}
          onPress={() => navigation.navigate('EditDoseLog', { childId, doseLogId: dose.id })}
        />
      )}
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
