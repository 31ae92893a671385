import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReactionDoseEditor } from '@/components/organisms/diary/ReactionDoses';
import { ReactionEmergencyCard } from '@/components/organisms/diary/ReactionEmergencyCard';
import { ReactionFormFields } from '@/components/organisms/diary/ReactionFormFields';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { createBlankReaction, isReactionRecent } from '@/domain/diary/reaction';
import { buildReactionDose } from '@/domain/diary/reactionDoses';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { useInitialResult } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecord, useRecords } from '@/hooks/useRecords';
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

type EditorProps = ScreenProps<'EditReaction'>;

function ReactionEditor({
  navigation,
  route,
  reaction,
}: EditorProps & { reaction?: Reaction }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { childId, food = '', doseDrafts = [] } = route.params;
  const { child } = useChildProfile(childId);
  const { name } = child;
  const id = useRecordId(reaction?.id);
  const now = useNow();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const { data: medicines = [] } = useRecords({ recordType: 'medicine', childId });
  const form = useZodForm(
    createReactionFormSchema(clock.getNow),
    getReactionFormValues(reaction ?? { ...createBlankReaction(now.toISOString()), food })
  );

  async function saveReaction(fields: ReactionFields): Promise<void> {
    await writeRecords([
      // If adrenaline was recorded from this form, the entry exists and the insert updates it.
      reaction ? buildUpdate(reaction, fields) : buildInsert('reaction', { id, childId }, fields),
      ...doseDrafts.flatMap(draft => buildReactionDose({ id, childId }, draft, medicines)),
    ]);
    showSnackbar({ text: t('diary.saved', { name }) });
    navigation.goBack();
  }

  function openSteps(): void {
    const fields = form.getValues();
    const reactionDraft = isReactionRecent(fields, clock.getNow()) ? { id, fields } : undefined;
    navigation.navigate('FullScreenPlan', { childId, reactionDraft, areStepsFirst: true });
  }

  function openDoseDraft(draftIndex: number): void {
    const occurredAt = form.getValues('occurredAt');
    navigation.navigate('DraftDose', { childId, occurredAt, doseDrafts, draftIndex });
  }

  return (
    <FormTemplate
      title={reaction ? t('diary.entryTitle', { name }) : t('diary.add')}
      form={form}
      hasExternalChanges={doseDrafts.length > 0}
      submitLabel={t('diary.save', { name })}
      onSubmit={saveReaction}
    >
      <ReactionEmergencyCard child={child} medicines={medicines} onOpenSteps={openSteps} />
      <ReactionFormFields control={form.control} reactionId={id}>
        <ReactionDoseEditor
          childId={childId}
          reactionId={id}
          doseDrafts={doseDrafts}
          onOpenDraft={openDoseDraft}
        />
      </ReactionFormFields>
    </FormTemplate>
  );
}

function StoredReactionEditor({
  reactionId,
  ...props
}: EditorProps & { reactionId: string }): ReactNode {
  const { t } = useTranslation();
  const result = useInitialResult(useRecord('reaction', reactionId));
  return (
    <QueryScreen title={t('diary.edit')} result={result}>
      {reaction => <ReactionEditor {...props} reaction={reaction} />}
    </QueryScreen>
  );
}

export function EditReactionScreen(props: EditorProps): ReactNode {
  const { reactionId } = props.route.params;
  return reactionId ? (
    <StoredReactionEditor {...props} reactionId={reactionId} />
  ) : (
    <ReactionEditor {...props} />
  );
}
