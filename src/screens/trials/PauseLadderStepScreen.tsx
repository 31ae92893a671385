import type { ReactNode } from 'react';
import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { ReactionHelpCard } from '@/components/organisms/emergency/ReactionHelpCard';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { buildUpdate } from '@/domain/records/recordChanges';
import { closePauses } from '@/domain/trials/ladderProgress';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecord } from '@/hooks/useRecords';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { PAUSE_REASONS, type LadderStep } from '@/schemas/foodTrial';
import { stepPauseFormSchema, type StepPauseFields } from '@/schemas/forms/ladderStepForm';
import type { ScreenProps } from '@/screens/routes';

export function PauseLadderStepScreen({
  navigation,
  route,
}: ScreenProps<'PauseLadderStep'>): ReactNode {
  const { t } = useTranslation();
  const { childId, stepId } = route.params;
  const { clock } = useServices();
  const writeRecords = useWriteRecords();
  const stepResult = useRecord('ladderStep', stepId);
  const form = useZodForm(stepPauseFormSchema, { reason: null, notes: '' });
  const title = t('trials.pauses.editorTitle', { name: useChildProfile(childId).child.name });

  async function pauseStep(step: LadderStep, fields: StepPauseFields): Promise<void> {
    const now = clock.getNow();
    const pause = { ...fields, pausedAt: now.toISOString(), resumedAt: null };
    await writeRecords([buildUpdate(step, { pauses: [...closePauses(step.pauses, now), pause] })]);
    navigation.goBack();
  }

  return (
    <QueryScreen title={title} result={stepResult} hasDraft>
      {step => (
        <FormTemplate
          title={title}
          form={form}
          submitLabel={t('trials.pauses.save')}
          onSubmit={fields => pauseStep(step, fields)}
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
                <ReactionHelpCard childId={childId} food={step.description} />
              )
            }
          />
          <TextField control={form.control} name='notes' label={t('trials.pauses.notes')} />
        </FormTemplate>
      )}
    </QueryScreen>
  );
}
