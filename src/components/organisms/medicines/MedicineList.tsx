import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListCard } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { ReminderNotice } from '@/components/organisms/reminders/ReminderNotice';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { isDoseOfMedicine } from '@/domain/medicines/doses';
import { groupMedicinesByKind } from '@/domain/medicines/groupMedicines';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { useRecentDoses } from '@/hooks/medicines/useRecentDoses';
import { combineResults } from '@/hooks/queryResult';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { DoseLog, Medicine } from '@/schemas/medicine';
import { spacing } from '@/styles/spacing';
import { joinDetails } from '@/translations/formatters';

import { MEDICINE_ICONS } from './medicineIcons';
import { MedicineStatusChip } from './MedicineStatusChip';

interface MedicineCardProps {
  medicine: Medicine;
  recentDoses: DoseLog[];
  now: Date;
}

function MedicineCard({ medicine, recentDoses, now }: MedicineCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useDateFormatter();
  const { id: medicineId, childId, name, kind, prescribedDose, location } = medicine;
  // On an adrenaline device's card, a dose would suggest that this device has been used.
  const lastDose =
    !isAdrenalineDevice(medicine) && recentDoses.find(dose => isDoseOfMedicine(dose, medicine));

  return (
    <ListCard
      leading={<IconBadge icon={MEDICINE_ICONS[kind]} />}
      title={name}
      description={joinDetails(prescribedDose, location)}
      onPress={() => navigation.navigate('Medicine', { childId, medicineId })}
    >
      {lastDose && (
        <Caption>
          {t('medicines.doseLog.lastDose', {
            relativeTime: formatRelativeTime(lastDose.givenAt, now),
          })}
        </Caption>
      )}
      <MedicineStatusChip medicine={medicine} now={now} />
    </ListCard>
  );
}

export interface MedicineListProps {
  childId: string;
  title: string;
  toolbar: ReactNode;
}

export function MedicineList({ childId, ...templateProps }: MedicineListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const result = combineResults({
    medicines: useRecords({ recordType: 'medicine', childId }),
    recentDoses: useRecentDoses(childId),
  });
  const recentDoses = result.data?.recentDoses ?? [];

  return (
    <ListTemplate
      {...templateProps}
      result={{ ...result, data: result.data && groupMedicinesByKind(result.data.medicines) }}
      header={result.data && <ReminderNotice />}
      renderItem={({ id: kind, medicines }) => (
        <View style={styles.section}>
          <Section title={t(`medicines.kindHeadings.${kind}`)}>
            {medicines.map(medicine => (
              <MedicineCard
                key={medicine.id}
                medicine={medicine}
                recentDoses={recentDoses}
                now={now}
              />
            ))}
          </Section>
        </View>
      )}
      emptyState={
        <EmptyState
          picture='medicines'
          title={t('medicines.empty.title')}
          description={t('medicines.empty.description')}
        />
      }
      addButton={{
        label: t('medicines.add'),
        onPress: () => navigation.navigate('EditMedicine', { childId }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.xs },
});
