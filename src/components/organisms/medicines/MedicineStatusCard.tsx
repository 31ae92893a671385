import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { MEDICINE_STATUS_ICONS } from '@/components/molecules/medicineIcons';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getDeviceDoseQuery } from '@/database/queries/medicineStock';
import { getStatusSeverity } from '@/domain/medicines/medicineAlerts';
import { getMedicineCategory, getMedicineStatus } from '@/domain/medicines/medicineStatus';
import { buildRestock } from '@/domain/medicines/stockChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import { formatMedicineStatus } from '@/presenters/medicinesText';
import type { Medicine } from '@/schemas/medicine';

interface MedicineStatusCardProps {
  medicine: Medicine;
  onAddExpiry: () => void;
}

export function MedicineStatusCard({ medicine, onAddExpiry }: MedicineStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const now = useNow();
  const status = getMedicineStatus(medicine, now);
  const category = getMedicineCategory(medicine);
  const { data: deviceDoses } = useRecords(getDeviceDoseQuery(medicine));
  const writeAction = useAsyncAction('markMedicineUnused', useWriteWithUndo());

  function markUnused(): void {
    writeAction.run({
      ...buildRestock(medicine, deviceDoses ?? []),
      text: t(`medicines.stock.${category}.markedUnused`, { name: medicine.name }),
    });
  }

  return (
    <StatusCard
      tone={getStatusSeverity(medicine, status) ?? 'neutral'}
      icon={MEDICINE_STATUS_ICONS[status]}
      title={formatMedicineStatus(medicine, now, dateFormatter)}
      description={status === 'inDate' ? undefined : t(`medicines.advice.${category}.${status}`)}
    >
      {status === 'noExpiry' && (
        <ActionButton
          variant='outlined'
          label={t('medicines.details.addExpiry')}
          onPress={onAddExpiry}
        />
      )}
      {status === 'used' && deviceDoses && (
        <ActionButton
          variant='outlined'
          label={t(`medicines.stock.${category}.markUnused`)}
          onPress={markUnused}
        />
      )}
    </StatusCard>
  );
}
