import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodTrialForm } from '@/components/organisms/trials/FoodTrialForm';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import type { FoodTrialFields } from '@/schemas/forms/foodTrialForm';
import type { ScreenProps } from '@/screens/routes';

export function EditFoodTrialScreen({
  navigation,
  route,
}: ScreenProps<'EditFoodTrial'>): ReactNode {
  const { t } = useTranslation();
  const { childId, kind, trialId } = route.params;
  const { name } = useChildProfile(childId).child;
  const deleteWithUndo = useDeleteWithUndo();
  const editor = useRecordEditor('foodTrial', { id: trialId, childId });
  const title = t(`trials.kinds.${kind}.editorTitle`, { name });

  async function saveTrial(fields: FoodTrialFields): Promise<void> {
    await editor.saveRecord({ ...fields, kind });
    if (trialId) {
      navigation.goBack();
    } else {
      const routeName = kind === 'ladder' ? 'Ladder' : 'Introduction';
      navigation.replace(routeName, { childId, trialId: editor.id });
    }
  }

  async function deleteTrial(): Promise<void> {
    await deleteWithUndo(editor.id, t(`trials.kinds.${kind}.deleted`));
    navigation.popTo('FoodTrials', { childId });
  }

  return (
    <QueryScreen title={title} result={editor.result}>
      {({ record: trial }) => (
        <FoodTrialForm
          title={title}
          childId={childId}
          kind={kind}
          trial={trial}
          onSubmit={saveTrial}
          onDelete={deleteTrial}
        />
      )}
    </QueryScreen>
  );
}
