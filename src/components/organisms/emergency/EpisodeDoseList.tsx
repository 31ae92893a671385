import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToneCard } from '@/components/atomic/ToneCard';
import { ListCard } from '@/components/molecules/ListRow';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { Section } from '@/components/molecules/Section';
import { WrongTimeChip } from '@/components/molecules/WrongTimeChip';
import type { AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import type { Episode } from '@/hooks/emergency/useEpisodeDoses';
import { useUndoAdrenaline } from '@/hooks/emergency/useUndoAdrenaline';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecord } from '@/hooks/useRecords';
import type { PlanSource } from '@/presenters/emergencyText';
import { formatLoggedAmount } from '@/presenters/medicinesText';

import { AdrenalineDoseCard } from './AdrenalineDoseCard';
import { FutureDoseNotices } from './DoseNotices';
import { PlanHeader } from './PlanHeader';

function EatenFoodCard({ reactionId }: { reactionId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { data: reaction } = useRecord('reaction', reactionId);
  if (!reaction?.food) {
    return null;
  }
  const { food, eatenAt, amountEaten } = reaction;
  const title = eatenAt
    ? t('emergency.timer.foodWithTime', { food, time: formatTime(eatenAt) })
    : t('emergency.timer.food', { food });
  return <ListCard title={title} description={amountEaten} />;
}

interface EpisodeDoseListProps {
  source: PlanSource;
  episode: Episode;
  openReactionId: string | undefined;
}

export function EpisodeDoseList({
  source,
  episode,
  openReactionId,
}: EpisodeDoseListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = source.dateFormatter;
  const { adrenalineDoses, otherDoses, timer, now, result } = episode;
  const undoDose = useUndoAdrenaline(openReactionId);
  const undoAction = useAsyncAction('undoAdrenalineDose', async (dose: AdrenalineDose) => {
    await undoDose(dose);
    if (adrenalineDoses.length === 1) {
      navigation.goBack();
    }
  });

  return (
    <Section title={t('emergency.timer.paramedics')}>
      <PartialResultNotice title={t('medicines.doseLog.loadFailed')} result={result} />
      {adrenalineDoses.map((dose, index) => (
        <AdrenalineDoseCard
          key={dose.id}
          dose={dose}
          doseNumber={index + 1}
          isPossibleDuplicate={timer?.possibleDuplicates.includes(dose) ?? false}
          source={source}
          onUndo={() => undoAction.run(dose)}
        />
      ))}
      <FutureDoseNotices episode={episode} childName={source.profile.child.name} />
      {otherDoses.map(({ id, drug, givenAt, ...dose }) => (
        <ListCard
          key={id}
          title={t('emergency.timer.otherDose', { drug, time: formatTime(givenAt) })}
          description={formatLoggedAmount(dose)}
        >
          <WrongTimeChip instant={givenAt} now={now} />
        </ListCard>
      ))}
      {timer?.dose.reactionId ? <EatenFoodCard reactionId={timer.dose.reactionId} /> : null}
      <ToneCard>
        <PlanHeader source={source} />
      </ToneCard>
    </Section>
  );
}
