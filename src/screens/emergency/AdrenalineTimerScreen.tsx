import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import { AppText, Heading } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { EmptyState } from '@/components/molecules/EmptyState';
import { QueryView } from '@/components/molecules/QueryView';
import { Section } from '@/components/molecules/Section';
import { ContactCallList } from '@/components/organisms/emergency/ContactCallList';
import { DiaryEntryButton } from '@/components/organisms/emergency/DiaryEntryButton';
import { ElapsedTimer } from '@/components/organisms/emergency/ElapsedTimer';
import { EmergencyActions } from '@/components/organisms/emergency/EmergencyActions';
import { EpisodeDoseList } from '@/components/organisms/emergency/EpisodeDoseList';
import { largeText, MAX_LARGE_TEXT_SCALE } from '@/components/organisms/emergency/largeText';
import { PlanHeader } from '@/components/organisms/emergency/PlanHeader';
import { PlanLoadNotice } from '@/components/organisms/emergency/PlanLoadNotice';
import { StepList } from '@/components/organisms/emergency/StepList';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { isUnsavedDose } from '@/domain/medicines/adrenalineDoses';
import { useEpisodeDoses } from '@/hooks/emergency/useEpisodeDoses';
import { usePlanSource } from '@/hooks/emergency/usePlan';
import { useWakeLock } from '@/hooks/emergency/useWakeLock';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatDrugName, formatPlanSection } from '@/presenters/emergencyText';
import type { ScreenProps } from '@/screens/routes';
import { layout } from '@/styles/layout';
import { darkTheme } from '@/styles/theme';

const HEADING_PROPS = {
  variant: 'headlineSmall',
  maxFontSizeMultiplier: MAX_LARGE_TEXT_SCALE,
} as const;

export function AdrenalineTimerScreen({ route }: ScreenProps<'AdrenalineTimer'>): ReactNode {
  const { t } = useTranslation();
  const { animation } = useAppTheme();
  const { childId, reactionDraft } = route.params;
  const { source, result: planResult } = usePlanSource(childId);
  const { adrenalineDoses, result: dosesResult } = useEpisodeDoses(childId);
  useWakeLock();

  const { name } = source.profile.child;
  const { steps } = formatPlanSection(source, 'severeSteps');
  const callStep = steps.find(step => step.key === 'emergencyCall');
  const positionStep = steps.find(step => step.key === 'position');
  const secondDoseStep = steps.find(step => step.key === 'secondDose');
  const hasSecondDose = adrenalineDoses.length > 1;
  const latestDose = adrenalineDoses.at(-1);
  const reactionId = latestDose && !isUnsavedDose(latestDose) ? latestDose.reactionId : null;

  return (
    <ThemeProvider theme={{ ...darkTheme, animation }}>
      <ScreenTemplate
        title={t('emergency.timer.title', { name })}
        footer={<EmergencyActions isProminent childId={childId} reactionDraft={reactionDraft} />}
      >
        <Column gap='xs'>
          <Heading
            {...HEADING_PROPS}
            style={[layout.centeredText, { color: darkTheme.colors.error }]}
          >
            {callStep?.title}
          </Heading>
          <Heading {...HEADING_PROPS} style={layout.centeredText}>
            {positionStep?.title}
          </Heading>
          <AppText variant='bodyMedium' style={layout.centeredText}>
            {positionStep?.note}
          </AppText>
        </Column>
        {latestDose ? (
          <>
            <ElapsedTimer
              key={latestDose.id}
              givenAt={latestDose.givenAt}
              caption={t(`emergency.timer.${hasSecondDose ? 'sinceLatest' : 'sinceFirst'}`, {
                drug: formatDrugName(source.plan.template),
              })}
            />
            <AppText
              variant='titleMedium'
              maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
              style={[largeText.body, layout.centeredText]}
            >
              {hasSecondDose
                ? t('emergency.timer.afterSecondDose', { number: source.emergencyNumber })
                : secondDoseStep?.title}
            </AppText>
            <EpisodeDoseList source={source} reactionDraft={reactionDraft} />
          </>
        ) : (
          <QueryView result={dosesResult}>
            {() => (
              <EmptyState
                picture='medicines'
                title={t('emergency.timer.emptyTitle')}
                description={t('emergency.timer.emptyDescription')}
              />
            )}
          </QueryView>
        )}
        <PlanLoadNotice childName={name} result={planResult} />
        <ToneCard>
          <PlanHeader source={source} />
        </ToneCard>
        <Section title={t('emergency.timer.allSteps')}>
          <ToneCard>
            <StepList steps={steps} badgeTone='emergency' />
          </ToneCard>
        </Section>
        <ContactCallList contacts={source.contacts} />
        {reactionId !== null && (
          <DiaryEntryButton
            childId={childId}
            reactionId={reactionId}
            isFormOpen={reactionDraft?.id === reactionId}
          />
        )}
      </ScreenTemplate>
    </ThemeProvider>
  );
}
