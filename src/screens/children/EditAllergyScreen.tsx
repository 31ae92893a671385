import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/templates/FormLoader';
import { buildDelete } from '@/domain/records/recordChanges';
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
  const { child, allergies } = useChildProfile(route.params.childId);
  const writeRecords = useWriteRecords();

  async function saveAllergy(fields: AllergyFields): Promise<void> {
    await editor.saveRecord(fields);
    navigation.goBack();
  }

  async function deleteAllergy(): Promise<void> {
    await writeRecords([buildDelete(editor.id)]);
    navigation.goBack();
  }

  return (
    <AllergyForm
      childName={child.name}
      allergy={editor.record ?? undefined}
      otherAllergens={allergies.filter(allergy => allergy.id !== editor.id)}
      onSubmit={saveAllergy}
      onDelete={deleteAllergy}
    />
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
