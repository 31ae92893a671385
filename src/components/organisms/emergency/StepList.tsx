import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { PlanSource } from '@/presenters/emergencyText';
import type { StepText } from '@/presenters/planStepText';
import { radius, spacing } from '@/styles/spacing';
import type { Tone } from '@/styles/theme';

import { getLargeTextProps } from './largeText';
import { StepActions } from './StepActions';
import { StepDrawings } from './StepDrawings';

interface StepListProps {
  source: PlanSource;
  steps: StepText[];
  badgeTone: Tone;
  isLarge?: boolean;
}

export function StepList({ source, steps, badgeTone, isLarge }: StepListProps): ReactNode {
  const { fill, text } = useAppTheme().tones[badgeTone];
  const titleProps = getLargeTextProps('title', isLarge);
  const bodyProps = getLargeTextProps('body', isLarge);

  return (
    <Column role='list' gap={isLarge ? 'xl' : 'md'}>
      {steps.map((step, index) => (
        <Row key={index} role='listitem' gap='md' style={styles.step}>
          <View style={[styles.badge, isLarge && styles.largeBadge, { backgroundColor: fill }]}>
            <AppText
              variant='titleSmall'
              allowFontScaling={false}
              style={[bodyProps.style, { color: text }]}
            >
              {index + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant='titleMedium' {...titleProps}>
              {step.title}
            </AppText>
            {step.drawings.length > 1 && <StepDrawings names={step.drawings} />}
            {step.details.map(detail => (
              <AppText key={detail} variant='labelLarge' {...bodyProps}>
                {detail}
              </AppText>
            ))}
            {step.note ? <Caption {...bodyProps}>{step.note}</Caption> : null}
            {step.drawings.length === 1 && <StepDrawings names={step.drawings} />}
            <StepActions step={step} source={source} />
          </View>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  badge: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
  largeBadge: { height: 40, width: 40 },
  text: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs / 2 },
});
