import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrialEntryForm } from '@/components/organisms/trials/TrialEntryForm';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { combineRecordResults } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import type { TrialEntryFields } from '@/schemas/forms/trialEntryForm';
import type { ScreenProps } from '@/screens/routes';

export function EditTrialEntryScreen({
  navigation,
  route,
}: ScreenProps<'EditTrialEntry'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId, entryId } = route.params;
  const { name } = useChildProfile(childId).child;
  const deleteWithUndo = useDeleteWithUndo();
  const editor = useRecordEditor('trialEntry', { id: entryId, childId, parentId: trialId });
  const result = combineRecordResults({
    trial: useRecord('foodTrial', trialId),
    entry: editor.result,
  });

  async function saveEntry(fields: TrialEntryFields): Promise<void> {
    await editor.saveRecord(fields);
    navigation.goBack();
  }

  async function deleteEntry(): Promise<void> {
    await deleteWithUndo(editor.id, t('trials.entries.deleted'));
    navigation.goBack();
  }

  return (
    <QueryScreen title={t('trials.kinds.intro.editorTitle', { name })} result={result} hasDraft>
      {({ trial, entry }) => (
        <TrialEntryForm
          title={t('trials.entries.editorTitle', { name, food: trial.food })}
          trial={trial}
          entry={entry.record}
          onSubmit={saveEntry}
          onDelete={deleteEntry}
        />
      )}
    </QueryScreen>
  );
}
