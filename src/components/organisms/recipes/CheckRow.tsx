import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { Column, Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';
import type { Tone } from '@/styles/theme';

interface CheckRowProps {
  tone?: Tone;
  isChecked: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A checkbox that spans its card. The tick is grey, because green would read as a verdict on the food. */
export function CheckRow({
  tone = 'plain',
  isChecked,
  onToggle,
  children,
}: CheckRowProps): ReactNode {
  const { secondaryText } = useAppTheme().tones[tone];
  return (
    <ToneCard
      tone={tone}
      role='checkbox'
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.row}
    >
      <Row gap='md'>
        <AppIcon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={secondaryText}
        />
        <Column gap='xs' style={layout.fill}>
          {children}
        </Column>
      </Row>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: 0, borderWidth: 0, padding: spacing.md },
});
