import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import {
  getPackCheckedInstant,
  getPackEnteredInstant,
  toPackCheckedInstant,
  type ProductDetails,
} from '@/domain/products/productState';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useProductDetails } from '@/hooks/products/useProducts';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type ExistingRecordEditor } from '@/hooks/useRecordEditor';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { createProductFormSchema, type ProductFormValues } from '@/schemas/forms/productForm';
import { FAMILY_ID } from '@/schemas/recordEnvelope';
import type { ScreenProps } from '@/screens/routes';

type ProductEditor = ExistingRecordEditor<'product', { details: ProductDetails }>;

function toOptionalDate(instant: string | null): string | null {
  return instant && toCalendarDate(new Date(instant));
}

function ProductForm({ editor }: { editor: ProductEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const writeRecords = useWriteRecords();
  const { record: product, related } = editor;
  const [initialDate] = useState(toOptionalDate(getPackCheckedInstant(related.details)));
  const enteredDate = toOptionalDate(getPackEnteredInstant(related.details));
  const form = useZodForm(createProductFormSchema(toCalendarDate(useNow()), enteredDate), {
    productName: product.productName ?? '',
    note: product.note,
    packCheckedDate: initialDate,
  });

  async function saveProduct({
    productName,
    note,
    packCheckedDate,
  }: ProductFormValues): Promise<void> {
    const packCheckedAt =
      packCheckedDate === initialDate
        ? product.packCheckedAt
        : packCheckedDate && toPackCheckedInstant(packCheckedDate, clock.getNow());
    // `editor.saveRecord` would add a deleted product again, without its labels.
    await writeRecords([
      buildUpdate(product, { productName: productName || null, note, packCheckedAt }),
    ]);
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={t('products.form.title')}
      form={form}
      submitLabel={t('products.form.save')}
      onSubmit={saveProduct}
    >
      <TextField control={form.control} name='productName' label={t('products.form.name')} />
      <TextField
        control={form.control}
        name='note'
        label={t('products.form.note')}
        hint={t('products.form.noteHint')}
        multiline
      />
      <DateField
        control={form.control}
        name='packCheckedDate'
        label={t('products.form.packCheckedDate')}
        isClearable={enteredDate === null}
      />
    </FormTemplate>
  );
}

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>): ReactNode {
  const { t } = useTranslation();
  const { productId } = route.params;
  const details = useProductDetails(productId);
  const state = useRecordEditor('product', { id: productId, childId: FAMILY_ID }, { details });
  return (
    <FormLoader title={t('products.form.title')} state={state}>
      {editor => <ProductForm editor={editor} />}
    </FormLoader>
  );
}
