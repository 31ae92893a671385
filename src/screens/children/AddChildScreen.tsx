import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergyList } from '@/components/organisms/children/AllergyList';
import { ChildFields } from '@/components/organisms/children/ChildFields';
import {
  ExistingNameDialog,
  type ExistingNameAnswer,
  type ExistingNameDialogProps,
} from '@/components/organisms/children/ExistingNameDialog';
import { FirstRunPrompt } from '@/components/organisms/children/FirstRunPrompt';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { buildProfileAddition, findChildrenByName } from '@/domain/children/duplicateChildren';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildInsert, type RecordChange } from '@/domain/records/recordChanges';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfiles } from '@/hooks/useFamily';
import { useIsRootScreen } from '@/hooks/useIsRootScreen';
import { useNow } from '@/hooks/useNow';
import { useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useZodForm } from '@/hooks/useZodForm';
import type { Child } from '@/schemas/child';
import { createChildFormSchema, getChildFormValues } from '@/schemas/forms/childForm';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';
import { copyPhotos } from '@/store/photoThunks';

export function AddChildScreen({ navigation, route }: ScreenProps<'AddChild'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const children = useChildProfiles().map(profile => profile.child);
  const [nameDialog, setNameDialog] = useState<ExistingNameDialogProps | null>(null);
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

  async function writeProfile(ownerId: string, childChange: RecordChange): Promise<void> {
    await writeRecords([
      childChange,
      // Derived ids make a repeated submission idempotent.
      ...allergyDrafts.map((draft, index) =>
        buildInsert('allergy', { id: `${childId}-${index}`, childId: ownerId }, draft)
      ),
    ]);
    updateSettings({ activeChildId: ownerId });
  }

  async function insertChild(fields: RecordFields<'child'>): Promise<void> {
    await writeProfile(childId, buildInsert('child', { id: childId, childId }, fields));
    // On the first run, `FirstRunPrompt` opens Home once the profiles have reloaded.
    if (!isFirstRun) {
      navigation.goBack();
    }
  }

  async function addToChild(child: Child, fields: RecordFields<'child'>): Promise<void> {
    const photoNames = await dispatch(copyPhotos(child.id, fields.photoNames ?? []));
    await writeProfile(child.id, buildProfileAddition(child, { ...fields, photoNames }));
    if (isFirstRun) {
      navigation.reset({ routes: [{ name: 'Home' }] });
    } else {
      navigation.goBack();
    }
  }

  async function saveChild(fields: RecordFields<'child'>): Promise<'cancelled' | void> {
    const sameNameChildren = findChildrenByName(fields, children);
    const [existingChild] = sameNameChildren;
    if (!existingChild) {
      return insertChild(fields);
    }
    const answer = await new Promise<ExistingNameAnswer>(onAnswer =>
      setNameDialog({ name: existingChild.name, onAnswer })
    );
    setNameDialog(null);
    switch (answer) {
      case 'sameChild':
        return addToChild(existingChild, fields);
      case 'differentChild':
        return insertChild({
          ...fields,
          distinctChildIds: sameNameChildren.map(child => child.id),
        });
      case 'cancelled':
        return answer;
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
      {nameDialog && <ExistingNameDialog {...nameDialog} />}
    </FormTemplate>
  );
}
