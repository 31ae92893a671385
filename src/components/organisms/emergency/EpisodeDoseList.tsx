import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/molecules/ListRow';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { Section } from '@/components/molecules/Section';
import type { ReactionDraft } from '@/domain/diary/reaction';
import type { AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { useEpisodeDoses } from '@/hooks/emergency/useEpisodeDoses';
import { useRecordAdrenaline } from '@/hooks/emergency/useRecordAdrenaline';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import type { PlanSource } from '@/presenters/emergencyText';
import { undoAdrenalineDose } from '@/store/emergency/adrenalineThunks';

import { AdrenalineDoseCard } from './AdrenalineDoseCard';

interface EpisodeDoseListProps {
  source: PlanSource;
  reactionDraft: ReactionDraft | undefined;
}

export function EpisodeDoseList({ source, reactionDraft }: EpisodeDoseListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const childId = source.profile.child.id;
  const { formatTime } = source.dateFormatter;
  const { adrenalineDoses, otherDoses, result } = useEpisodeDoses(childId);
  const recordAdrenaline = useRecordAdrenaline(childId, reactionDraft);

  const undoAction = useAsyncAction('undoAdrenalineDose', async (dose: AdrenalineDose) => {
    await dispatch(undoAdrenalineDose(dose, reactionDraft?.id));
    // An accidental Undo must not lose the time of the dose.
    showSnackbar({
      text: t('emergency.timer.undone', { time: formatTime(dose.givenAt) }),
      action: {
        label: t('emergency.timer.restore'),
        onPress: () => recordAdrenaline(dose.givenAt, dose),
      },
    });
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
          source={source}
          onUndo={() => undoAction.run(dose)}
        />
      ))}
      {otherDoses.map(({ id, drug, amount, givenAt }) => (
        <ListCard
          key={id}
          title={t('emergency.timer.otherDose', { drug, time: formatTime(givenAt) })}
          description={amount}
        />
      ))}
    </Section>
  );
}
