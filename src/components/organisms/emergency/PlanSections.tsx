import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { QueryResult } from '@/hooks/queryResult';
import { useAppTheme } from '@/hooks/useAppTheme';
import {
  formatPlanSection,
  formatPlanWarnings,
  type PlanSource,
  type SectionText,
} from '@/presenters/emergencyText';
import { spacing } from '@/styles/spacing';

import { largeText, MAX_LARGE_TEXT_SCALE } from './largeText';
import { PlanLoadNotice } from './PlanLoadNotice';
import { StepList } from './StepList';

interface LayoutOptions {
  isLarge?: boolean;
  /** Renders the steps for a severe reaction above its signs. */
  areStepsFirst?: boolean;
}

interface SectionCardProps extends LayoutOptions {
  section: SectionText;
  isSevere?: boolean;
}

function SectionCard({ section, isSevere, isLarge, areStepsFirst }: SectionCardProps): ReactNode {
  const { colors } = useAppTheme();
  const maxFontSizeMultiplier = isLarge ? MAX_LARGE_TEXT_SCALE : undefined;
  const bodyProps = { maxFontSizeMultiplier, style: isLarge && largeText.body };
  const steps = (
    <View style={styles.steps}>
      <StepList
        steps={section.steps}
        badgeTone={isSevere ? 'emergency' : 'warning'}
        isLarge={isLarge}
      />
    </View>
  );

  return (
    <ToneCard
      padding='none'
      gap='none'
      style={isSevere && [styles.severeCard, { borderColor: colors.emergency }]}
    >
      {areStepsFirst && steps}
      <ToneCard tone={isSevere ? 'danger' : 'warning'} gap='xs' style={styles.signs}>
        <Heading
          variant={isLarge ? 'headlineLarge' : 'headlineSmall'}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {section.title}
        </Heading>
        {section.signs.map(({ label, text }) => (
          <AppText key={label} variant='bodyMedium' {...bodyProps}>
            <AppText variant='labelLarge' {...bodyProps}>
              {label}
            </AppText>{' '}
            {text}
          </AppText>
        ))}
      </ToneCard>
      {!areStepsFirst && steps}
    </ToneCard>
  );
}

interface PlanSectionsProps extends LayoutOptions {
  source: PlanSource;
  result: QueryResult<unknown>;
}

/** The signs and steps of a plan. They render whether or not the records in `source` have loaded. */
export function PlanSections({
  source,
  result,
  isLarge,
  areStepsFirst,
}: PlanSectionsProps): ReactNode {
  return (
    <>
      <SectionCard
        isSevere
        section={formatPlanSection(source, 'severeSteps')}
        isLarge={isLarge}
        areStepsFirst={areStepsFirst}
      />
      <PlanLoadNotice childName={source.profile.child.name} result={result} />
      <ToneCard tone='neutral' gap='xs'>
        {formatPlanWarnings(source.plan.template).map(warning => (
          <AppText key={warning} variant='titleSmall' style={isLarge && largeText.body}>
            {warning}
          </AppText>
        ))}
      </ToneCard>
      <SectionCard section={formatPlanSection(source, 'mildSteps')} isLarge={isLarge} />
    </>
  );
}

const styles = StyleSheet.create({
  severeCard: { borderWidth: 2 },
  signs: { borderRadius: 0 },
  steps: { padding: spacing.md },
});
