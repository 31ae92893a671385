import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictContext, FormLoader } from '@/components/templates/FormLoader';
import { buildDelete, buildInsert, buildResolvingUpdate } from '@/domain/records/recordChanges';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import type { AllergyFields } from '@/schemas/forms/allergyForm';
import type { ScreenProps } from '@/screens/routes';

import { AllergyForm } from './AllergyForm';

interface StoredAllergyFormProps extends ScreenProps<'EditAllergy'> {
  editor: RecordEditor<'allergy'>;
}

function StoredAllergyForm({ navigation, route, editor }: StoredAllergyFormProps): ReactNode {
  const { child, allergies, outgrownAllergies } = useChildProfile(route.params.childId);
  const writeRecords = useWriteRecords();
  const allAllergies = [...allergies, ...outgrownAllergies];
  // A disputed allergy opens with the conservative values that every other screen shows.
  const [disputedAllergy] = useState(() =>
    allAllergies.find(({ id, conflicts }) => id === editor.id && conflicts)
  );

  async function saveAllergies([fields, ...otherFields]: AllergyFields[]): Promise<void> {
    // Derived ids make a repeated submission idempotent.
    const inserts = otherFields.map((item, index) =>
      buildInsert('allergy', { id: `${editor.id}-${index}`, childId: child.id }, item)
    );
    if (fields && disputedAllergy?.id === editor.id) {
      await writeRecords([buildResolvingUpdate(disputedAllergy, fields)]);
    } else if (fields) {
      await editor.saveRecord(fields, inserts);
    }
    navigation.goBack();
  }

  async function deleteAllergy(): Promise<void> {
    await writeRecords([buildDelete(editor.id)]);
    navigation.goBack();
  }

  return (
    <ConflictContext value={editor.hasConflict || disputedAllergy !== undefined}>
      <AllergyForm
        childName={child.name}
        allergy={disputedAllergy ?? editor.record ?? undefined}
        suggestedFields={route.params.suggestedFields}
        otherAllergies={allAllergies.filter(({ id }) => id !== editor.id)}
        onSubmit={saveAllergies}
        onDelete={deleteAllergy}
      />
    </ConflictContext>
  );
}

export function EditAllergyScreen(props: ScreenProps<'EditAllergy'>): ReactNode {
  const { t } = useTranslation();
  const { childId, allergyId } = props.route.params;
  const state = useRecordEditor('allergy', { id: allergyId, childId });
  const title = t('allergies.editorTitleForChild', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <StoredAllergyForm {...props} editor={editor} />}
    </FormLoader>
  );
}
