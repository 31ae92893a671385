import type { ReactNode } from 'react';
import { useController, Watch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { toStepFields, toStepFormValues } from '@/domain/trials/stepEdits';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { formatPause } from '@/presenters/trialsText';
import type { FoodTrial, LadderStep } from '@/schemas/foodTrial';
import {
  createLadderStepFormSchema,
  type LadderStepFormValues,
} from '@/schemas/forms/ladderStepForm';
import type { RecordFields } from '@/schemas/records';

import { FoodConflictNotices } from './FoodConflictNotices';

function PauseListField({ control }: { control: Control<LadderStepFormValues> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { value: pauses, onChange } = useController({ control, name: 'pauses' }).field;

  return (
    pauses.length > 0 && (
      <Section title={t('trials.pauses.title')}>
        <ListGroup>
          {pauses.map(pause => (
            <ListRow
              key={pause.pausedAt}
              title={formatPause(pause, formatter)}
              trailing={
                <IconAction
                  icon='close'
                  label={t('trials.pauses.remove', { date: formatter.formatDate(pause.pausedAt) })}
                  onPress={() => onChange(pauses.filter(otherPause => otherPause !== pause))}
                />
              }
            />
          ))}
        </ListGroup>
      </Section>
    )
  );
}

interface LadderStepFormProps {
  title: string;
  trial: FoodTrial;
  /** Null for a new step. */
  step: LadderStep | null;
  onSubmit: (fields: Omit<RecordFields<'ladderStep'>, 'order'>) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function LadderStepForm({
  title,
  trial,
  step,
  onSubmit,
  onDelete,
}: LadderStepFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = toCalendarDate(useNow());
  const form = useZodForm(createLadderStepFormSchema(today), toStepFormValues(step));
  const { control } = form;

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('trials.steps.save')}
      onSubmit={values => onSubmit(toStepFields(values, step, clock.getNow()))}
      deletion={step ? { label: t('trials.steps.delete'), onDelete } : undefined}
    >
      <TextField
        control={control}
        name='description'
        label={t('trials.steps.description')}
        hint={t('trials.steps.descriptionHint')}
      />
      <Watch
        control={control}
        name='description'
        render={food => (
          <FoodConflictNotices childId={trial.childId} food={food} ladderFood={trial.food} />
        )}
      />
      <DateField
        control={control}
        name='targetDate'
        label={t('trials.steps.targetDate')}
        isClearable
      />
      <DateField
        control={control}
        name='doneDate'
        label={t('trials.steps.doneDate')}
        hint={step?.doneAt ? t('trials.steps.reopenHint') : t('trials.steps.doneDateHint')}
        isClearable
      />
      <PauseListField control={control} />
    </FormTemplate>
  );
}
