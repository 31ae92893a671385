import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { PhotoTextButtons } from '@/components/organisms/photos/PhotoTextButtons';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { LABEL_LANGUAGES, MAX_LABEL_LENGTH } from '@/domain/labels/checkLabel';
import { appendRecognizedText } from '@/domain/photos/appendRecognizedText';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useZodForm } from '@/hooks/useZodForm';
import { createPackLabelFormSchema, type PackEntry } from '@/schemas/forms/packLabelForm';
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
  const form = useZodForm(createPackLabelFormSchema(MAX_LABEL_LENGTH), {
    productName: sourceScan?.productName ?? '',
    ingredientsText: appendRecognizedText(
      sourceScan?.packLabel?.ingredientsText ?? '',
      initialRecognition?.text ?? ''
    ),
    language: sourceScan?.packLabel?.language ?? 'en',
  });

  function appendText(text: string): void {
    const ingredientsText = appendRecognizedText(form.getValues('ingredientsText'), text);
    form.setValue('ingredientsText', ingredientsText, { shouldDirty: true, shouldValidate: true });
  }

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
      <PhotoTextButtons initialStatus={initialRecognition?.status} onRecognize={appendText} />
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
