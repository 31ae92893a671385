import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { ScannedProductDialog } from '@/components/organisms/recipes/ScannedProductDialog';
import { SubstituteScreening } from '@/components/organisms/recipes/SubstituteScreening';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import type { ScannedProduct } from '@/domain/products/scannedProducts';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import { formatProductName } from '@/presenters/scannerText';
import { substituteFormSchema, type SubstituteFormValues } from '@/schemas/forms/recipeForm';
import { SUBSTITUTE_AMOUNTS } from '@/schemas/recipe';
import { FAMILY_ID } from '@/schemas/recordEnvelope';
import type { ScreenProps } from '@/screens/routes';

import type { RecipeRoutes } from './routes';

interface SubstituteFormProps {
  editor: RecordEditor<'familySubstitute'>;
  food: RecipeRoutes['EditFamilySubstitute'];
}

function SubstituteForm({ editor, food }: SubstituteFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const [isChoosingProduct, setIsChoosingProduct] = useState(false);
  const { record } = editor;
  const { foodId, foodName, amount } = record ?? food;
  const form = useZodForm(substituteFormSchema, {
    name: record?.name ?? '',
    ingredientsText: record?.ingredientsText ?? '',
    scannedProduct: record?.scannedProduct ?? null,
    amount,
  });

  function applyProduct(product: ScannedProduct): void {
    const { id: productKey, barcode, labels } = product;
    const ingredientsText =
      labels.map(label => label.englishText || label.ingredientsText).find(Boolean) ?? '';
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('name', formatProductName(product), options);
    form.setValue('ingredientsText', ingredientsText, options);
    form.setValue('scannedProduct', { productKey, barcode, labels }, options);
    setIsChoosingProduct(false);
  }

  async function saveSubstitute(values: SubstituteFormValues): Promise<void> {
    await editor.saveRecord({ ...values, foodId, foodName });
    navigation.goBack();
  }

  async function deleteSubstitute(id: string): Promise<void> {
    await deleteWithUndo(id, t('recipes.substitute.deleted'));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={t('recipes.substitute.title', { foodName })}
      form={form}
      submitLabel={t('recipes.substitute.save')}
      onSubmit={saveSubstitute}
      deletion={
        record && {
          label: t('recipes.substitute.delete'),
          onDelete: () => deleteSubstitute(record.id),
        }
      }
    >
      <ActionButton
        variant='tonal'
        icon='barcode-scan'
        label={t('recipes.substitute.useProduct')}
        onPress={() => setIsChoosingProduct(true)}
      />
      {isChoosingProduct && (
        <ScannedProductDialog
          onSelect={applyProduct}
          onDismiss={() => setIsChoosingProduct(false)}
        />
      )}
      <TextField control={form.control} name='name' label={t('recipes.substitute.name')} />
      <TextField
        control={form.control}
        name='ingredientsText'
        label={t('recipes.substitute.ingredients')}
        hint={t('recipes.substitute.ingredientsHint')}
        multiline
      />
      <SubstituteScreening control={form.control} foodId={foodId} substituteId={record?.id} />
      <ChoiceField
        control={form.control}
        name='amount'
        label={t('recipes.substitute.amount')}
        options={SUBSTITUTE_AMOUNTS.map(value => ({
          value,
          label: t(`recipes.substitute.amounts.${value}`),
        }))}
      />
    </FormTemplate>
  );
}

export function EditFamilySubstituteScreen({
  route: { params },
}: ScreenProps<'EditFamilySubstitute'>): ReactNode {
  const { t } = useTranslation();
  const state = useRecordEditor('familySubstitute', {
    id: params.substituteId,
    childId: FAMILY_ID,
  });
  return (
    <FormLoader title={t('recipes.substitute.title', { foodName: params.foodName })} state={state}>
      {editor => <SubstituteForm editor={editor} food={params} />}
    </FormLoader>
  );
}
