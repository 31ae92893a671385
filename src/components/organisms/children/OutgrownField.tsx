import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { DateField } from '@/components/molecules/fields/DateField';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { AllergyFields, AllergyFormValues } from '@/schemas/forms/allergyForm';

interface OutgrownFieldProps {
  control: Control<AllergyFormValues, unknown, AllergyFields[]>;
  foodName: string;
  today: string;
}

export function OutgrownField({ control, foodName: name, today }: OutgrownFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: outgrownDate, onChange } = useController({ control, name: 'outgrownDate' }).field;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmOutgrown(): void {
    setIsConfirming(false);
    onChange(today);
  }

  if (outgrownDate !== null) {
    return (
      <StatusCard
        tone='info'
        icon='history'
        title={t('allergies.outgrown.title')}
        description={t('allergies.outgrown.description', { name })}
      >
        <DateField control={control} name='outgrownDate' label={t('allergies.outgrown.date')} />
        <ActionButton
          variant='outlined'
          label={t('allergies.outgrown.restore', { name })}
          onPress={() => onChange(null)}
        />
      </StatusCard>
    );
  }
  return (
    <>
      <ActionButton
        variant='outlined'
        icon='history'
        label={t('allergies.outgrown.mark')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AppDialog
          title={t('allergies.outgrown.confirmTitle', { name })}
          description={t('allergies.outgrown.confirmDescription')}
          action={{
            label: t('allergies.outgrown.confirm'),
            isDestructive: true,
            onPress: confirmOutgrown,
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
