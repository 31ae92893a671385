import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { ListCard } from '@/components/molecules/ListRow';
import { MEDICINE_ICONS } from '@/components/molecules/medicineIcons';
import { findLastDoses, toDoseSource } from '@/domain/medicines/doses';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatMedicineDose } from '@/presenters/emergencyText';
import { joinDetails } from '@/presenters/formatters';
import { formatMedicineLocation } from '@/presenters/medicinesText';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { MedicineStatusChip } from './MedicineStatusChip';

interface MedicineCardProps {
  medicine: Medicine;
  /** All of the child's medicines. */
  medicines: Medicine[];
  recentDoses?: DoseLog[];
  now: Date;
}

export function MedicineCard({
  medicine,
  medicines,
  recentDoses = [],
  now,
}: MedicineCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useDateFormatter();
  const { id: medicineId, childId, name, kind } = medicine;
  // On an adrenaline device's card, a dose would suggest that this device has been used.
  const lastDose =
    !isAdrenalineDevice(medicine) &&
    findLastDoses(recentDoses, toDoseSource(medicine), now).lastDose;

  return (
    <ListCard
      leading={<IconBadge icon={MEDICINE_ICONS[kind]} />}
      title={name}
      description={joinDetails(
        formatMedicineDose(medicine),
        formatMedicineLocation(medicine, medicines)
      )}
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
