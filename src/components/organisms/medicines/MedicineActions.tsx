import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import {
  getMedicineCategory,
  getMedicineStatus,
  isAdrenalineDevice,
} from '@/domain/medicines/medicineStatus';
import { buildUndoableUpdate } from '@/domain/records/undoableUpdate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import type { Medicine } from '@/schemas/medicine';

export function MarkUsedButton({ medicine }: { medicine: Medicine }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const category = getMedicineCategory(medicine);
  const writeAction = useAsyncAction('markMedicineUsed', useWriteWithUndo());

  function markUsed(): void {
    writeAction.run({
      ...buildUndoableUpdate(medicine, { usedAt: clock.getNow().toISOString() }),
      text: t(`medicines.stock.${category}.markedUsed`, { name: medicine.name }),
    });
  }

  return (
    <ActionButton
      variant='outlined'
      icon='package-variant-remove'
      label={t(`medicines.stock.${category}.markUsed`)}
      onPress={markUsed}
    />
  );
}

export function MedicineActions({ medicine }: { medicine: Medicine }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getMedicineStatus(medicine, useNow());
  const routeParams = { childId: medicine.childId, medicineId: medicine.id };
  const isReplacePrimary =
    isAdrenalineDevice(medicine) || status === 'used' || status === 'expired';

  return (
    <ButtonRow>
      <ActionButton
        variant={isReplacePrimary ? 'primary' : 'outlined'}
        icon='autorenew'
        label={t('medicines.replacement.open')}
        onPress={() => navigation.navigate('ReplaceMedicine', routeParams)}
      />
      <ActionButton
        variant={isReplacePrimary ? 'outlined' : 'primary'}
        icon='plus'
        label={t('medicines.doseLog.add')}
        onPress={() => navigation.navigate('EditDoseLog', routeParams)}
      />
    </ButtonRow>
  );
}
