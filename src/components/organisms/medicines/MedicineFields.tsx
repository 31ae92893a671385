import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { TimeListField } from '@/components/molecules/fields/TimeListField';
import { MEDICINE_ICONS } from '@/components/molecules/medicineIcons';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import type { MedicineFormFields, MedicineFormValues } from '@/schemas/forms/medicineForm';
import { MEDICINE_KINDS } from '@/schemas/medicine';

import { DoseAmountField } from './DoseAmountField';
import { ExpiryField } from './ExpiryField';

interface MedicineFieldsProps {
  control: Control<MedicineFormValues, unknown, MedicineFormFields>;
}

function DailyTimesField({ control }: MedicineFieldsProps): ReactNode {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });
  if (kind !== null && isAdrenalineDevice({ kind })) {
    return null;
  }
  return (
    <TimeListField
      control={control}
      name='dailyTimes'
      label={t('medicines.fields.dailyTimes')}
      hint={t('medicines.fields.dailyTimesHint')}
    />
  );
}

export function MedicineFields({ control }: MedicineFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        control={control}
        name='kind'
        label={t('medicines.fields.kind')}
        hint={t('medicines.fields.kindHint')}
        options={MEDICINE_KINDS.map(value => ({
          value,
          label: t(`medicines.kinds.${value}`),
          icon: MEDICINE_ICONS[value],
        }))}
      />
      <TextField
        control={control}
        name='name'
        label={t('medicines.fields.name')}
        autoCorrect={false}
      />
      <DoseAmountField
        control={control}
        name='prescribedDose'
        label={t('medicines.fields.prescribedDose')}
        hint={t('medicines.fields.prescribedDoseHint')}
      />
      <TextField control={control} name='location' label={t('medicines.fields.location')} />
      <ExpiryField control={control} />
      <TextField
        control={control}
        name='remindDaysBefore'
        label={t('medicines.fields.remindDaysBefore')}
        hint={t('medicines.fields.remindDaysBeforeHint')}
        inputMode='numeric'
      />
      <DailyTimesField control={control} />
    </>
  );
}
