import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/molecules/Section';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useNow } from '@/hooks/useNow';
import type { Medicine } from '@/schemas/medicine';

import { MedicineCard } from './MedicineCard';

/** Shows what the child still has when `device` is used or expired. */
export function OtherDeviceList({ device }: { device: Medicine }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { data: medicines = [] } = useMedicines({ childId: device.childId });
  const otherDevices = medicines.filter(
    medicine => isAdrenalineDevice(medicine) && medicine.id !== device.id
  );

  return (
    otherDevices.length > 0 && (
      <Section title={t('medicines.details.otherDevices')}>
        {otherDevices.map(medicine => (
          <MedicineCard key={medicine.id} medicine={medicine} medicines={medicines} now={now} />
        ))}
      </Section>
    )
  );
}
