import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';

import { Section } from '../Section';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';
import { PickerButton } from './PickerButton';

/** Edits a sorted list of distinct `HH:mm` times. */
export function TimeListField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
}: FieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useDateFormatter();
  const { field, fieldState } = useController({ control, name });
  const containerRef = useScrollOnFocus(field.ref);
  const times: string[] = field.value;

  return (
    <Section ref={containerRef} title={label}>
      {times.length > 0 && (
        <WrapRow>
          {times.map(time => (
            <ChoiceChip
              key={time}
              role='button'
              icon='close'
              label={formatTimeOfDay(time)}
              aria-label={t('common.removeItem', { name: formatTimeOfDay(time) })}
              onPress={() => field.onChange(times.filter(otherTime => otherTime !== time))}
            />
          ))}
        </WrapRow>
      )}
      <PickerButton
        mode='time'
        label={t('common.addTime')}
        value={null}
        isInvalid={fieldState.invalid}
        onChange={time => field.onChange([...new Set([...times, time])].sort())}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Section>
  );
}
