import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Section } from '@/components/molecules/Section';
import { ReactionDoses } from '@/components/organisms/diary/ReactionDoses';
import { ReactionEmergencyCard } from '@/components/organisms/diary/ReactionEmergencyCard';
import { ReactionFormFields } from '@/components/organisms/diary/ReactionFormFields';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { createBlankReaction, getInitialDoseTime, isReactionRecent } from '@/domain/diary/reaction';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { useReactionDoses } from '@/hooks/diary/useReactionDoses';
import { useInitialResult } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createReactionFormSchema,
  getReactionFormValues,
  type ReactionFields,
} from '@/schemas/forms/reactionForm';
import type { Reaction } from '@/schemas/reaction';
import type { ScreenProps } from '@/screens/routes';

interface ReactionFormProps extends ScreenProps<'EditReaction'> {
  id: string;
  /** The first stored version. A new entry gets one when adrenaline is recorded from its form. */
  reaction: Reaction | undefined;
}

function ReactionForm({ navigation, route, id, reaction }: ReactionFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { childId, food = '' } = route.params;
  const { child } = useChildProfile(childId);
  const { name } = child;
  const now = useNow();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const { data: doses = [] } = useReactionDoses(childId, id);
  const form = useZodForm(
    createReactionFormSchema(clock.getNow),
    getReactionFormValues(reaction ?? { ...createBlankReaction(now.toISOString()), food })
  );

  async function saveReaction(fields: ReactionFields): Promise<void> {
    await writeRecords([
      reaction ? buildUpdate(reaction, fields) : buildInsert('reaction', { id, childId }, fields),
    ]);
    showSnackbar({ text: t('diary.saved', { name }) });
    navigation.goBack();
  }

  function openSteps(): void {
    const fields = form.getValues();
    const reactionDraft = isReactionRecent(fields, clock.getNow()) ? { id, fields } : undefined;
    navigation.navigate('FullScreenPlan', { childId, reactionDraft, areStepsFirst: true });
  }

  function openDoseForm(): void {
    const givenAt = getInitialDoseTime(form.getValues(), clock.getNow());
    navigation.navigate('EditDoseLog', { childId, reactionId: id, givenAt });
  }

  return (
    <FormTemplate
      title={reaction ? t('diary.entryTitle', { name }) : t('diary.add')}
      form={form}
      hasExternalChanges={!reaction && doses.length > 0}
      submitLabel={t('diary.save', { name })}
      onSubmit={saveReaction}
    >
      <ReactionEmergencyCard
        child={child}
        isPastEntry={reaction !== undefined && !isReactionRecent(reaction, now)}
        onOpenSteps={openSteps}
      />
      <ReactionFormFields control={form.control} reactionId={id}>
        <Section title={t('diary.doses.title')} description={t('diary.doses.hint')}>
          <ReactionDoses childId={childId} reactionId={id} />
          <ActionButton
            variant='tonal'
            icon='plus'
            label={t('diary.doses.add')}
            onPress={openDoseForm}
          />
        </Section>
      </ReactionFormFields>
    </FormTemplate>
  );
}

/** Unlike `useRecordEditor`, a new entry waits for no query: its form holds the emergency buttons. */
export function EditReactionScreen(props: ScreenProps<'EditReaction'>): ReactNode {
  const { t } = useTranslation();
  const { reactionId } = props.route.params;
  const id = useRecordId(reactionId);
  const result = useRecord('reaction', id);
  const { data: reaction } = useInitialResult({ ...result, data: result.data ?? undefined });
  const form = <ReactionForm {...props} id={id} reaction={reaction} />;

  return reactionId === undefined || reaction ? (
    form
  ) : (
    <QueryScreen title={t('diary.edit')} result={result}>
      {() => form}
    </QueryScreen>
  );
}
