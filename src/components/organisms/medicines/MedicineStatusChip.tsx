import type { ReactNode } from 'react';

import { StatusChip } from '@/components/atomic/StatusChip';
import { MEDICINE_STATUS_ICONS } from '@/components/molecules/medicineIcons';
import { getStatusSeverity } from '@/domain/medicines/medicineAlerts';
import { getMedicineStatus } from '@/domain/medicines/medicineStatus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatMedicineStatus } from '@/presenters/medicinesText';
import type { Medicine } from '@/schemas/medicine';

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
