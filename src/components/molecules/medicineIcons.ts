import type { IconName } from '@/components/atomic/AppIcon';
import type { MedicineStatus } from '@/domain/medicines/medicineStatus';
import type { MedicineKind } from '@/schemas/medicine';

export const MEDICINE_ICONS: Record<MedicineKind, IconName> = {
  autoInjector: 'needle',
  nasalSpray: 'spray',
  antihistamine: 'pill',
  inhaler: 'lungs',
  other: 'medication-outline',
};

export const MEDICINE_STATUS_ICONS: Record<MedicineStatus, IconName> = {
  used: 'autorenew',
  expired: 'alert-octagon',
  expiring: 'clock-alert-outline',
  inDate: 'calendar-blank-outline',
  noExpiry: 'calendar-question-outline',
};
