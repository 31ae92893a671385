import type { ReactNode } from 'react';

import { StatusChip } from '@/components/atomic/StatusChip';
import {
  getMedicineStatus,
  isAdrenalineDevice,
  type MedicineStatus,
} from '@/domain/medicines/medicineStatus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Medicine } from '@/schemas/medicine';
import type { Tone } from '@/styles/theme';
import { formatMedicineStatus } from '@/translations/medicineText';

import { MEDICINE_STATUS_ICONS } from './medicineIcons';

const STATUS_TONES: Record<MedicineStatus, { adrenaline: Tone; other: Tone }> = {
  used: { adrenaline: 'danger', other: 'neutral' },
  expired: { adrenaline: 'danger', other: 'warning' },
  expiring: { adrenaline: 'warning', other: 'info' },
  inDate: { adrenaline: 'neutral', other: 'neutral' },
  noExpiry: { adrenaline: 'warning', other: 'info' },
};

export function getStatusTone(medicine: Medicine, status: MedicineStatus): Tone {
  return STATUS_TONES[status][isAdrenalineDevice(medicine) ? 'adrenaline' : 'other'];
}

interface MedicineStatusChipProps {
  medicine: Medicine;
  now: Date;
}

export function MedicineStatusChip({ medicine, now }: MedicineStatusChipProps): ReactNode {
  const dateFormatter = useDateFormatter();
  const status = getMedicineStatus(medicine, now);
  return (
    <StatusChip
      tone={getStatusTone(medicine, status)}
      icon={MEDICINE_STATUS_ICONS[status]}
      label={formatMedicineStatus(medicine, now, dateFormatter)}
    />
  );
}
