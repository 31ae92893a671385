import { t } from 'i18next';

import { listChildProfiles } from '@/database/childProfiles';
import { getAdrenalineTimer } from '@/domain/emergency/adrenalineTimer';
import { getEpisodeDoses, getEpisodeQueryStart } from '@/domain/medicines/adrenalineDoses';
import type { Reminder } from '@/domain/reminders/reminderSchedule';
import { formatDrugName } from '@/presenters/emergencyText';
import { formatSevereStep } from '@/presenters/planStepText';

import type { StoreContext } from '../storeContext';
import type { RootState } from '../types';
import { readPlanSource } from './readPlanSource';

export type TimerReminder = Reminder & { trigger: { type: 'date' } };

/** Returns the second-dose prompt of each child with a running timer, also for an unsaved dose. */
export async function listTimerReminders(
  context: StoreContext & { state: RootState; now: Date }
): Promise<TimerReminder[]> {
  const { recordRepository, state, now } = context;
  const doseLogs = await recordRepository.listRecords({
    recordType: 'doseLog',
    minSortKey: getEpisodeQueryStart(now),
    fieldValues: { isAdrenaline: true },
  });
  if (doseLogs.length === 0 && state.unsavedDoses.length === 0) {
    return [];
  }

  const reminders: TimerReminder[] = [];
  for (const profile of await listChildProfiles(recordRepository)) {
    const { id: childId, name } = profile.child;
    const doses = getEpisodeDoses(
      doseLogs.filter(dose => dose.childId === childId),
      state.unsavedDoses.filter(dose => dose.childId === childId),
      now
    );
    const timer = getAdrenalineTimer(doses, now);
    if (timer?.promptAt) {
      const source = await readPlanSource(context, state, profile);
      reminders.push({
        category: 'adrenalineTimer',
        trigger: { type: 'date', date: timer.promptAt },
        target: { recordType: 'doseLog', recordId: timer.dose.id, childId },
        title: t('emergency.timer.notificationTitle', {
          name,
          drug: formatDrugName(source.plan.template),
        }),
        body: formatSevereStep('secondDose', source).title,
      });
    }
  }
  return reminders;
}
