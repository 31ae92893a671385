import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { LABEL_LANGUAGES, MAX_LABEL_LENGTH } from '@/domain/labels/checkLabel';
import { useLabelPhoto, type Recognition } from '@/hooks/scanner/useLabelPhoto';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useZodForm } from '@/hooks/useZodForm';
import {
  appendRecognizedText,
  createPackLabelFormSchema,
  getPackLabelFormValues,
  type PackEntry,
} from '@/schemas/forms/packLabelForm';
import type { Scan } from '@/schemas/scan';

interface PackLabelFormProps {
  title: string;
  sourceScan: Scan | null;
  /** The result of a photo that was taken before the form opened. */
  initialRecognition: Recognition | undefined;
  onSubmit: (entry: PackEntry) => Promise<void>;
}

export function PackLabelForm({
  title,
  sourceScan,
  initialRecognition,
  onSubmit,
}: PackLabelFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(
    createPackLabelFormSchema(MAX_LABEL_LENGTH),
    getPackLabelFormValues(sourceScan, initialRecognition?.text ?? '')
  );
  const [recognitionStatus, setRecognitionStatus] = useState(initialRecognition?.status);
  const photoAction = useLabelPhoto(({ status, text }) => {
    setRecognitionStatus(status);
    form.setValue(
      'ingredientsText',
      appendRecognizedText(form.getValues('ingredientsText'), text),
      {
        shouldDirty: true,
        shouldValidate: status === 'recognized',
      }
    );
  });
  useAnnouncement(recognitionStatus ? t(`scanner.pack.${recognitionStatus}.title`) : null);

  return (
    <FormTemplate
      title={title}
      form={form}
      hasExternalChanges={initialRecognition?.status === 'recognized'}
      submitLabel={t('scanner.pack.submit')}
      onSubmit={onSubmit}
    >
      <ButtonRow>
        <ActionButton
          variant='tonal'
          icon='camera-outline'
          label={t('photos.take')}
          isPending={photoAction.isPending}
          onPress={() => photoAction.run('camera')}
        />
        <ActionButton
          variant='outlined'
          icon='image-outline'
          label={t('photos.choose')}
          onPress={() => photoAction.run('library')}
        />
      </ButtonRow>
      {recognitionStatus && (
        <StatusCard
          tone='info'
          icon='text-recognition'
          title={t(`scanner.pack.${recognitionStatus}.title`)}
          description={t(`scanner.pack.${recognitionStatus}.description`)}
        />
      )}
      <TextField
        control={form.control}
        name='ingredientsText'
        label={t('scanner.pack.ingredients')}
        hint={t('scanner.pack.ingredientsHint')}
        // Autocorrection rewrites foreign and technical ingredient names.
        autoCorrect={false}
        multiline
        minHeight={180}
      />
      <ChoiceField
        control={form.control}
        name='language'
        label={t('scanner.pack.language')}
        options={LABEL_LANGUAGES.map(value => ({
          value,
          label: t(`scanner.pack.languages.${value}`),
        }))}
      />
      <TextField control={form.control} name='productName' label={t('scanner.pack.productName')} />
    </FormTemplate>
  );
}
