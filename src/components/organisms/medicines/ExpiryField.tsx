import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atomic/Layout';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { getExpiryDate } from '@/domain/medicines/medicineStatus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { formatExpiry } from '@/presenters/medicinesText';
import {
  EXPIRY_PRECISIONS,
  parseExpiry,
  type ExpiryFormValues,
} from '@/schemas/forms/medicineForm';

/** Edits the form's `expiry` as a typed month or a picked day, and shows the parsed date. */
export function ExpiryField<TValues extends { expiry: ExpiryFormValues }, TOutput>({
  control,
}: {
  control: Control<TValues, unknown, TOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const today = toCalendarDate(useNow());
  const values: ExpiryFormValues = useWatch({ control, name: 'expiry' as FieldPath<TValues> });
  const getPath = (name: keyof ExpiryFormValues): FieldPath<TValues> =>
    `expiry.${name}` as FieldPath<TValues>;

  const expiry = parseExpiry(values);
  const summary =
    expiry === null
      ? undefined
      : t(`medicines.fields.${today > getExpiryDate(expiry) ? 'pastExpiry' : 'futureExpiry'}`, {
          date: formatExpiry(expiry, dateFormatter),
        });

  return (
    <Column gap='md'>
      <ChoiceField
        control={control}
        name={getPath('precision')}
        label={t('medicines.fields.expiry')}
        options={EXPIRY_PRECISIONS.map(value => ({
          value,
          label: t(`medicines.fields.precisions.${value}`),
        }))}
      />
      {values.precision === 'month' ? (
        <TextField
          control={control}
          name={getPath('monthText')}
          label={t('medicines.fields.expiryMonth')}
          hint={summary ?? t('medicines.fields.expiryMonthHint')}
          keyboardType='numbers-and-punctuation'
          autoCorrect={false}
        />
      ) : (
        <DateField
          control={control}
          name={getPath('date')}
          label={t('medicines.fields.expiryDate')}
          hint={summary}
          isClearable
        />
      )}
    </Column>
  );
}
