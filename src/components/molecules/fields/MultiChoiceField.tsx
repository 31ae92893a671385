import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Caption, Heading } from '@/components/atomic/AppText';
import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { Column, WrapRow } from '@/components/atomic/Layout';
import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';

import type { ChoiceOption } from '../ChoiceChips';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';

interface MultiChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  /** Selected values that are not among `options` are kept, so several groups can share a field. */
  options: ChoiceOption<string>[];
  /** Shows `label` as a caption, for a group inside a section. */
  isSubgroup?: boolean;
}

export function MultiChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  options,
  isSubgroup,
}: MultiChoiceFieldProps<TValues, TOutput>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const containerRef = useScrollOnFocus(field.ref);
  const selectedValues: string[] = field.value;
  const Label = isSubgroup ? Caption : Heading;

  function toggleValue(value: string): void {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter(selectedValue => selectedValue !== value)
        : [...selectedValues, value]
    );
  }

  return (
    <Column ref={containerRef}>
      <Label>{label}</Label>
      <WrapRow role='group' aria-label={label}>
        {options.map(option => (
          <ChoiceChip
            key={option.value}
            role='checkbox'
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </WrapRow>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}
