import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';

import type { ChoiceProps } from './ChoiceChips';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const { colors } = useAppTheme();
  return isSelected ? (
    <AppIcon name='radiobox-marked' color={colors.primary} />
  ) : (
    <AppIcon name='radiobox-blank' color={colors.outline} />
  );
}

/** A single choice among options that each need a description. */
export function ChoiceCards<TValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<TValue>): ReactNode {
  return (
    <Column role='radiogroup' aria-label={label}>
      {options.map(option => (
        <ToneCard
          key={String(option.value)}
          role='radio'
          aria-checked={option.value === value}
          isOutlined={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <Row gap='md'>
            <RadioIndicator isSelected={option.value === value} />
            <View style={layout.fill}>
              <AppText variant='titleMedium'>{option.label}</AppText>
              {option.description ? <Caption>{option.description}</Caption> : null}
            </View>
          </Row>
        </ToneCard>
      ))}
    </Column>
  );
}
