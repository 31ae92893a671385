import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoubleTapExemption } from '@/components/atomic/DoubleTapGuard';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { ReactionDraft } from '@/domain/diary/reaction';
import { useEpisodeDoses } from '@/hooks/emergency/useEpisodeDoses';
import { usePlanTemplate } from '@/hooks/emergency/usePlan';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { formatDrugName } from '@/presenters/emergencyText';
import type { Child } from '@/schemas/child';

const REFRESH_INTERVAL_MS = 5000;

interface AdrenalineBannerProps {
  child: Child;
  reactionDraft?: ReactionDraft;
}

function DoseBanner({
  child,
  reactionDraft,
  givenAt,
}: AdrenalineBannerProps & { givenAt: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatRelativeTime } = useDateFormatter();
  const time = formatTime(givenAt);
  const drug = formatDrugName(usePlanTemplate(child.id));
  const relativeTime = formatRelativeTime(givenAt, useNow(REFRESH_INTERVAL_MS));

  return (
    <DoubleTapExemption kind='emergency'>
      <StatusCard
        tone='danger'
        icon='timer-outline'
        title={t('emergency.timer.bannerTitle', { name: child.name, drug, time })}
        description={t('emergency.timer.bannerDescription', { relativeTime })}
        onPress={() => navigation.navigate('AdrenalineTimer', { childId: child.id, reactionDraft })}
      />
    </DoubleTapExemption>
  );
}

/** Links to the timer while `child` has a recent adrenaline dose. */
export function AdrenalineBanner(props: AdrenalineBannerProps): ReactNode {
  const latestDose = useEpisodeDoses(props.child.id).adrenalineDoses.at(-1);
  return latestDose && <DoseBanner {...props} givenAt={latestDose.givenAt} />;
}
