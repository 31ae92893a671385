import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergyList } from '@/components/organisms/children/AllergyList';
import { ChildFields } from '@/components/organisms/children/ChildFields';
import { RestorePrompt } from '@/components/organisms/sync/RestorePrompt';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildInsert } from '@/domain/records/recordChanges';
import { useNow } from '@/hooks/useNow';
import { useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useZodForm } from '@/hooks/useZodForm';
import { createChildFormSchema, getChildFormValues } from '@/schemas/forms/childForm';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

export function AddChildScreen({
  navigation,
  route,
}: ScreenProps<'AddChild' | 'AddFirstChild'>): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const updateSettings = useUpdateSettings();
  const childId = useRecordId();
  const form = useZodForm(createChildFormSchema(toCalendarDate(useNow())), getChildFormValues());
  const allergyDrafts = route.params?.allergyDrafts ?? [];
  const isFirstChild = route.name === 'AddFirstChild';

  function openAllergyEditor(draftIndex: number): void {
    navigation.navigate('DraftAllergy', {
      returnRouteName: route.name,
      childName: form.getValues('name').trim(),
      allergyDrafts,
      draftIndex,
    });
  }

  async function saveChild(fields: RecordFields<'child'>): Promise<void> {
    await writeRecords([
      buildInsert('child', { id: childId, childId }, fields),
      // Derived ids make a repeated submission idempotent.
      ...allergyDrafts.map((draft, index) =>
        buildInsert('allergy', { id: `${childId}-${index}`, childId }, draft)
      ),
    ]);
    updateSettings({ activeChildId: childId });
    // The navigator replaces the first-run screen by itself once the family has a child.
    if (!isFirstChild) {
      navigation.goBack();
    }
  }

  return (
    <FormTemplate
      title={isFirstChild ? t('children.firstTitle') : t('children.addTitle')}
      form={form}
      hasExternalChanges={allergyDrafts.length > 0}
      submitLabel={t('children.save')}
      onSubmit={saveChild}
    >
      {isFirstChild && <RestorePrompt />}
      <ChildFields control={form.control} childId={childId} />
      <AllergyList
        allergies={allergyDrafts}
        onAdd={() => openAllergyEditor(allergyDrafts.length)}
        onEdit={openAllergyEditor}
      />
    </FormTemplate>
  );
}
