import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { LastDoseCard } from '@/components/organisms/medicines/LastDoseCard';
import { MarkUsedButton, MedicineActions } from '@/components/organisms/medicines/MedicineActions';
import { MedicineDetails } from '@/components/organisms/medicines/MedicineDetails';
import { MedicineHeading } from '@/components/organisms/medicines/MedicineHeading';
import { MedicineStatusCard } from '@/components/organisms/medicines/MedicineStatusCard';
import { OtherDeviceList } from '@/components/organisms/medicines/OtherDeviceList';
import { RecentDoseList } from '@/components/organisms/medicines/RecentDoseList';
import { ExpiryBackupCard } from '@/components/organisms/reminders/ExpiryBackupCard';
import { ReminderNotice } from '@/components/organisms/reminders/ReminderNotice';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { toDoseSource } from '@/domain/medicines/doses';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { useMedicine } from '@/hooks/medicines/useMedicines';
import { useChildProfile } from '@/hooks/useFamily';
import type { ScreenProps } from '@/screens/routes';

export function MedicineScreen({ navigation, route }: ScreenProps<'Medicine'>): ReactNode {
  const { t } = useTranslation();
  const { childId, medicineId } = route.params;
  const { child } = useChildProfile(childId);
  const medicineResult = useMedicine(medicineId);
  const title = t('medicines.detailTitle', { name: child.name });
  const openEditor = (): void => navigation.navigate('EditMedicine', { childId, medicineId });

  return (
    <QueryScreen title={title} result={medicineResult}>
      {medicine => (
        <ScreenTemplate
          title={title}
          actions={
            <IconAction icon='pencil-outline' label={t('medicines.edit')} onPress={openEditor} />
          }
          footer={<MedicineActions medicine={medicine} />}
        >
          <MedicineHeading medicine={medicine} />
          <MedicineStatusCard medicine={medicine} onAddExpiry={openEditor} />
          {!isAdrenalineDevice(medicine) && (
            <LastDoseCard childId={childId} drugReference={toDoseSource(medicine)} />
          )}
          <MedicineDetails medicine={medicine} />
          <ReminderNotice />
          {isAdrenalineDevice(medicine) && <ExpiryBackupCard device={medicine} />}
          {medicine.usedAt === null && <MarkUsedButton medicine={medicine} />}
          {isAdrenalineDevice(medicine) ? (
            <OtherDeviceList device={medicine} />
          ) : (
            <RecentDoseList medicine={medicine} />
          )}
        </ScreenTemplate>
      )}
    </QueryScreen>
  );
}
