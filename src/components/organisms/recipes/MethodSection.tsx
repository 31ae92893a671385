import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { Section } from '@/components/molecules/Section';
import type { ChildProfile } from '@/domain/children/childProfile';
import type { AdaptedStep } from '@/domain/recipes/adaptation/adaptSteps';
import { layout } from '@/styles/layout';
import { radius, spacing } from '@/styles/spacing';

import { MarkedText } from './MarkedText';
import { WarningCard } from './WarningCard';

interface MethodSectionProps {
  steps: AdaptedStep[];
  profiles: ChildProfile[];
}

export function MethodSection({ steps, profiles }: MethodSectionProps): ReactNode {
  const { t } = useTranslation();

  function renderText(step: AdaptedStep): ReactNode {
    const { line, segments, warnings } = step;
    if (warnings.length > 0) {
      return <WarningCard text={step} profiles={profiles} isUnlisted={line.warnings.length > 0} />;
    }
    return (
      <MarkedText
        segments={segments}
        variant={line.lineClass === 'stepHeading' ? 'titleMedium' : 'bodyLarge'}
        isSecondary={line.lineClass === 'note'}
        style={line.lineClass === 'step' && styles.stepText}
      />
    );
  }

  return (
    steps.length > 0 && (
      <Section title={t('recipes.result.method')}>
        {steps.map(step => (
          <Row key={step.line.sourceKey} gap='md' style={styles.step}>
            {step.number !== null && (
              <ToneCard tone='primary' padding='none' style={styles.number}>
                <AppText variant='labelLarge'>{step.number}</AppText>
              </ToneCard>
            )}
            <View style={layout.fill}>{renderText(step)}</View>
          </Row>
        ))}
      </Section>
    )
  );
}

const NUMBER_SIZE = 28;

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', paddingTop: spacing.xs },
  // Read at arm's length, from a phone on the worktop.
  stepText: { flexGrow: 1, fontSize: 18, lineHeight: NUMBER_SIZE },
  number: {
    alignItems: 'center',
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: NUMBER_SIZE,
    minWidth: NUMBER_SIZE,
    paddingHorizontal: spacing.xs,
  },
});
