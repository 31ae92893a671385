import type { ReactNode } from 'react';

import type { IconName } from '@/components/atomic/AppIcon';
import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';

export interface ChoiceOption<TValue> {
  value: TValue;
  label: string;
  icon?: IconName;
  description?: string;
}

export interface ChoiceProps<TValue> {
  label: string;
  options: ChoiceOption<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
}

/** A single choice among short labels. */
export function ChoiceChips<TValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<TValue>): ReactNode {
  return (
    <WrapRow role='radiogroup' aria-label={label}>
      {options.map(option => (
        <ChoiceChip
          key={String(option.value)}
          role='radio'
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </WrapRow>
  );
}
