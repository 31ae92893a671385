import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { Section } from '@/components/molecules/Section';
import { ReactionDoses } from '@/components/organisms/diary/ReactionDoses';
import { ReactionEmergencyCard } from '@/components/organisms/diary/ReactionEmergencyCard';
import { ReactionFormFields } from '@/components/organisms/diary/ReactionFormFields';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { createBlankReaction, getInitialDoseTime, isReactionRecent } from '@/domain/diary/reaction';
import { buildDoseShifts } from '@/domain/diary/reactionDoses';
import { findOpenCauses } from '@/domain/diary/suspectedFoods';
import { buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import { useReactionDoses } from '@/hooks/diary/useReactionDoses';
import { useStoredDraft } from '@/hooks/diary/useStoredDraft';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createReactionFormSchema,
  getReactionFormValues,
  type ReactionFields,
} from '@/schemas/forms/reactionForm';
import type { StoredDraft } from '@/schemas/reaction';
import type { ScreenProps } from '@/screens/routes';

interface ReactionFormProps extends ScreenProps<'EditReaction'> {
  editor: RecordEditor<'reaction'>;
  /** The input that the form held when the process was killed. */
  draft: StoredDraft | undefined;
}

function ReactionForm({ navigation, route, editor, draft }: ReactionFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { childId } = route.params;
  const profile = useChildProfile(childId);
  const { child } = profile;
  const { name } = child;
  const now = useNow();
  const showSnackbar = useShowSnackbar();
  const writeRecords = useWriteRecords();
  const { formatDateTime } = useDateFormatter();
  const [doseShifts, setDoseShifts] = useState<RecordChange[]>([]);
  // A new entry is stored as soon as adrenaline is recorded from its form.
  const { id, latestRecord: reaction } = editor;
  const { data: doses = [] } = useReactionDoses(childId, reaction?.id ?? id);
  const [initialFields] = useState(
    () => reaction ?? createBlankReaction(clock.getNow().toISOString())
  );
  const form = useZodForm(
    createReactionFormSchema(clock.getNow),
    getReactionFormValues({ ...initialFields, ...draft?.fields })
  );
  useStoredDraft(form, editor, childId);

  /** Opens an entry that has suspects, unless that would cover an emergency screen. */
  function closeForm(): void {
    setDoseShifts([]);
    showSnackbar({ text: t('diary.saved', { name }) });
    const previousRouteName = navigation.getState().routes.at(-2)?.name;
    const hasSuspects = findOpenCauses(form.getValues(), profile).length > 0;
    if (hasSuspects && (previousRouteName === 'Diary' || previousRouteName === 'Home')) {
      navigation.replace('Reaction', { childId, reactionId: id });
    } else {
      navigation.goBack();
    }
  }

  const shiftAction = useAsyncAction('shiftDoses', async () => {
    await writeRecords(doseShifts);
    closeForm();
  });

  async function saveReaction(fields: ReactionFields): Promise<void> {
    // A deleted entry is saved under a new id, which its doses must reference.
    const doseUpdates = doses
      .filter(dose => dose.reactionId !== id)
      .map(dose => buildUpdate(dose, { reactionId: id }));
    await editor.saveRecord(fields, doseUpdates);
    const times = { previousOccurredAt: initialFields.occurredAt, occurredAt: fields.occurredAt };
    const shifts = buildDoseShifts(doses, times, clock.getNow());
    if (shifts.length > 0) {
      setDoseShifts(shifts);
    } else {
      closeForm();
    }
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
      hasExternalChanges={draft !== undefined || (!reaction && doses.length > 0)}
      submitLabel={t('diary.save', { name })}
      onSubmit={saveReaction}
    >
      <ReactionEmergencyCard
        child={child}
        isPastEntry={reaction !== null && !isReactionRecent(reaction, now)}
        onOpenSteps={openSteps}
      />
      <ReactionFormFields form={form} child={child} reactionId={id} isNew={!reaction && !draft}>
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
      {doseShifts.length > 0 && doses[0] && (
        <AppDialog
          title={t('diary.doses.shift.title', { count: doseShifts.length })}
          description={t('diary.doses.shift.description', {
            reactionTime: formatDateTime(form.getValues('occurredAt'), now),
            doseTime: formatDateTime(doses[0].givenAt, now),
          })}
          dismissLabel={t('diary.doses.shift.keep')}
          onDismiss={closeForm}
          action={{ label: t('diary.doses.shift.confirm'), onPress: shiftAction.run }}
        />
      )}
    </FormTemplate>
  );
}

export function EditReactionScreen(props: ScreenProps<'EditReaction'>): ReactNode {
  const { t } = useTranslation();
  const { childId, reactionId } = props.route.params;
  // The equality function keeps the first value, because the open form rewrites the draft.
  const { draft } = useAppSelector(
    ({ settings }) => ({ draft: settings.reactionDrafts[reactionId ?? ''] }),
    () => true
  );
  const state = useRecordEditor('reaction', {
    id: reactionId,
    childId,
    isOptional: draft !== undefined,
  });

  return (
    <FormLoader title={t('diary.edit')} state={state}>
      {editor => <ReactionForm {...props} editor={editor} draft={draft} />}
    </FormLoader>
  );
}
