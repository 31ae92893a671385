import type { ReactNode } from 'react';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';

import type { ChoiceOption } from './ChoiceChips';

interface CheckboxChipsProps {
  label: string;
  options: ChoiceOption<string>[];
  /** Values that are not among `options` are kept, so several groups can share a field. */
  values: string[];
  onChange: (values: string[]) => void;
}

/** A multiple choice among short labels. */
export function CheckboxChips({ label, options, values, onChange }: CheckboxChipsProps): ReactNode {
  function toggleValue(value: string): void {
    onChange(values.includes(value) ? values.filter(other => other !== value) : [...values, value]);
  }

  return (
    <WrapRow role='group' aria-label={label}>
      {options.map(option => (
        <ChoiceChip
          key={option.value}
          role='checkbox'
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </WrapRow>
  );
}
