import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/molecules/EmptyState';
import { Section } from '@/components/molecules/Section';
import { DuplicateRecordNotice } from '@/components/organisms/conflicts/DuplicateRecordNotice';
import { ExpiryBackupPrompt } from '@/components/organisms/reminders/ExpiryBackupCard';
import { ReminderNotice } from '@/components/organisms/reminders/ReminderNotice';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { groupMedicinesByKind } from '@/domain/medicines/groupMedicines';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useRecentDoses } from '@/hooks/medicines/useRecentDoses';
import { combineResults } from '@/hooks/queryResult';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/styles/spacing';

import { MedicineCard } from './MedicineCard';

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
    medicines: useMedicines({ childId }),
    recentDoses: useRecentDoses(childId),
  });
  const recentDoses = result.data?.recentDoses ?? [];

  return (
    <ListTemplate
      {...templateProps}
      result={{ ...result, data: result.data && groupMedicinesByKind(result.data.medicines) }}
      header={
        result.data && (
          <>
            <DuplicateRecordNotice records={result.data.medicines} />
            <ExpiryBackupPrompt childId={childId} />
            <ReminderNotice />
          </>
        )
      }
      renderItem={({ id: kind, medicines }) => (
        <View style={styles.section}>
          <Section title={t(`medicines.kindHeadings.${kind}`)}>
            {medicines.map(medicine => (
              <MedicineCard
                key={medicine.id}
                medicine={medicine}
                medicines={result.data?.medicines ?? []}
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
