import { set } from 'date-fns/set';
import type { ReactNode } from 'react';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

import type { DateTimePickerProps } from '@/services/core';

const LOCALE = 'en-GB';

export function FakeDateTimePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  // At module level, this would add the library's evaluation to start-up.
  registerTranslation(LOCALE, enGB);
  const modalProps = { visible: true, locale: LOCALE, label: title, onDismiss };

  return mode === 'date' ? (
    <DatePickerModal
      {...modalProps}
      mode='single'
      saveLabel='Done'
      startYear={1990}
      endYear={2100}
      date={initialValue}
      onConfirm={({ date }) => onConfirm(date ?? initialValue)}
    />
  ) : (
    <TimePickerModal
      {...modalProps}
      use24HourClock
      defaultInputType='keyboard'
      confirmLabel='Done'
      hours={initialValue.getHours()}
      minutes={initialValue.getMinutes()}
      onConfirm={time => onConfirm(set(initialValue, time))}
    />
  );
}
