import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { Picture } from '@/components/atomic/Picture';
import { ToneCard } from '@/components/atomic/ToneCard';
import { FoodBadge } from '@/components/organisms/trials/FoodBadge';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { type RestPeriod } from '@/domain/home/todayItems';
import type { RecurringFood } from '@/domain/trials/repeatOffers';
import type { TodayItems } from '@/hooks/home/useTodayItems';
import { useRecordRepeatEntry } from '@/hooks/trials/useRecordRepeatEntry';
import { useChildName } from '@/hooks/useChildName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatAppointmentTime } from '@/presenters/clinicText';
import { joinDetails } from '@/presenters/formatters';
import type { Appointment } from '@/schemas/clinic';
import type { Medicine } from '@/schemas/medicine';

import { AntihistamineShortcut } from './AntihistamineShortcut';
import { AsNeededRow, DoseRow } from './TodayDoseRows';
import { TodayRow } from './TodayRow';

function RestRow({ plan, endsAt }: RestPeriod): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useDateFormatter().formatTime(endsAt);
  const { id: planId, childId, food } = plan;
  const name = useChildName(childId);
  return (
    <TodayRow
      leading={<IconBadge icon='timer-sand' tone='info' />}
      title={t('home.today.restTitle', { name, time })}
      description={t('home.today.restDescription', { food: food.toLowerCase() })}
      onPress={() => navigation.navigate('OitPlan', { childId, planId })}
    />
  );
}

function FoodRow({ trial, lastEatenDate, now }: RecurringFood & { now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useDateFormatter();
  const { run, isPending } = useRecordRepeatEntry(trial);
  const { id: trialId, childId, food } = trial;
  const title = t('trials.entries.editorTitle', { food, name: useChildName(childId) });
  return (
    <TodayRow
      leading={<FoodBadge food={food} />}
      title={title}
      description={t('home.today.lastEaten', { day: formatRelativeDay(lastEatenDate, now) })}
      onPress={() => navigation.navigate('Introduction', { childId, trialId })}
      action={
        lastEatenDate !== toCalendarDate(now) && {
          label: t('home.today.ateIt'),
          'aria-label': joinDetails(t('trials.repeat.label'), title),
          isPending,
          onPress: run,
        }
      }
    />
  );
}

function AppointmentRow({ appointment, now }: { appointment: Appointment; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const { childId, date, clinic } = appointment;
  const name = useChildName(childId);
  return (
    <TodayRow
      leading={<Picture name='clinic' backdrop='lilac' />}
      title={t('home.today.appointmentTitle', {
        name,
        day: dateFormatter.formatRelativeDay(date, now),
      })}
      description={joinDetails(formatAppointmentTime(appointment, dateFormatter), clinic)}
      onPress={() => navigation.navigate('ClinicVisit', { childId })}
    />
  );
}

interface TodayCardProps {
  items: TodayItems;
  antihistamines: Medicine[];
  now: Date;
}

export function TodayCard({ items, antihistamines, now }: TodayCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ToneCard>
      <Heading>{t('common.today')}</Heading>
      {items.doseItems.map(item => (
        <DoseRow key={item.id} item={item} now={now} />
      ))}
      {items.restPeriods.map(period => (
        <RestRow key={period.id} {...period} />
      ))}
      {items.asNeededItems.map(item => (
        <AsNeededRow key={item.lastDose.id} item={item} now={now} />
      ))}
      {items.foods.map(food => (
        <FoodRow key={food.trial.id} {...food} now={now} />
      ))}
      {items.appointments.map(item => (
        <AppointmentRow key={item.id} appointment={item} now={now} />
      ))}
      {antihistamines.map(medicine => (
        <AntihistamineShortcut key={medicine.id} medicine={medicine} variant='button' />
      ))}
    </ToneCard>
  );
}
