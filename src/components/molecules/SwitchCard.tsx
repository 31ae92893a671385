import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET } from '@/styles/spacing';

interface SwitchCardProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Used in place of Paper's `Switch`, which is under 48 dp and is not announced with its label. */
export function SwitchCard({ label, hint, isOn, onChange }: SwitchCardProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ToneCard role='switch' aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row gap='md'>
        <View style={layout.fill}>
          <AppText variant='titleMedium'>{label}</AppText>
          <Caption>{hint}</Caption>
        </View>
        <AppIcon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
          color={isOn ? colors.primary : colors.outline}
          size={MIN_TOUCH_TARGET}
        />
      </Row>
    </ToneCard>
  );
}
