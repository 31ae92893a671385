import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { PhotoTextButtons } from '@/components/organisms/photos/PhotoTextButtons';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { LABEL_LANGUAGES, MAX_LABEL_LENGTH } from '@/domain/labels/checkLabel';
import { appendRecognizedText } from '@/domain/photos/appendRecognizedText';
import { getCurrentLabel, getCurrentPackText } from '@/domain/scanner/labelVersions';
import type { LabelRecord } from '@/domain/scanner/productIdentity';
import { useProductDetails } from '@/hooks/products/useProducts';
import { useScanDetails } from '@/hooks/scanner/useScanDetails';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useZodForm } from '@/hooks/useZodForm';
import { createPackLabelFormSchema, type PackEntry } from '@/schemas/forms/packLabelForm';
import type { Product } from '@/schemas/product';
import { FAMILY_ID } from '@/schemas/recordEnvelope';
import type { Scan } from '@/schemas/scan';
import type { ScreenProps } from '@/screens/routes';
import { saveManualScan } from '@/store/scanner/scanThunks';

type TitledScreenProps = ScreenProps<'PackLabel'> & { title: string };

interface PackLabelFormProps extends TitledScreenProps {
  source: Scan | Product | null;
  /** The scans and kept labels of the product of `source`. */
  records: LabelRecord[];
}

function PackLabelForm({
  navigation,
  route,
  title,
  source,
  records,
}: PackLabelFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { childId, recognition: initialRecognition } = route.params;
  const profile = useChildProfile(childId);
  const { formatDate } = useDateFormatter();
  const correctedScan = source?.recordType === 'scan' && source.status === 'manual' ? source : null;
  // The entry must not replace a label that sync delivers while the form is open.
  const [shownRecords] = useState(correctedScan ? [correctedScan] : records);
  const savedLabel = getCurrentLabel(shownRecords);
  const [savedTextInstant, setSavedTextInstant] = useState(
    correctedScan ? undefined : savedLabel?.packLabel?.enteredAt
  );
  const form = useZodForm(createPackLabelFormSchema(MAX_LABEL_LENGTH), {
    productName: source?.productName ?? savedLabel?.productName ?? '',
    // Starting empty would let a partial entry replace the saved text and its warnings.
    ingredientsText: appendRecognizedText(
      getCurrentPackText(shownRecords),
      initialRecognition?.text ?? ''
    ),
    language: savedLabel?.packLabel?.language ?? 'en',
  });

  function appendText(text: string): void {
    const ingredientsText = appendRecognizedText(form.getValues('ingredientsText'), text);
    form.setValue('ingredientsText', ingredientsText, { shouldDirty: true, shouldValidate: true });
  }

  function clearSavedText(): void {
    form.setValue('ingredientsText', '', { shouldDirty: true });
    setSavedTextInstant(undefined);
  }

  async function saveEntry(entry: PackEntry): Promise<void> {
    const scanId = await dispatch(saveManualScan(entry, source, shownRecords, profile));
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
      {savedTextInstant && (
        <StatusCard
          tone='plain'
          icon='history'
          title={t('scanner.pack.saved.title', { date: formatDate(savedTextInstant) })}
          description={t('scanner.pack.saved.description')}
        >
          <ActionButton
            variant='outlined'
            label={t('scanner.pack.saved.clear')}
            onPress={clearSavedText}
          />
        </StatusCard>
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

function ScanPackLabelLoader({
  scanId,
  ...props
}: TitledScreenProps & { scanId: string }): ReactNode {
  const details = useScanDetails(scanId);
  // The entry can still be saved after the scan's deletion, so missing records are an empty list.
  const records = { ...details, data: details.data === null ? [] : details.data?.records };
  const state = useRecordEditor(
    'scan',
    { id: scanId, childId: props.route.params.childId },
    { records }
  );
  return (
    <FormLoader title={props.title} state={state}>
      {({ record, related }) => (
        <PackLabelForm {...props} source={record} records={[record, ...related.records]} />
      )}
    </FormLoader>
  );
}

function ProductPackLabelLoader({
  productId,
  ...props
}: TitledScreenProps & { productId: string }): ReactNode {
  const details = useProductDetails(productId);
  const state = useRecordEditor('product', { id: productId, childId: FAMILY_ID }, { details });
  return (
    <FormLoader title={props.title} state={state}>
      {({ record, related }) => (
        <PackLabelForm {...props} source={record} records={related.details.records} />
      )}
    </FormLoader>
  );
}

export function PackLabelScreen(props: ScreenProps<'PackLabel'>): ReactNode {
  const { t } = useTranslation();
  const { childId, scanId, productId } = props.route.params;
  const title = t('scanner.checkTitle', { name: useChildProfile(childId).child.name });

  if (scanId) {
    return <ScanPackLabelLoader {...props} title={title} scanId={scanId} />;
  }
  return productId ? (
    <ProductPackLabelLoader {...props} title={title} productId={productId} />
  ) : (
    <PackLabelForm {...props} title={title} source={null} records={[]} />
  );
}
