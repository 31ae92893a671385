import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Heading } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Column } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { Section } from '@/components/molecules/Section';
import { MoveDoseButton } from '@/components/organisms/diary/MoveDoseButton';
import { MoveEntryButton } from '@/components/organisms/diary/MoveEntryButton';
import { ReactionChips } from '@/components/organisms/diary/ReactionChips';
import { ReactionDoses } from '@/components/organisms/diary/ReactionDoses';
import { SourceLink } from '@/components/organisms/diary/SourceLink';
import { SuspectQuestions } from '@/components/organisms/diary/SuspectQuestions';
import { UnlinkedDoses } from '@/components/organisms/diary/UnlinkedDoses';
import { PhotoGallery } from '@/components/organisms/photos/PhotoGallery';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { isReactionIncomplete } from '@/domain/diary/reaction';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import {
  formatExposure,
  formatReactionTime,
  formatReactionTitle,
  formatSymptoms,
} from '@/presenters/diaryText';
import type { Reaction } from '@/schemas/reaction';
import type { ScreenProps } from '@/screens/routes';

function ReactionDetails({ title, reaction }: { title: string; reaction: Reaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { id: reactionId, childId, notes, outcome, photoNames, source } = reaction;
  const dates = useDateFormatter();
  const now = useNow();
  const exposure = formatExposure(reaction, dates);
  const symptoms = [formatSymptoms(reaction), notes].filter(Boolean).join('\n');
  const deleteAction = useAsyncAction('deleteReaction', async () => {
    await deleteWithUndo(reactionId, t('diary.deleted'));
    navigation.goBack();
  });

  return (
    <ScreenTemplate
      title={title}
      actions={
        <IconAction icon='trash-can-outline' label={t('diary.delete')} onPress={deleteAction.run} />
      }
      footer={
        <ActionButton
          icon='pencil-outline'
          label={t(isReactionIncomplete(reaction) ? 'diary.finish' : 'diary.edit')}
          onPress={() => navigation.navigate('EditReaction', { childId, reactionId })}
        />
      }
    >
      <Column>
        <Column gap='none'>
          <Heading variant='headlineMedium'>{formatReactionTitle(reaction)}</Heading>
          <AppText isSecondary>{formatReactionTime(reaction, dates, now)}</AppText>
        </Column>
        <ReactionChips reaction={reaction} />
      </Column>
      <SuspectQuestions reaction={reaction} />
      <ToneCard gap='lg' padding='lg'>
        <Section title={t('diary.symptomsTitle')}>
          <AppText>{symptoms || t('diary.notRecorded')}</AppText>
        </Section>
        {exposure ? (
          <Section title={t('diary.exposure.title')}>
            <AppText>{exposure}</AppText>
          </Section>
        ) : null}
        <Section title={t('diary.outcome')}>
          <AppText>{outcome || t('diary.notRecorded')}</AppText>
        </Section>
      </ToneCard>
      {source && <SourceLink source={source} />}
      <Section title={t('diary.doses.title')}>
        <ReactionDoses
          childId={childId}
          reactionId={reactionId}
          emptyText={t('diary.doses.none')}
          renderAction={dose => (
            <MoveDoseButton dose={dose} now={now} onEntryDeleted={navigation.goBack} />
          )}
        />
        <UnlinkedDoses reaction={reaction} />
      </Section>
      <PhotoGallery title={t('diary.photos')} photoNames={photoNames} childId={childId} />
      <MoveEntryButton reaction={reaction} />
    </ScreenTemplate>
  );
}

export function ReactionScreen({ route }: ScreenProps<'Reaction'>): ReactNode {
  const { t } = useTranslation();
  const { childId, reactionId } = route.params;
  const title = t('diary.entryTitle', { name: useChildProfile(childId).child.name });

  return (
    <QueryScreen title={title} result={useRecord('reaction', reactionId)}>
      {reaction => <ReactionDetails title={title} reaction={reaction} />}
    </QueryScreen>
  );
}
