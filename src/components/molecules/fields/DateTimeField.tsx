import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Grid } from '@/components/atomic/Layout';
import { parseCalendarDate, toCalendarDate, toTimeOfDay } from '@/domain/dates/calendarDate';
import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';

import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';
import { PickerButton } from './PickerButton';

/** Edits a UTC instant as a local date and time. */
export function DateTimeField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
}: FieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const containerRef = useScrollOnFocus(field.ref);
  const instant = new Date(field.value);
  const calendarDate = toCalendarDate(instant);
  const timeOfDay = toTimeOfDay(instant);

  return (
    <Column ref={containerRef} gap='xs'>
      <Grid>
        <PickerButton
          mode='date'
          label={label}
          value={calendarDate}
          isInvalid={fieldState.invalid}
          onChange={date => field.onChange(parseCalendarDate(date, timeOfDay).toISOString())}
        />
        <PickerButton
          mode='time'
          label={t('common.time')}
          value={timeOfDay}
          isInvalid={fieldState.invalid}
          onChange={time => field.onChange(parseCalendarDate(calendarDate, time).toISOString())}
        />
      </Grid>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}
