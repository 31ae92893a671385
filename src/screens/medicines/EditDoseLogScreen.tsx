import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseLogFields } from '@/components/organisms/medicines/DoseLogFields';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { findUsableDevice } from '@/domain/medicines/deviceStock';
import { toDoseSource } from '@/domain/medicines/doses';
import { buildDeviceRelease, buildDeviceUse } from '@/domain/medicines/stockChanges';
import { useDeleteDose } from '@/hooks/diary/useDeleteDose';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useZodForm } from '@/hooks/useZodForm';
import {
  createDoseLogFormSchema,
  getDoseLogFormValues,
  type DoseLogFormValues,
} from '@/schemas/forms/doseLogForm';
import type { DoseLog, Medicine } from '@/schemas/medicine';
import type { ScreenProps } from '@/screens/routes';
import { findReactionIdForDose } from '@/store/diary/doseThunks';

interface DoseLogFormProps extends ScreenProps<'EditDoseLog'> {
  title: string;
  editor: RecordEditor<'doseLog', { medicines: Medicine[] }>;
}

function DoseLogForm({ navigation, route, title, editor }: DoseLogFormProps): ReactNode {
  const { t } = useTranslation();
  const dose = editor.record ?? undefined;
  const { medicines } = editor.related;
  const { childId, medicineId, reactionId, givenAt } = route.params;
  const { clock } = useServices();
  const now = useNow();
  const dispatch = useAppDispatch();
  const givenBy = useSetting('caregiverName');
  const deleteDoseWithUndo = useDeleteDose();
  const showSnackbar = useShowSnackbar();
  const source = dose ?? toDoseSource(medicines.find(medicine => medicine.id === medicineId));
  const form = useZodForm(
    createDoseLogFormSchema(clock.getNow),
    getDoseLogFormValues(source, dose?.givenAt ?? givenAt ?? now.toISOString())
  );

  async function saveDose({ shouldMarkDeviceUsed, ...fields }: DoseLogFormValues): Promise<void> {
    const device = findUsableDevice(medicines, fields.medicineId, dose);
    const initialFields = dose ?? {
      reactionId: reactionId ?? (await dispatch(findReactionIdForDose({ ...fields, childId }))),
      givenBy,
      isConfirmedSeparate: false,
    };
    // The index of one medicine's replaced device can equal that of another's current device.
    const deviceIndex = dose?.medicineId === fields.medicineId ? dose.deviceIndex : null;
    await editor.saveRecord({ ...initialFields, ...fields, deviceIndex }, [
      ...(dose ? buildDeviceRelease(dose, medicines).changes : []),
      ...(device && shouldMarkDeviceUsed
        ? buildDeviceUse({ ...fields, id: editor.id }, device)
        : []),
    ]);
    showSnackbar({ text: t('medicines.doseLog.saved') });
    navigation.goBack();
  }

  async function deleteDose(storedDose: DoseLog): Promise<void> {
    await deleteDoseWithUndo(storedDose, t('medicines.doseLog.deleted'));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('medicines.doseLog.save')}
      onSubmit={saveDose}
      deletion={
        dose && {
          label: t('medicines.doseLog.delete'),
          onDelete: () => deleteDose(editor.latestRecord ?? dose),
        }
      }
    >
      <DoseLogFields form={form} childId={childId} medicines={medicines} initialDose={dose} />
    </FormTemplate>
  );
}

export function EditDoseLogScreen(props: ScreenProps<'EditDoseLog'>): ReactNode {
  const { t } = useTranslation();
  const { childId, doseLogId } = props.route.params;
  const { name } = useChildProfile(childId).child;
  const state = useRecordEditor(
    'doseLog',
    { id: doseLogId, childId },
    { medicines: useMedicines({ childId }) }
  );
  const title = t(`medicines.doseLog.${doseLogId ? 'editTitle' : 'addTitle'}`, { name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <DoseLogForm {...props} title={title} editor={editor} />}
    </FormLoader>
  );
}
