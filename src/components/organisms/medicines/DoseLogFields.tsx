import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { WrapRow } from '@/components/atomic/Layout';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { CheckboxField } from '@/components/molecules/fields/CheckboxField';
import { DateTimeField } from '@/components/molecules/fields/DateTimeField';
import { TextField } from '@/components/molecules/fields/TextField';
import { MEDICINE_ICONS } from '@/components/molecules/medicineIcons';
import { Section } from '@/components/molecules/Section';
import { ReactionHelpCard } from '@/components/organisms/emergency/ReactionHelpCard';
import { findUsableDevice, isDeviceUseAssumed } from '@/domain/medicines/deviceStock';
import { toDoseSource } from '@/domain/medicines/doses';
import { getMedicineStatus } from '@/domain/medicines/medicineStatus';
import { getFieldValues } from '@/domain/records/fieldValues';
import { useDrugName } from '@/hooks/emergency/usePlan';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { formatMedicineDose } from '@/presenters/emergencyText';
import { formatMedicineOption } from '@/presenters/medicinesText';
import type { DoseLogFormValues } from '@/schemas/forms/doseLogForm';
import type { DoseLog, Medicine } from '@/schemas/medicine';
import { layout } from '@/styles/layout';

import { DoseAmountField } from './DoseAmountField';
import { LastDoseCard } from './LastDoseCard';
import { MedicineStatusChip } from './MedicineStatusChip';

interface DoseLogFieldsProps {
  form: UseFormReturn<DoseLogFormValues, unknown, DoseLogFormValues>;
  childId: string;
  medicines: Medicine[];
  /** Undefined for a new dose. */
  initialDose: DoseLog | undefined;
}

function DrugField({ form, childId, medicines, initialDose }: DoseLogFieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const drug = useDrugName(childId);
  const medicineId = useWatch({ control: form.control, name: 'medicineId' });
  const selectedMedicine = medicines.find(medicine => medicine.id === medicineId);
  const selectedId = selectedMedicine?.id ?? null;
  // The options other than a preselected one would move the last dose out of the first view.
  const [isExpanded, setIsExpanded] = useState(initialDose !== undefined || selectedId === null);
  const [prefilledAmount, setPrefilledAmount] = useState(() =>
    initialDose ? '' : form.getValues('amount')
  );

  function selectMedicine(id: string | null): void {
    if (id === selectedId) {
      return;
    }
    const source = toDoseSource(medicines.find(medicine => medicine.id === id));
    const options = { shouldDirty: true };
    form.setValue('medicineId', source.medicineId, options);
    form.setValue('drug', source.drug, options);
    // An amount that the parent typed or saved is what was given, whichever medicine it was.
    if (['', prefilledAmount].includes(form.getValues('amount'))) {
      form.setValue('amount', source.amount, options);
      setPrefilledAmount(source.amount);
    }
    form.setValue('isAdrenaline', source.isAdrenaline, options);
    form.clearErrors(['drug', 'amount']);
  }

  const medicineOptions = [
    ...medicines.map(medicine => ({
      value: medicine.id,
      label: formatMedicineOption(medicine, medicines),
      icon: MEDICINE_ICONS[medicine.kind],
    })),
    { value: null, label: t('medicines.doseLog.otherMedicine'), icon: 'pencil-outline' as const },
  ];

  return (
    <Section title={t('medicines.doseLog.medicine')}>
      {medicines.length > 0 && (
        <WrapRow>
          <View style={layout.shrink}>
            <ChoiceChips
              label={t('medicines.doseLog.medicine')}
              options={medicineOptions.filter(({ value }) => isExpanded || value === selectedId)}
              value={selectedId}
              onChange={selectMedicine}
            />
          </View>
          {!isExpanded && (
            <ActionButton
              variant='text'
              label={t('medicines.doseLog.changeMedicine')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </WrapRow>
      )}
      {!selectedMedicine && (
        <>
          <TextField
            control={form.control}
            name='drug'
            label={t('medicines.doseLog.drug')}
            autoCorrect={false}
          />
          <CheckboxField
            control={form.control}
            name='isAdrenaline'
            label={t('medicines.doseLog.adrenalineCheckbox', { drug })}
          />
        </>
      )}
      {selectedMedicine &&
        !initialDose &&
        getMedicineStatus(selectedMedicine, now) !== 'inDate' && (
          <MedicineStatusChip medicine={selectedMedicine} now={now} />
        )}
    </Section>
  );
}

function SelectedDrugLastDose({ form, childId }: DoseLogFieldsProps): ReactNode {
  const [medicineId, drug, isAdrenaline] = useWatch({
    control: form.control,
    name: ['medicineId', 'drug', 'isAdrenaline'],
  });
  return <LastDoseCard childId={childId} drugReference={{ medicineId, drug, isAdrenaline }} />;
}

function AdrenalineFields({
  form,
  childId,
  medicines,
  initialDose,
}: DoseLogFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { name } = useChildProfile(childId).child;
  const drug = useDrugName(childId);
  const now = useNow();
  const { control, setValue } = form;
  const [medicineId, isAdrenaline, givenAt] = useWatch({
    control,
    name: ['medicineId', 'isAdrenaline', 'givenAt'],
  });
  const device = findUsableDevice(medicines, medicineId, initialDose);
  const isUseAssumed =
    device !== undefined && isDeviceUseAssumed(device, givenAt, initialDose, now);
  useEffect(
    () => setValue('shouldMarkDeviceUsed', isUseAssumed),
    [setValue, isUseAssumed, medicineId]
  );

  return (
    <>
      {isAdrenaline && !initialDose && (
        <ReactionHelpCard
          childId={childId}
          title={t('medicines.doseLog.adrenalineTitle', { drug })}
          description={t('medicines.doseLog.adrenalineDescription', { name })}
        />
      )}
      {device && (
        <CheckboxField
          control={control}
          name='shouldMarkDeviceUsed'
          label={t('medicines.doseLog.markDeviceUsed')}
          hint={t(
            isUseAssumed
              ? 'medicines.doseLog.markDeviceUsedHint'
              : 'medicines.doseLog.earlierDeviceHint'
          )}
        />
      )}
    </>
  );
}

export function DoseLogFields(props: DoseLogFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = props.form;
  const medicineId = useWatch({ control, name: 'medicineId' });
  const medicine = props.medicines.find(({ id }) => id === medicineId);
  return (
    <>
      <DrugField {...props} />
      <AdrenalineFields {...props} />
      {!props.initialDose && <SelectedDrugLastDose {...props} />}
      <DoseAmountField
        control={control}
        name='amount'
        label={t('medicines.doseLog.amount')}
        hint={
          medicine && getFieldValues(medicine, 'prescribedDose').some(Boolean)
            ? t('medicines.doseLog.prescribedAmountHint', { dose: formatMedicineDose(medicine) })
            : t('medicines.doseLog.amountHint')
        }
      />
      <DateTimeField control={control} name='givenAt' label={t('medicines.doseLog.date')} />
    </>
  );
}
