import type { DoseLog, Medicine } from '@/schemas/medicine';

import { findOverdueSlot, listDailySchedules } from './dailySchedules';
import {
  compareByExpiry,
  getMedicineCategory,
  getMedicineStatus,
  isAdrenalineDevice,
  type MedicineCategory,
  type MedicineStatus,
} from './medicineStatus';

const SEVERITY_ORDER = ['danger', 'warning', 'info'] as const;

type AlertSeverity = (typeof SEVERITY_ORDER)[number];

export type MedicineAlert = { severity: AlertSeverity; medicine: Medicine } & (
  { kind: 'status'; status: Exclude<MedicineStatus, 'inDate'> } | { kind: 'overdue'; dueAt: string }
);

type StatusSeverities = Partial<Record<MedicineStatus, AlertSeverity>>;

const SEVERITIES_BY_CATEGORY: Record<MedicineCategory, StatusSeverities> = {
  adrenaline: { used: 'danger', expired: 'danger', expiring: 'warning', noExpiry: 'warning' },
  other: { used: 'info', expired: 'warning', expiring: 'info' },
};

/** Returns undefined for a `status` that needs no action. */
export function getStatusSeverity(
  medicine: Medicine,
  status: MedicineStatus
): AlertSeverity | undefined {
  return SEVERITIES_BY_CATEGORY[getMedicineCategory(medicine)][status];
}

function listStatusAlerts(medicines: Medicine[], now: Date): MedicineAlert[] {
  return medicines.flatMap(medicine => {
    const status = getMedicineStatus(medicine, now);
    const severity = getStatusSeverity(medicine, status);
    return severity && status !== 'inDate' ? { kind: 'status', severity, medicine, status } : [];
  });
}

function listOverdueAlerts(medicines: Medicine[], doses: DoseLog[], now: Date): MedicineAlert[] {
  return listDailySchedules(medicines)
    .flatMap(schedule => findOverdueSlot(schedule, doses, now) ?? [])
    .map(({ medicine, dueAt }) => ({ kind: 'overdue', severity: 'info', medicine, dueAt }));
}

function compareAlerts(first: MedicineAlert, second: MedicineAlert): number {
  return (
    SEVERITY_ORDER.indexOf(first.severity) - SEVERITY_ORDER.indexOf(second.severity) ||
    Number(isAdrenalineDevice(second.medicine)) - Number(isAdrenalineDevice(first.medicine)) ||
    Number(second.kind === 'overdue') - Number(first.kind === 'overdue') ||
    compareByExpiry(first.medicine, second.medicine)
  );
}

/** Returns the most urgent alert first. With `doses` undefined, no dose is reported as overdue. */
export function listMedicineAlerts(
  medicines: Medicine[],
  doses: DoseLog[] | undefined,
  now: Date
): MedicineAlert[] {
  const overdueAlerts = doses ? listOverdueAlerts(medicines, doses, now) : [];
  return [...listStatusAlerts(medicines, now), ...overdueAlerts].sort(compareAlerts);
}
