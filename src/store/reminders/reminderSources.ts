import { listAppointmentReminders } from '../clinic/appointmentReminders';
import { listTimerReminders } from '../emergency/timerReminders';
import type { ReminderSource } from '../reminderSource';
import { listMedicineReminders, listOitReminders } from './treatmentReminders';

/** Each record type that a source reads must set `affectsReminders` in `RECORD_DEFINITIONS`. */
export const REMINDER_SOURCES: ReminderSource[] = [
  listTimerReminders,
  listMedicineReminders,
  listOitReminders,
  listAppointmentReminders,
];
