import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { Section } from '@/components/molecules/Section';
import type { FamilySwap } from '@/domain/recipes/swapForFamily';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

import { UnlistedFoodCard } from './WarningCard';

interface MethodSectionProps {
  swap: FamilySwap;
  hasSwappedLines: boolean;
}

export function MethodSection({ swap, hasSwappedLines }: MethodSectionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Section
      title={t('recipes.result.method')}
      description={hasSwappedLines ? t('recipes.result.methodHint') : undefined}
    >
      {swap.result.method.map(({ text, warnings }, index) => (
        <Row key={index} style={styles.step}>
          <AppText variant='titleLarge' style={[styles.stepNumber, { color: colors.primary }]}>
            {index + 1}
          </AppText>
          <View style={layout.fill}>
            {warnings.length > 0 ? (
              <UnlistedFoodCard text={text} warnings={warnings} profiles={swap.selectedProfiles} />
            ) : (
              <AppText>{text}</AppText>
            )}
          </View>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', paddingTop: spacing.xs },
  stepNumber: { minWidth: spacing.xl },
});
