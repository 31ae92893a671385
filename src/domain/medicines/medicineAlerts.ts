import type { DoseLog, Medicine } from '@/schemas/medicine';

import { findOverdueTime } from './doses';
import {
  compareByExpiry,
  getMedicineStatus,
  isAdrenalineDevice,
  type MedicineStatus,
} from './medicineStatus';

const SEVERITY_ORDER = ['danger', 'warning', 'info'] as const;

type AlertSeverity = (typeof SEVERITY_ORDER)[number];

export type MedicineAlert = { severity: AlertSeverity; medicine: Medicine } & (
  { kind: 'status'; status: Exclude<MedicineStatus, 'inDate'> } | { kind: 'overdue'; dueAt: string }
);

type StatusSeverities = Partial<Record<MedicineStatus, AlertSeverity>>;

const ADRENALINE_SEVERITIES: StatusSeverities = {
  used: 'danger',
  expired: 'danger',
  expiring: 'warning',
  noExpiry: 'warning',
};

const OTHER_SEVERITIES: StatusSeverities = { expired: 'warning', expiring: 'info', used: 'info' };

/** Returns undefined for a `status` that needs no action. */
export function getStatusSeverity(
  medicine: Medicine,
  status: MedicineStatus
): AlertSeverity | undefined {
  return (isAdrenalineDevice(medicine) ? ADRENALINE_SEVERITIES : OTHER_SEVERITIES)[status];
}

function listAlerts(medicine: Medicine, doses: DoseLog[] | undefined, now: Date): MedicineAlert[] {
  const alerts: MedicineAlert[] = [];
  const status = getMedicineStatus(medicine, now);
  const severity = getStatusSeverity(medicine, status);
  if (severity && status !== 'inDate') {
    alerts.push({ kind: 'status', severity, medicine, status });
  }
  const dueAt = doses && findOverdueTime(medicine, doses, now);
  if (dueAt) {
    alerts.push({ kind: 'overdue', severity: 'info', medicine, dueAt });
  }
  return alerts;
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
  return medicines.flatMap(medicine => listAlerts(medicine, doses, now)).sort(compareAlerts);
}
