import { t } from 'i18next';

import { readMedicinePage } from '@/database/queries/medicineStock';
import { getPlanQuery } from '@/database/queries/planQuery';
import { getDefaultPlan, getPlanId } from '@/domain/emergency/actionPlan';
import { getAdrenalineTimer } from '@/domain/emergency/adrenalineTimer';
import { getDeviceTextKey } from '@/domain/emergency/planMedicines';
import { getSevereStep } from '@/domain/emergency/planSteps';
import { getEpisodeDoses, getEpisodeQueryStart } from '@/domain/medicines/adrenalineDoses';
import type { Reminder } from '@/domain/reminders/reminderSchedule';
import { formatDrugName, formatLiveStepTitle } from '@/presenters/emergencyText';
import type { ActionPlan } from '@/schemas/actionPlan';
import type { Child } from '@/schemas/child';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { recordsApi } from '../recordsApi';
import type { StoreContext } from '../storeContext';
import type { RootState } from '../types';

export type TimerReminder = Reminder & { trigger: { type: 'date' } };

type TimerContext = StoreContext & { state: RootState; now: Date };

export interface TimerRecords {
  doseLogs: DoseLog[];
  children: Child[];
  plans: ActionPlan[];
  medicines: Medicine[];
}

export async function readTimerRecords({
  recordRepository,
  state,
  now,
}: TimerContext): Promise<TimerRecords> {
  const doseLogs = await recordRepository.listRecords({
    recordType: 'doseLog',
    minSortKey: getEpisodeQueryStart(now),
    fieldValues: { isAdrenaline: true },
  });
  if (doseLogs.length === 0 && state.unsavedDoses.length === 0) {
    return { doseLogs, children: [], plans: [], medicines: [] };
  }
  const [children, plans, medicinePage] = await Promise.all([
    recordRepository.listRecords({ recordType: 'child' }),
    recordRepository.listRecords({ recordType: 'actionPlan' }),
    readMedicinePage(recordRepository),
  ]);
  return { doseLogs, children, plans, medicines: medicinePage.records };
}

/** Returns `doseLogs` with the children and plans that screens have loaded. It reads no database. */
export function selectCachedTimerRecords(state: RootState, doseLogs: DoseLog[]): TimerRecords {
  const { listChildProfiles, listRecords } = recordsApi.endpoints;
  const children =
    listChildProfiles
      .select()(state)
      .data?.map(({ child }) => child) ?? [];
  const plans = children.flatMap(
    ({ id }) => listRecords.select(getPlanQuery(id))(state).data?.records ?? []
  );
  return { doseLogs, children, plans: plans as ActionPlan[], medicines: [] };
}

/** Returns the second-dose prompt of each child with a running timer, also for an unsaved dose. */
export function buildTimerReminders(
  { doseLogs, children, plans, medicines }: TimerRecords,
  { services, state, now }: TimerContext
): TimerReminder[] {
  return children.flatMap(({ id: childId, name }): TimerReminder[] => {
    const hasChildId = (record: { childId: string }): boolean => record.childId === childId;
    const timer = getAdrenalineTimer(
      getEpisodeDoses(doseLogs.filter(hasChildId), state.unsavedDoses.filter(hasChildId), now),
      now
    );
    if (!timer?.promptAt) {
      return [];
    }
    const plan =
      plans.find(({ id }) => id === getPlanId(childId)) ??
      getDefaultPlan(services.deviceInfo.regionCode);
    return [
      {
        category: 'adrenalineTimer',
        trigger: { type: 'date', date: timer.promptAt },
        target: { recordType: 'doseLog', recordId: timer.dose.id, childId },
        title: t('emergency.timer.notificationTitle', {
          name,
          drug: formatDrugName(plan.template),
        }),
        body: formatLiveStepTitle(getSevereStep(plan, 'secondDose'), {
          childName: name,
          template: plan.template,
          deviceTextKey: getDeviceTextKey(medicines.filter(hasChildId)),
        }),
      },
    ];
  });
}

export async function listTimerReminders(context: TimerContext): Promise<TimerReminder[]> {
  return buildTimerReminders(await readTimerRecords(context), context);
}
