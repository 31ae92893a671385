import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { WrapRow } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { StatusChip } from '@/components/atomic/StatusChip';
import { CollapsibleRow } from '@/components/molecules/CollapsibleRow';
import { ListCard, ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { ReminderNotice } from '@/components/organisms/reminders/ReminderNotice';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatAppointmentTime } from '@/presenters/clinicText';
import type { Appointment } from '@/schemas/clinic';

interface AppointmentSectionProps {
  childId: string;
  /** Oldest first. */
  appointments: Appointment[];
  now: Date;
}

export function AppointmentSection({
  childId,
  appointments,
  now,
}: AppointmentSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const today = toCalendarDate(now);
  const upcomingAppointments = appointments.filter(({ date }) => date >= today);
  const pastAppointments = appointments.filter(({ date }) => date < today).reverse();

  function openEditor(appointmentId?: string): void {
    navigation.navigate('EditAppointment', { childId, appointmentId });
  }

  return (
    <Section title={t('clinic.appointments.title')}>
      {upcomingAppointments.map(appointment => (
        <ListCard
          key={appointment.id}
          leading={<Picture name='clinic' backdrop='sky' size={52} />}
          title={formatAppointmentTime(appointment, dates)}
          description={appointment.clinic}
          onPress={() => openEditor(appointment.id)}
        >
          <WrapRow gap='xs'>
            <StatusChip
              tone='info'
              label={capitalizeText(dates.formatRelativeDay(appointment.date, now))}
            />
            {appointment.remindDaysBefore !== null && (
              <StatusChip
                tone='neutral'
                icon='bell-outline'
                label={t('clinic.appointments.daysBefore', { count: appointment.remindDaysBefore })}
              />
            )}
          </WrapRow>
        </ListCard>
      ))}
      {upcomingAppointments.some(appointment => appointment.remindDaysBefore !== null) && (
        <ReminderNotice />
      )}
      <ActionButton
        variant={upcomingAppointments.length > 0 ? 'text' : 'tonal'}
        icon='plus'
        label={t('clinic.appointments.add')}
        onPress={() => openEditor()}
      />
      {pastAppointments.length > 0 && (
        <ListGroup>
          <CollapsibleRow
            title={t('clinic.appointments.pastTitle', { count: pastAppointments.length })}
          >
            <ListGroup>
              {pastAppointments.map(appointment => (
                <ListRow
                  key={appointment.id}
                  title={formatAppointmentTime(appointment, dates)}
                  description={appointment.clinic}
                  onPress={() => openEditor(appointment.id)}
                />
              ))}
            </ListGroup>
          </CollapsibleRow>
        </ListGroup>
      )}
    </Section>
  );
}
