import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { LABEL_LANGUAGES, MAX_LABEL_LENGTH } from '@/domain/labels/checkLabel';
import { useLabelPhoto } from '@/hooks/scanner/useLabelPhoto';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useZodForm } from '@/hooks/useZodForm';
import {
  appendRecognizedText,
  createPackLabelFormSchema,
  getPackLabelFormValues,
  type PackEntry,
} from '@/schemas/forms/packLabelForm';
import type { Scan } from '@/schemas/scan';
import type { ScreenProps } from '@/screens/routes';
import { saveManualScan } from '@/store/scanner/scanThunks';

interface PackLabelFormProps extends ScreenProps<'PackLabel'> {
  title: string;
  sourceScan: Scan | null;
}

function PackLabelForm({ navigation, route, title, sourceScan }: PackLabelFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { childId, recognition: initialRecognition } = route.params;
  const profile = useChildProfile(childId);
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

  async function saveEntry(entry: PackEntry): Promise<void> {
    const scanId = await dispatch(saveManualScan(entry, sourceScan, profile));
    navigation.popTo('ScanResult', { childId, scanId });
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      hasExternalChanges={initialRecognition?.status === 'recognized'}
      submitLabel={t('scanner.pack.submit')}
      onSubmit={saveEntry}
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

export function PackLabelScreen(props: ScreenProps<'PackLabel'>): ReactNode {
  const { t } = useTranslation();
  const { childId, scanId } = props.route.params;
  const state = useRecordEditor('scan', { id: scanId, childId });
  const title = t('scanner.checkTitle', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {({ record }) => <PackLabelForm {...props} title={title} sourceScan={record} />}
    </FormLoader>
  );
}
