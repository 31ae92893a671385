import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoListField } from '@/components/organisms/photos/PhotoListField';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { useRecordEditor, type ExistingRecordEditor } from '@/hooks/useRecordEditor';
import { useZodForm } from '@/hooks/useZodForm';
import { joinDetails } from '@/presenters/formatters';
import { deviceInstructionsFormSchema } from '@/schemas/forms/planForm';
import type { ScreenProps } from '@/screens/routes';

const MAX_PHOTO_COUNT = 2;

interface InstructionsFormProps {
  title: string;
  editor: ExistingRecordEditor<'medicine'>;
}

function InstructionsForm({ title, editor }: InstructionsFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = editor.record;
  const form = useZodForm(deviceInstructionsFormSchema, { photoNames: device.photoNames });

  async function savePhotos(fields: { photoNames: string[] }): Promise<void> {
    await editor.saveRecord({ ...device, ...fields });
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('emergency.instructions.save')}
      onSubmit={savePhotos}
    >
      <PhotoListField
        control={form.control}
        name='photoNames'
        label={joinDetails(device.name, device.location)}
        hint={t('emergency.instructions.hint')}
        recordId={device.id}
        maxPhotoCount={MAX_PHOTO_COUNT}
      />
    </FormTemplate>
  );
}

export function EditDeviceInstructionsScreen({
  route,
}: ScreenProps<'EditDeviceInstructions'>): ReactNode {
  const { t } = useTranslation();
  const { childId, medicineId } = route.params;
  const state = useRecordEditor('medicine', { id: medicineId, childId });
  const title = t('emergency.instructions.title');

  return (
    <FormLoader title={title} state={state}>
      {editor => <InstructionsForm title={title} editor={editor} />}
    </FormLoader>
  );
}
