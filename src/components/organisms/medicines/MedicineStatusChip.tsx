import type { ReactNode } from 'react';

import { StatusChip } from '@/components/atomic/StatusChip';
import { getStatusSeverity } from '@/domain/medicines/medicineAlerts';
import { getMedicineStatus } from '@/domain/medicines/medicineStatus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Medicine } from '@/schemas/medicine';
import { formatMedicineStatus } from '@/translations/medicineText';

import { MEDICINE_STATUS_ICONS } from './medicineIcons';

interface MedicineStatusChipProps {
  medicine: Medicine;
  now: Date;
}

export function MedicineStatusChip({ medicine, now }: MedicineStatusChipProps): ReactNode {
  const dateFormatter = useDateFormatter();
  const status = getMedicineStatus(medicine, now);
  return (
    <StatusChip
      tone={getStatusSeverity(medicine, status) ?? 'neutral'}
      icon={MEDICINE_STATUS_ICONS[status]}
      label={formatMedicineStatus(medicine, now, dateFormatter)}
    />
  );
}
