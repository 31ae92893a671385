import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/molecules/fields/CheckboxField';
import { TextField } from '@/components/molecules/fields/TextField';
import { FormLoader } from '@/components/templates/FormLoader';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useZodForm } from '@/hooks/useZodForm';
import { questionFormSchema } from '@/schemas/forms/clinicForms';
import type { ScreenProps } from '@/screens/routes';

import { ClinicRecordForm } from './ClinicRecordForm';

interface ClinicQuestionFormProps {
  title: string;
  editor: RecordEditor<'clinicQuestion'>;
}

function ClinicQuestionForm({ title, editor }: ClinicQuestionFormProps): ReactNode {
  const { t } = useTranslation();
  const { record } = editor;
  const form = useZodForm(
    questionFormSchema,
    record ?? { question: '', isAsked: false, answer: '' }
  );
  const { control, setValue } = form;
  const answer = useWatch({ control, name: 'answer' });
  const isNewlyAnswered = !record?.answer && answer.trim() !== '';

  useEffect(() => {
    if (isNewlyAnswered) {
      setValue('isAsked', true, { shouldDirty: true });
    }
  }, [isNewlyAnswered, setValue]);

  return (
    <ClinicRecordForm
      title={title}
      textKey='questions'
      form={form}
      recordId={record?.id}
      onSave={editor.saveRecord}
    >
      <TextField
        multiline
        control={control}
        name='question'
        label={t('clinic.questions.question')}
        autoFocus={!record}
      />
      {record && (
        <>
          <TextField
            multiline
            control={control}
            name='answer'
            label={t('clinic.questions.answer')}
          />
          <CheckboxField
            control={control}
            name='isAsked'
            label={t('clinic.questions.asked')}
            hint={t('clinic.questions.askedHint')}
          />
        </>
      )}
    </ClinicRecordForm>
  );
}

export function EditClinicQuestionScreen({ route }: ScreenProps<'EditClinicQuestion'>): ReactNode {
  const { t } = useTranslation();
  const { childId, questionId } = route.params;
  const profile = useChildProfile(childId);
  const state = useRecordEditor('clinicQuestion', { id: questionId, childId });
  const title = t('clinic.questions.editorTitle', { name: profile.child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <ClinicQuestionForm title={title} editor={editor} />}
    </FormLoader>
  );
}
