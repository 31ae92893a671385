import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { Row } from '@/components/atomic/Layout';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateField } from '@/components/molecules/fields/DateField';
import { PickerButton } from '@/components/molecules/fields/PickerButton';
import { TextField } from '@/components/molecules/fields/TextField';
import { FormLoader } from '@/components/templates/FormLoader';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useZodForm } from '@/hooks/useZodForm';
import { APPOINTMENT_REMINDER_DAYS, APPOINTMENT_REMINDER_TIME } from '@/schemas/clinic';
import { createAppointmentFormSchema } from '@/schemas/forms/clinicForms';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

import { ClinicRecordForm } from './ClinicRecordForm';

interface AppointmentFormProps {
  title: string;
  editor: RecordEditor<'appointment'>;
}

function AppointmentForm({ title, editor }: AppointmentFormProps): ReactNode {
  const { t } = useTranslation();
  const { record } = editor;
  const { formatTimeOfDay } = useDateFormatter();
  const requestReminderPermission = useRequestReminderPermission();
  const form = useZodForm(
    createAppointmentFormSchema(toCalendarDate(useNow()), record?.date),
    record ?? { date: null, time: null, clinic: '', remindDaysBefore: 1 }
  );
  const { control } = form;
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;

  async function saveAppointment(fields: RecordFields<'appointment'>): Promise<void> {
    await editor.saveRecord(fields);
    if (fields.remindDaysBefore !== null) {
      requestReminderPermission();
    }
  }

  return (
    <ClinicRecordForm
      title={title}
      textKey='appointments'
      form={form}
      recordId={record?.id}
      onSave={saveAppointment}
    >
      <DateField control={control} name='date' label={t('clinic.date')} />
      <Row gap='xs'>
        <PickerButton mode='time' label={t('common.time')} value={time} onChange={setTime} />
        {time !== null && (
          <IconAction
            icon='close'
            label={t('common.clearField', { label: t('common.time') })}
            onPress={() => setTime(null)}
          />
        )}
      </Row>
      <TextField control={control} name='clinic' label={t('clinic.appointments.clinic')} />
      <ChoiceField
        control={control}
        name='remindDaysBefore'
        label={t('clinic.appointments.reminder')}
        hint={t('clinic.appointments.reminderHint', {
          time: formatTimeOfDay(APPOINTMENT_REMINDER_TIME),
        })}
        options={[
          ...APPOINTMENT_REMINDER_DAYS.map(count => ({
            value: count,
            label: t('clinic.appointments.daysBefore', { count }),
          })),
          { value: null, label: t('clinic.appointments.noReminder') },
        ]}
      />
    </ClinicRecordForm>
  );
}

export function EditAppointmentScreen({ route }: ScreenProps<'EditAppointment'>): ReactNode {
  const { t } = useTranslation();
  const { childId, appointmentId } = route.params;
  const profile = useChildProfile(childId);
  const state = useRecordEditor('appointment', { id: appointmentId, childId });
  const title = t('clinic.appointments.editorTitle', { name: profile.child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <AppointmentForm title={title} editor={editor} />}
    </FormLoader>
  );
}
