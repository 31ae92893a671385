import type { ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { CollapsibleRow } from '@/components/molecules/CollapsibleRow';
import { CheckboxField } from '@/components/molecules/fields/CheckboxField';
import { DateTimeField } from '@/components/molecules/fields/DateTimeField';
import { PickerButton } from '@/components/molecules/fields/PickerButton';
import { TextField } from '@/components/molecules/fields/TextField';
import { getLatestInstantAt } from '@/domain/diary/reaction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatExposure } from '@/presenters/diaryText';
import type { ReactionFields } from '@/schemas/forms/reactionForm';

/** When and how much was eaten, as a row of a `ListGroup`. */
export function ExposureFields({ control }: { control: Control<ReactionFields> }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { value: eatenAt, onChange: setEatenAt } = useController({
    control,
    name: 'eatenAt',
  }).field;
  const { errors } = useFormState({ control, name: ['eatenAt', 'amountEaten'] });
  const [occurredAt, amountEaten, isThroughBreastMilk] = useWatch({
    control,
    name: ['occurredAt', 'amountEaten', 'isThroughBreastMilk'],
  });

  return (
    <CollapsibleRow
      title={t('diary.exposure.title')}
      summary={formatExposure({ occurredAt, eatenAt, amountEaten, isThroughBreastMilk }, dates)}
      hasError={Boolean(errors.eatenAt ?? errors.amountEaten)}
    >
      {eatenAt === null ? (
        <PickerButton
          mode='time'
          label={t('diary.exposure.time')}
          value={null}
          onChange={timeOfDay => setEatenAt(getLatestInstantAt(timeOfDay, occurredAt))}
        />
      ) : (
        <>
          <DateTimeField control={control} name='eatenAt' label={t('diary.exposure.eaten')} />
          <ActionButton
            variant='text'
            label={t('diary.exposure.clearTime')}
            onPress={() => setEatenAt(null)}
          />
        </>
      )}
      <TextField control={control} name='amountEaten' label={t('diary.exposure.amount')} />
      <CheckboxField
        control={control}
        name='isThroughBreastMilk'
        label={t('diary.exposure.breastMilk')}
        hint={t('diary.exposure.breastMilkHint')}
      />
    </CollapsibleRow>
  );
}
