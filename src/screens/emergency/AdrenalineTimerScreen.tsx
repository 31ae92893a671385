import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import { ToneCard } from '@/components/atomic/ToneCard';
import { EmptyState } from '@/components/molecules/EmptyState';
import { QueryView } from '@/components/molecules/QueryView';
import { Section } from '@/components/molecules/Section';
import { ContactCallList } from '@/components/organisms/emergency/ContactCallList';
import { DiaryEntryButton } from '@/components/organisms/emergency/DiaryEntryButton';
import { UnsavedDoseNotices } from '@/components/organisms/emergency/DoseNotices';
import { DuplicateDoseQuestion } from '@/components/organisms/emergency/DuplicateDoseQuestion';
import { ElapsedTimer } from '@/components/organisms/emergency/ElapsedTimer';
import { EmergencyActions } from '@/components/organisms/emergency/EmergencyActions';
import { EpisodeDoseList } from '@/components/organisms/emergency/EpisodeDoseList';
import { ParentCallButtons } from '@/components/organisms/emergency/ParentCallButtons';
import { PlanLoadNotice } from '@/components/organisms/emergency/PlanLoadNotice';
import { SecondDosePrompt } from '@/components/organisms/emergency/SecondDosePrompt';
import { StepList } from '@/components/organisms/emergency/StepList';
import { TimerAdvice } from '@/components/organisms/emergency/TimerAdvice';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { isPromptDue } from '@/domain/emergency/adrenalineTimer';
import { isUnsavedDose } from '@/domain/medicines/adrenalineDoses';
import { useEpisodeDoses } from '@/hooks/emergency/useEpisodeDoses';
import { usePlanSource } from '@/hooks/emergency/usePlan';
import { useWakeLock } from '@/hooks/emergency/useWakeLock';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatDrugName } from '@/presenters/emergencyText';
import { formatPlanSection } from '@/presenters/planSectionText';
import type { ScreenProps } from '@/screens/routes';
import { darkTheme } from '@/styles/theme';

export function AdrenalineTimerScreen({ route }: ScreenProps<'AdrenalineTimer'>): ReactNode {
  const { t } = useTranslation();
  const { animation } = useAppTheme();
  const { childId, reactionDraft } = route.params;
  const { source, result: planResult } = usePlanSource(childId);
  const episode = useEpisodeDoses(childId);
  useWakeLock();

  const { name } = source.profile.child;
  const { timer, now } = episode;
  const isDue = timer !== null && isPromptDue(timer, now);
  const hasSecondDose = timer?.promptAt === null;
  const reactionId = timer && !isUnsavedDose(timer.dose) ? timer.dose.reactionId : null;

  return (
    <ThemeProvider theme={{ ...darkTheme, animation }}>
      <ScreenTemplate
        title={t('emergency.timer.title', { name })}
        footer={<EmergencyActions childId={childId} reactionDraft={reactionDraft} />}
      >
        <UnsavedDoseNotices episode={episode} />
        {timer && (
          <ElapsedTimer
            now={now}
            givenAt={timer.dose.givenAt}
            isPromptDue={isDue}
            caption={t(`emergency.timer.${hasSecondDose ? 'sinceLatest' : 'sinceFirst'}`, {
              drug: formatDrugName(source.plan.template),
            })}
          />
        )}
        {isDue && <SecondDosePrompt dose={timer.dose} now={now} />}
        {timer && <DuplicateDoseQuestion timer={timer} openReactionId={reactionDraft?.id} />}
        {!isDue && <TimerAdvice source={source} hasSecondDose={hasSecondDose} />}
        <ParentCallButtons contacts={source.contacts} />
        {timer ? (
          <EpisodeDoseList source={source} episode={episode} openReactionId={reactionDraft?.id} />
        ) : (
          <QueryView result={episode.result}>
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
        <Section title={t('emergency.timer.allSteps')}>
          <ToneCard>
            <StepList
              source={source}
              steps={formatPlanSection(source, 'severeSteps').steps}
              badgeTone='emergency'
            />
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
