import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import { ToneCard } from '@/components/atomic/ToneCard';
import { EmptyState } from '@/components/molecules/EmptyState';
import { QueryView } from '@/components/molecules/QueryView';
import { Section } from '@/components/molecules/Section';
import { ContactCallList } from '@/components/organisms/emergency/ContactCallList';
import { DiaryEntryButton } from '@/components/organisms/emergency/DiaryEntryButton';
import { EmergencyActions } from '@/components/organisms/emergency/EmergencyActions';
import { EpisodeDoseList } from '@/components/organisms/emergency/EpisodeDoseList';
import { ParentCallButtons } from '@/components/organisms/emergency/ParentCallButtons';
import { PlanLoadNotice } from '@/components/organisms/emergency/PlanLoadNotice';
import { StepList } from '@/components/organisms/emergency/StepList';
import { TimerStatus } from '@/components/organisms/emergency/TimerStatus';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { isUnsavedDose } from '@/domain/medicines/adrenalineDoses';
import { useEpisodeDoses } from '@/hooks/emergency/useEpisodeDoses';
import { usePlanSource } from '@/hooks/emergency/usePlan';
import { useWakeLock } from '@/hooks/emergency/useWakeLock';
import { useAppTheme } from '@/hooks/useAppTheme';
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
  const { timer } = episode;
  const reactionId = timer && !isUnsavedDose(timer.dose) ? timer.dose.reactionId : null;

  return (
    <ThemeProvider theme={{ ...darkTheme, animation }}>
      <ScreenTemplate
        title={t('emergency.timer.title', { name })}
        footer={<EmergencyActions childId={childId} reactionDraft={reactionDraft} />}
      >
        <TimerStatus source={source} episode={episode} openReactionId={reactionDraft?.id} />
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
