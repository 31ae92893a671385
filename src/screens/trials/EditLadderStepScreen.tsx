import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LadderStepForm } from '@/components/organisms/trials/LadderStepForm';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { getNextOrder } from '@/domain/records/recordOrder';
import { combineRecordResults } from '@/hooks/queryResult';
import { useLadderSteps } from '@/hooks/trials/useLadderSteps';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

export function EditLadderStepScreen({
  navigation,
  route,
}: ScreenProps<'EditLadderStep'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId, stepId } = route.params;
  const deleteWithUndo = useDeleteWithUndo();
  const editor = useRecordEditor('ladderStep', { id: stepId, childId, parentId: trialId });
  const result = combineRecordResults({
    trial: useRecord('foodTrial', trialId),
    step: editor.result,
    steps: useLadderSteps(trialId),
  });
  const title = t('trials.steps.editorTitle', { name: useChildProfile(childId).child.name });

  async function saveStep(fields: RecordFields<'ladderStep'>): Promise<void> {
    await editor.saveRecord(fields);
    navigation.goBack();
  }

  async function deleteStep(): Promise<void> {
    await deleteWithUndo(editor.id, t('trials.steps.deleted'));
    navigation.goBack();
  }

  return (
    <QueryScreen title={title} result={result} hasDraft>
      {({ trial, step: { record: step }, steps }) => (
        <LadderStepForm
          title={title}
          trial={trial}
          step={step}
          onSubmit={fields => saveStep({ ...fields, order: step?.order ?? getNextOrder(steps) })}
          onDelete={deleteStep}
        />
      )}
    </QueryScreen>
  );
}
