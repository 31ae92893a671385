import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergyList } from '@/components/organisms/children/AllergyList';
import { ChildFields } from '@/components/organisms/children/ChildFields';
import { FirstRunPrompt } from '@/components/organisms/children/FirstRunPrompt';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildInsert } from '@/domain/records/recordChanges';
import { useIsRootScreen } from '@/hooks/useIsRootScreen';
import { useNow } from '@/hooks/useNow';
import { useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useZodForm } from '@/hooks/useZodForm';
import { createChildFormSchema, getChildFormValues } from '@/schemas/forms/childForm';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

export function AddChildScreen({ navigation, route }: ScreenProps<'AddChild'>): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const updateSettings = useUpdateSettings();
  const childId = useRecordId();
  const { regionCode } = useServices().deviceInfo;
  const form = useZodForm(
    createChildFormSchema(toCalendarDate(useNow())),
    getChildFormValues(regionCode)
  );
  const allergyDrafts = route.params?.allergyDrafts ?? [];
  const hasAllergyDrafts = allergyDrafts.length > 0;
  const isFirstRun = useIsRootScreen();

  function openAllergyEditor(draftIndex: number): void {
    navigation.navigate('DraftAllergy', {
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
    // On the first run, `FirstRunPrompt` opens Home once the profiles have reloaded.
    if (!isFirstRun) {
      navigation.goBack();
    }
  }

  return (
    <FormTemplate
      title={isFirstRun ? t('children.firstTitle') : t('children.addTitle')}
      form={form}
      hasExternalChanges={hasAllergyDrafts}
      submitLabel={t('children.save')}
      onSubmit={saveChild}
    >
      {isFirstRun && (
        <FirstRunPrompt
          control={form.control}
          childId={childId}
          hasAllergyDrafts={hasAllergyDrafts}
        />
      )}
      <ChildFields control={form.control} childId={childId}>
        <AllergyList
          allergies={allergyDrafts}
          onAdd={() => openAllergyEditor(allergyDrafts.length)}
          onEdit={(_draft, index) => openAllergyEditor(index)}
        />
      </ChildFields>
    </FormTemplate>
  );
}
