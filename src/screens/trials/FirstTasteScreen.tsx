import type { ReactNode } from 'react';
import { FormProvider, Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { FoodConflictNotices } from '@/components/organisms/trials/FoodConflictNotices';
import { PastReactionNotice } from '@/components/organisms/trials/PastReactionNotice';
import { TrialEntryFields } from '@/components/organisms/trials/TrialEntryFields';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { findTrialByFood } from '@/domain/trials/repeatOffers';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useRecords } from '@/hooks/useRecords';
import { useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import type { FoodTrial } from '@/schemas/foodTrial';
import { DEFAULT_TRIAL_FIELDS } from '@/schemas/forms/foodTrialForm';
import {
  createFirstTasteFormSchema,
  FIRST_TASTE_OUTCOMES,
  getTrialEntryFormValues,
  type FirstTasteFields,
} from '@/schemas/forms/trialEntryForm';
import type { ScreenProps } from '@/screens/routes';

function ExistingTrialNotice({ trial }: { trial: FoodTrial | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    trial && (
      <>
        <StatusCard
          tone='neutral'
          icon='history'
          description={t('trials.firstTaste.existing', { food: trial.food })}
        />
        <PastReactionNotice trialId={trial.id} />
      </>
    )
  );
}

interface FirstTasteFormProps extends ScreenProps<'FirstTaste'> {
  title: string;
  editor: RecordEditor<'foodTrial', { introductions: FoodTrial[] }>;
}

function FirstTasteForm({ navigation, route, title, editor }: FirstTasteFormProps): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const writeRecords = useWriteRecords();
  const entryId = useRecordId();
  const today = toCalendarDate(useNow());
  const otherTrials = editor.related.introductions.filter(({ id }) => id !== editor.id);
  const form = useZodForm(createFirstTasteFormSchema(today), {
    food: route.params.food ?? '',
    ...getTrialEntryFormValues(null, today),
  });

  async function saveFirstTaste({ food, outcome, ...fields }: FirstTasteFields): Promise<void> {
    const existingTrial = findTrialByFood(otherTrials, food);
    const trialId = existingTrial?.id ?? editor.id;
    const entryIds = { id: entryId, childId, parentId: trialId };
    const isOffered = outcome !== 'notOffered';
    const entryChanges = isOffered
      ? [buildInsert('trialEntry', entryIds, { ...fields, outcome, stepId: null })]
      : [];
    const notes = [existingTrial?.notes, !isOffered && fields.notes].filter(Boolean).join('\n');
    await (existingTrial
      ? writeRecords([buildUpdate(existingTrial, { notes }), ...entryChanges])
      : editor.saveRecord({ ...DEFAULT_TRIAL_FIELDS, kind: 'intro', food, notes }, entryChanges));
    navigation.replace('Introduction', { childId, trialId });
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('trials.kinds.intro.save')}
      onSubmit={saveFirstTaste}
    >
      <TextField
        control={form.control}
        name='food'
        label={t('trials.food')}
        hint={t('trials.kinds.intro.foodHint')}
        autoFocus={route.params.food === undefined}
      />
      <Watch
        control={form.control}
        name='food'
        render={food => (
          <>
            <FoodConflictNotices childId={childId} food={food} />
            <ExistingTrialNotice trial={findTrialByFood(otherTrials, food)} />
          </>
        )}
      />
      <FormProvider {...form}>
        <TrialEntryFields childId={childId} entryId={entryId} outcomes={FIRST_TASTE_OUTCOMES} />
      </FormProvider>
    </FormTemplate>
  );
}

export function FirstTasteScreen(props: ScreenProps<'FirstTaste'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = props.route.params;
  const state = useRecordEditor(
    'foodTrial',
    { id: undefined, childId },
    {
      introductions: useRecords({
        recordType: 'foodTrial',
        childId,
        fieldValues: { kind: 'intro' },
      }),
    }
  );
  const title = t('trials.firstTaste.title', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <FirstTasteForm {...props} title={title} editor={editor} />}
    </FormLoader>
  );
}
