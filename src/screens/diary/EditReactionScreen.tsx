import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Section } from '@/components/molecules/Section';
import { ReactionDoses } from '@/components/organisms/diary/ReactionDoses';
import { ReactionEmergencyCard } from '@/components/organisms/diary/ReactionEmergencyCard';
import { ReactionFormFields } from '@/components/organisms/diary/ReactionFormFields';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { createBlankReaction, getInitialDoseTime, isReactionRecent } from '@/domain/diary/reaction';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useReactionDoses } from '@/hooks/diary/useReactionDoses';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createReactionFormSchema,
  getReactionFormValues,
  type ReactionFields,
} from '@/schemas/forms/reactionForm';
import type { ScreenProps } from '@/screens/routes';

interface ReactionFormProps extends ScreenProps<'EditReaction'> {
  editor: RecordEditor<'reaction'>;
}

function ReactionForm({ navigation, route, editor }: ReactionFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { childId, food = '' } = route.params;
  const { child } = useChildProfile(childId);
  const { name } = child;
  const now = useNow();
  const showSnackbar = useShowSnackbar();
  // A new entry is stored as soon as adrenaline is recorded from its form.
  const { id, latestRecord: reaction } = editor;
  const { data: doses = [] } = useReactionDoses(childId, reaction?.id ?? id);
  const form = useZodForm(
    createReactionFormSchema(clock.getNow),
    getReactionFormValues(reaction ?? { ...createBlankReaction(now.toISOString()), food })
  );

  async function saveReaction(fields: ReactionFields): Promise<void> {
    // A deleted entry is saved under a new id, which its doses must reference.
    const doseUpdates = doses
      .filter(dose => dose.reactionId !== id)
      .map(dose => buildUpdate(dose, { reactionId: id }));
    await editor.saveRecord(fields, doseUpdates);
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
        isPastEntry={reaction !== null && !isReactionRecent(reaction, now)}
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

export function EditReactionScreen(props: ScreenProps<'EditReaction'>): ReactNode {
  const { t } = useTranslation();
  const { childId, reactionId } = props.route.params;
  const state = useRecordEditor('reaction', { id: reactionId, childId });

  return (
    <FormLoader title={t('diary.edit')} state={state}>
      {editor => <ReactionForm {...props} editor={editor} />}
    </FormLoader>
  );
}
