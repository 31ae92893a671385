import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoubleTapExemption } from '@/components/atomic/DoubleTapGuard';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { ReactionDraft } from '@/domain/diary/reaction';
import { isPromptDue, type AdrenalineTimer } from '@/domain/emergency/adrenalineTimer';
import { useEpisodeDoses } from '@/hooks/emergency/useEpisodeDoses';
import { useDrugName } from '@/hooks/emergency/usePlan';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Child } from '@/schemas/child';

import { FutureDoseNotices, UnsavedDoseNotices } from './DoseNotices';
import { DuplicateDoseQuestion } from './DuplicateDoseQuestion';
import { SecondDosePrompt } from './SecondDosePrompt';

interface AdrenalineBannerProps {
  child: Child;
  reactionDraft?: ReactionDraft;
}

interface TimerLinkProps extends AdrenalineBannerProps {
  timer: AdrenalineTimer;
  now: Date;
}

function TimerLink({ child, reactionDraft, timer, now }: TimerLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatRelativeTime } = useDateFormatter();
  const { id: childId, name } = child;
  const { givenAt } = timer.dose;
  const drug = useDrugName(childId);
  const title = t('emergency.timer.bannerTitle', { name, drug, time: formatTime(givenAt) });
  const openTimer = (): void => navigation.navigate('AdrenalineTimer', { childId, reactionDraft });

  return (
    <DoubleTapExemption kind='emergency'>
      {isPromptDue(timer, now) ? (
        <SecondDosePrompt dose={timer.dose} now={now} link={{ title, onPress: openTimer }} />
      ) : (
        <StatusCard
          tone='danger'
          icon='timer-outline'
          title={title}
          description={t('emergency.timer.bannerDescription', {
            relativeTime: formatRelativeTime(givenAt, now),
          })}
          onPress={openTimer}
        />
      )}
    </DoubleTapExemption>
  );
}

/** Shows the state of the timer, and links to it, while `child` has a recent adrenaline dose. */
export function AdrenalineBanner(props: AdrenalineBannerProps): ReactNode {
  const episode = useEpisodeDoses(props.child.id);
  const { timer, now } = episode;
  return (
    <>
      {timer && <TimerLink {...props} timer={timer} now={now} />}
      <UnsavedDoseNotices episode={episode} />
      {timer && <DuplicateDoseQuestion timer={timer} openReactionId={props.reactionDraft?.id} />}
      <FutureDoseNotices episode={episode} childName={props.child.name} />
    </>
  );
}
