import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { RadioIndicator } from '@/components/molecules/ChoiceCards';
import { useAppTheme } from '@/hooks/useAppTheme';
import { insertNonBreakingSpaces } from '@/presenters/recipesLineText';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

export interface SelectionProps {
  isSelected: boolean;
  onSelect: () => void;
}

interface ChoiceRowProps extends SelectionProps {
  title: string;
  'aria-label'?: string;
  children?: ReactNode;
}

/** One radio of a line's card. */
export function ChoiceRow({
  title,
  isSelected,
  onSelect,
  children,
  ...accessibilityProps
}: ChoiceRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role='radio'
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={isSelected && { backgroundColor: `${colors.primaryContainer}55` }}
      {...accessibilityProps}
    >
      <Row gap='md' style={styles.row}>
        <RadioIndicator isSelected={isSelected} />
        <Column gap='xs' style={layout.fill}>
          <AppText variant='titleMedium'>{insertNonBreakingSpaces(title)}</AppText>
          {children}
        </Column>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', minHeight: MIN_TOUCH_TARGET, padding: spacing.md },
});
