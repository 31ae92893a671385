import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atomic/Layout';
import { isPromptDue } from '@/domain/emergency/adrenalineTimer';
import type { Episode } from '@/hooks/emergency/useEpisodeDoses';
import { ScrollToViewContext, type ViewInstance } from '@/hooks/useScrollOnFocus';
import { formatDrugName, type PlanSource } from '@/presenters/emergencyText';

import { UnsavedDoseNotices } from './DoseNotices';
import { DuplicateDoseQuestion } from './DuplicateDoseQuestion';
import { ElapsedTimer } from './ElapsedTimer';
import { SecondDosePrompt } from './SecondDosePrompt';
import { TimerAdvice } from './TimerAdvice';

interface TimerStatusProps {
  source: PlanSource;
  episode: Episode;
  openReactionId: string | undefined;
}

/** The elapsed time and the next step. It scrolls into view after a dose and when the prompt is due. */
export function TimerStatus({ source, episode, openReactionId }: TimerStatusProps): ReactNode {
  const { t } = useTranslation();
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<ViewInstance>(null);
  const { timer, now, adrenalineDoses } = episode;
  const isDue = timer !== null && isPromptDue(timer, now);
  const hasSecondDose = timer?.promptAt === null;

  const scrollIntoView = useEffectEvent(() => viewRef.current && scrollToView?.(viewRef.current));
  useEffect(() => void scrollIntoView(), [adrenalineDoses.length, isDue]);

  return (
    <Column ref={viewRef} gap='lg'>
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
      {timer && <DuplicateDoseQuestion timer={timer} openReactionId={openReactionId} />}
      {!isDue && <TimerAdvice source={source} hasSecondDose={hasSecondDose} />}
    </Column>
  );
}
