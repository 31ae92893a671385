import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { getAvailableDevices } from '@/domain/medicines/deviceStock';
import { getFieldValues } from '@/domain/records/fieldValues';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { joinDetails } from '@/presenters/formatters';
import type { MedicineFormFields, MedicineFormValues } from '@/schemas/forms/medicineForm';
import type { Medicine } from '@/schemas/medicine';

interface DeviceCopyButtonsProps {
  form: UseFormReturn<MedicineFormValues, unknown, MedicineFormFields>;
  childId: string;
}

/** Offers to copy the kind, name and dose of each of the child's devices. */
export function DeviceCopyButtons({
  form: { setValue },
  childId,
}: DeviceCopyButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { data: medicines = [] } = useMedicines({ childId });
  const devicesByLabel = new Map(
    getAvailableDevices(medicines)
      // A copy of a disputed dose would look undisputed.
      .filter(device => getFieldValues(device, 'prescribedDose').length === 1)
      .map(device => [joinDetails(device.name, device.prescribedDose), device])
  );

  function copyDevice({ kind, name, prescribedDose }: Medicine): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('kind', kind, options);
    setValue('name', name, options);
    setValue('prescribedDose', prescribedDose, options);
  }

  return [...devicesByLabel].map(([label, device]) => (
    <ActionButton
      key={label}
      variant='tonal'
      icon='content-copy'
      label={t('medicines.copyDevice', { device: label })}
      onPress={() => copyDevice(device)}
    />
  ));
}
