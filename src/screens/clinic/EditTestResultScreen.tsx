import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { Section } from '@/components/molecules/Section';
import { FormLoader } from '@/components/templates/FormLoader';
import type { ChildProfile } from '@/domain/children/childProfile';
import { groupTestResults } from '@/domain/clinic/testSeries';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useRecords } from '@/hooks/useRecords';
import { useZodForm } from '@/hooks/useZodForm';
import { formatAllergen } from '@/presenters/formatters';
import { CHALLENGE_OUTCOMES, TEST_KINDS, type TestResult } from '@/schemas/clinic';
import { createTestResultFormSchema } from '@/schemas/forms/clinicForms';
import type { ScreenProps } from '@/screens/routes';

import { ClinicRecordForm } from './ClinicRecordForm';

interface TestResultFormProps {
  title: string;
  profile: ChildProfile;
  editor: RecordEditor<'testResult', { results: TestResult[] }>;
}

function TestResultForm({ title, profile, editor }: TestResultFormProps): ReactNode {
  const { t } = useTranslation();
  const { record } = editor;
  const { results } = editor.related;
  const today = toCalendarDate(useNow());
  // One letter lists several foods, so a result that was entered today supplies the date and kind.
  const [previousResult] = results
    .filter(result => toCalendarDate(new Date(result.createdAt)) === today)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const form = useZodForm(
    createTestResultFormSchema(today),
    record ?? {
      date: previousResult?.date ?? today,
      kind: previousResult?.kind ?? 'skinPrick',
      food: '',
      component: '',
      resultText: '',
      challengeOutcome: null,
      notes: '',
    }
  );
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { value: food, onChange: setFood } = useController({ control, name: 'food' }).field;
  const knownFoods = new Set([
    ...profile.allergies.map(formatAllergen),
    ...groupTestResults(results).map(group => group.food),
  ]);

  return (
    <ClinicRecordForm
      title={title}
      textKey='tests'
      form={form}
      recordId={record?.id}
      onSave={editor.saveRecord}
    >
      <Section title={t('allergies.allergen')}>
        {knownFoods.size > 0 && (
          <ChoiceChips
            label={t('allergies.allergen')}
            options={[...knownFoods].map(value => ({ value, label: value }))}
            value={food}
            onChange={setFood}
          />
        )}
        <TextField control={control} name='food' label={t('clinic.tests.food')} />
      </Section>
      <ChoiceField
        control={control}
        name='kind'
        label={t('clinic.tests.kind')}
        options={TEST_KINDS.map(value => ({ value, label: t(`clinic.tests.kinds.${value}`) }))}
      />
      {kind === 'foodChallenge' ? (
        <ChoiceField
          control={control}
          name='challengeOutcome'
          label={t('clinic.tests.result')}
          options={CHALLENGE_OUTCOMES.map(value => ({
            value,
            label: t(`clinic.tests.outcomes.${value}`),
          }))}
        />
      ) : (
        <TextField
          control={control}
          name='resultText'
          label={t('clinic.tests.resultIn', { unit: t(`clinic.tests.units.${kind}`) })}
          hint={t(`clinic.tests.resultHints.${kind}`)}
          keyboardType='numbers-and-punctuation'
          autoCapitalize='none'
          autoCorrect={false}
        />
      )}
      {kind === 'specificIge' && (
        <TextField
          control={control}
          name='component'
          label={t('clinic.tests.component')}
          hint={t('clinic.tests.componentHint')}
          autoCorrect={false}
        />
      )}
      <DateField control={control} name='date' label={t('clinic.date')} />
      <TextField multiline control={control} name='notes' label={t('allergies.notes')} />
    </ClinicRecordForm>
  );
}

export function EditTestResultScreen({ route }: ScreenProps<'EditTestResult'>): ReactNode {
  const { t } = useTranslation();
  const { childId, testResultId } = route.params;
  const profile = useChildProfile(childId);
  const state = useRecordEditor(
    'testResult',
    { id: testResultId, childId },
    { results: useRecords({ recordType: 'testResult', childId, order: 'descending' }) }
  );
  const title = t('clinic.tests.editorTitle', { name: profile.child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <TestResultForm title={title} profile={profile} editor={editor} />}
    </FormLoader>
  );
}
