import { t } from 'i18next';

import type { Appointment, TestResult } from '@/schemas/clinic';

import type { DateFormatter } from './dateFormatter';
import { joinDetails } from './formatters';

/** "2 Feb 2027, 10:30" */
export function formatAppointmentTime({ date, time }: Appointment, dates: DateFormatter): string {
  const dateText = dates.formatDate(date);
  return time
    ? t('common.dateTime', { date: dateText, time: dates.formatTimeOfDay(time) })
    : dateText;
}

/** "Blood test (IgE) · Ara h 2" */
export function formatTestName({ kind, component }: TestResult): string {
  return joinDetails(t(`clinic.tests.kinds.${kind}`), component);
}

/** Returns the result as typed, and adds the unit to a number that has none. */
export function formatTestResult({
  kind,
  resultText,
  measurement,
  challengeOutcome,
}: TestResult): string {
  if (kind === 'foodChallenge') {
    return challengeOutcome ? t(`clinic.tests.outcomes.${challengeOutcome}`) : '';
  }
  return measurement && /\d$/.test(resultText)
    ? `${resultText} ${t(`clinic.tests.units.${kind}`)}`
    : resultText;
}
