import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { getSectionIds, type SectionId } from '@/domain/emergency/planSections';
import { getFieldValues } from '@/domain/records/fieldValues';
import type { QueryResult } from '@/hooks/queryResult';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatDisputedText, type PlanSource } from '@/presenters/emergencyText';
import { formatPlanSection } from '@/presenters/planSectionText';
import { spacing } from '@/styles/spacing';
import { isolateText } from '@/translations/isolateText';

import { getLargeTextProps, MAX_LARGE_TEXT_SCALE } from './largeText';
import { PlanLoadNotice } from './PlanLoadNotice';
import { StepList } from './StepList';

interface LayoutOptions {
  isLarge?: boolean;
  /** Starts with the anaphylaxis steps, above their signs, whatever the child's kinds of reaction. */
  areStepsFirst?: boolean;
}

interface SectionCardProps extends LayoutOptions {
  source: PlanSource;
  id: SectionId;
}

function SectionCard({ source, id, isLarge, areStepsFirst }: SectionCardProps): ReactNode {
  const { colors } = useAppTheme();
  const section = formatPlanSection(source, id);
  const { isUrgent } = section;
  const bodyProps = getLargeTextProps('body', isLarge);
  const steps = (
    <View style={styles.steps}>
      <StepList
        source={source}
        steps={section.steps}
        badgeTone={isUrgent ? 'emergency' : 'warning'}
        isLarge={isLarge}
      />
    </View>
  );

  return (
    <ToneCard
      padding='none'
      gap='none'
      style={isUrgent && [styles.urgentCard, { borderColor: colors.emergency }]}
    >
      {areStepsFirst && steps}
      <ToneCard tone={isUrgent ? 'danger' : 'warning'} gap='xs' style={styles.band}>
        <Heading
          variant={isLarge ? 'headlineLarge' : 'headlineSmall'}
          maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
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
      {section.warnings.length > 0 && (
        <ToneCard tone='neutral' gap='xs' style={styles.band}>
          {section.warnings.map(warning => (
            <AppText key={warning} variant='titleSmall' {...bodyProps}>
              {warning}
            </AppText>
          ))}
        </ToneCard>
      )}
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
  const { t } = useTranslation();
  const doctorInstructions = formatDisputedText(getFieldValues(source.plan, 'doctorInstructions'));
  const sectionIds = getSectionIds(source);
  const firstId = (areStepsFirst ? undefined : sectionIds[0]) ?? 'severeSteps';

  return (
    <>
      <SectionCard source={source} id={firstId} isLarge={isLarge} areStepsFirst={areStepsFirst} />
      <PlanLoadNotice childName={source.profile.child.name} result={result} />
      {sectionIds
        .filter(id => id !== firstId)
        .map(id => (
          <SectionCard key={id} source={source} id={id} isLarge={isLarge} />
        ))}
      {doctorInstructions !== '' && (
        <ToneCard tone='info' gap='xs'>
          <Heading>{t('plan.doctorInstructions')}</Heading>
          <AppText {...getLargeTextProps('body', isLarge)}>
            {isolateText(doctorInstructions)}
          </AppText>
        </ToneCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  urgentCard: { borderWidth: 2 },
  band: { borderRadius: 0 },
  steps: { padding: spacing.md },
});
