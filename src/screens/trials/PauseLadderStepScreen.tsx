import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { DiaryLink } from '@/components/organisms/diary/DiaryLink';
import { ReactionHelpCard } from '@/components/organisms/emergency/ReactionHelpCard';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { parseCalendarDate } from '@/domain/dates/calendarDate';
import { isWithinPauseDelay } from '@/domain/diary/reactionSources';
import { closePauses } from '@/domain/trials/ladderProgress';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type ExistingRecordEditor } from '@/hooks/useRecordEditor';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { PAUSE_REASONS, type TrialEntry } from '@/schemas/foodTrial';
import { stepPauseFormSchema, type StepPauseFields } from '@/schemas/forms/ladderStepForm';
import type { ScreenProps } from '@/screens/routes';

interface StepPauseFormProps {
  title: string;
  editor: ExistingRecordEditor<'ladderStep', { reactionEntries: TrialEntry[] }>;
}

function StepPauseForm({ title, editor }: StepPauseFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const step = editor.latestRecord;
  const now = useNow();
  const reactionEntry = editor.related.reactionEntries.find(({ date }) =>
    isWithinPauseDelay(parseCalendarDate(date), now)
  );
  const form = useZodForm(stepPauseFormSchema, {
    reason: reactionEntry ? 'reaction' : null,
    notes: '',
  });

  async function pauseStep(fields: StepPauseFields): Promise<void> {
    const pauseTime = clock.getNow();
    const pause = { ...fields, pausedAt: pauseTime.toISOString(), resumedAt: null };
    await editor.saveRecord({
      ...editor.record,
      pauses: [...closePauses(step.pauses, pauseTime), pause],
    });
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('trials.pauses.save')}
      onSubmit={pauseStep}
    >
      <StatusCard
        tone='neutral'
        icon='pause-circle-outline'
        title={step.description}
        description={t('trials.pauses.description')}
      />
      <ChoiceField
        control={form.control}
        name='reason'
        label={t('trials.pauses.reason')}
        options={PAUSE_REASONS.map(value => ({
          value,
          label: t(`trials.pauses.reasons.${value}`),
        }))}
      />
      <Watch
        control={form.control}
        name='reason'
        render={reason =>
          reason === 'reaction' && (
            <>
              <ReactionHelpCard childId={step.childId} />
              <DiaryLink childId={step.childId} recordId={reactionEntry?.id ?? step.id} />
            </>
          )
        }
      />
      <TextField control={form.control} name='notes' label={t('trials.pauses.notes')} />
    </FormTemplate>
  );
}

export function PauseLadderStepScreen({ route }: ScreenProps<'PauseLadderStep'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId, stepId } = route.params;
  const state = useRecordEditor(
    'ladderStep',
    { id: stepId, childId, parentId: trialId },
    {
      trial: useRecord('foodTrial', trialId),
      reactionEntries: useRecords({
        recordType: 'trialEntry',
        parentId: trialId,
        fieldValues: { stepId, outcome: 'reaction' },
      }),
    }
  );
  const title = t('trials.pauses.editorTitle', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <StepPauseForm title={title} editor={editor} />}
    </FormLoader>
  );
}
