import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OitDoseForm } from '@/components/organisms/oit/OitDoseForm';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { useLatestDoses } from '@/hooks/oit/useOitDoses';
import { combineRecordResults } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import type { OitDoseFields } from '@/schemas/forms/oitDoseForm';
import type { ScreenProps } from '@/screens/routes';

/** The number of entries that are searched for the last dose that was not skipped. */
const LATEST_DOSE_LIMIT = 30;

export function EditOitDoseScreen({ navigation, route }: ScreenProps<'EditOitDose'>): ReactNode {
  const { t } = useTranslation();
  const { childId, planId, doseId } = route.params;
  const { child } = useChildProfile(childId);
  const showSnackbar = useShowSnackbar();
  const deleteWithUndo = useDeleteWithUndo();
  const editor = useRecordEditor('oitDose', { id: doseId, childId, parentId: planId });
  const result = combineRecordResults({
    plan: useRecord('oitPlan', planId),
    dose: editor.result,
    latestDoses: useLatestDoses(planId, LATEST_DOSE_LIMIT),
  });

  async function saveDose(fields: OitDoseFields): Promise<void> {
    await editor.saveRecord(fields);
    showSnackbar({ text: t('oit.dose.saved') });
    navigation.goBack();
  }

  async function deleteDose(): Promise<void> {
    await deleteWithUndo(editor.id, t('oit.dose.deleted'));
    navigation.goBack();
  }

  return (
    <QueryScreen title={t('oit.title', { name: child.name })} result={result} hasDraft>
      {({ plan, dose, latestDoses }) => (
        <OitDoseForm
          title={t('oit.dose.editorTitle', { name: child.name, food: plan.food })}
          plan={plan}
          doseId={editor.id}
          dose={dose.record}
          latestDoses={latestDoses.filter(({ id }) => id !== editor.id)}
          onSubmit={saveDose}
          onDelete={deleteDose}
        />
      )}
    </QueryScreen>
  );
}
