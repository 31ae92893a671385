import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OitPlanForm } from '@/components/organisms/oit/OitPlanForm';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { getPreviousPrescriptions } from '@/domain/oit/prescriptions';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useChildProfile } from '@/hooks/useFamily';
import { usePopThrough } from '@/hooks/usePopThrough';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import type { OitPlanFields } from '@/schemas/forms/oitPlanForm';
import type { OitPlan } from '@/schemas/oit';
import type { ScreenProps } from '@/screens/routes';

export function EditOitPlanScreen({ navigation, route }: ScreenProps<'EditOitPlan'>): ReactNode {
  const { t } = useTranslation();
  const { childId, planId } = route.params;
  const { clock } = useServices();
  const popThrough = usePopThrough();
  const deleteWithUndo = useDeleteWithUndo();
  const requestReminderPermission = useRequestReminderPermission();
  const editor = useRecordEditor('oitPlan', { id: planId, childId });
  const title = t('oit.plan.editorTitle', { name: useChildProfile(childId).child.name });

  async function savePlan(plan: OitPlan | null, fields: OitPlanFields): Promise<void> {
    await editor.saveRecord({
      ...fields,
      previousPrescriptions: plan ? getPreviousPrescriptions(plan, fields, clock.getNow()) : [],
    });
    if (fields.active && fields.doseTimes.length > 0) {
      requestReminderPermission();
    }
    if (plan) {
      navigation.goBack();
    } else {
      navigation.replace('OitPlan', { childId, planId: editor.id });
    }
  }

  async function deletePlan(): Promise<void> {
    await deleteWithUndo(editor.id, t('oit.plan.deleted'));
    popThrough('OitPlan', { planId });
  }

  return (
    <QueryScreen title={title} result={editor.result}>
      {({ record: plan }) => (
        <OitPlanForm
          title={title}
          plan={plan}
          onSubmit={fields => savePlan(plan, fields)}
          onDelete={deletePlan}
        />
      )}
    </QueryScreen>
  );
}
