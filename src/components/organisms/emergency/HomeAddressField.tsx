import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Column } from '@/components/atomic/Layout';
import type { FieldProps } from '@/components/molecules/fields/fieldProps';
import { TextField } from '@/components/molecules/fields/TextField';
import { useRecords } from '@/hooks/useRecords';

/** While the field is empty, offers each address on the family's plans. */
export function HomeAddressField<TValues extends FieldValues, TOutput>({
  control,
  name,
}: Pick<FieldProps<TValues, TOutput>, 'control' | 'name'>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const { data: plans = [] } = useRecords({ recordType: 'actionPlan' });
  const addresses = new Set(plans.map(plan => plan.homeAddress).filter(Boolean));

  return (
    <Column>
      <TextField
        control={control}
        name={name}
        label={t('emergency.editor.homeAddress')}
        hint={t('emergency.editor.homeAddressHint')}
        autoComplete='street-address'
      />
      {value === '' &&
        [...addresses].map(address => (
          <ActionButton
            key={address}
            variant='tonal'
            icon='content-copy'
            label={t('emergency.editor.useAddress', { address })}
            onPress={() => onChange(address)}
          />
        ))}
    </Column>
  );
}
