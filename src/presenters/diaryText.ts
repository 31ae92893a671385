import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import { hasKnownTime, type SourceRecord } from '@/domain/diary/reactionSources';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import { isSymptomKey } from '@/domain/diary/symptoms';
import type { FoodTrial, LadderStep } from '@/schemas/foodTrial';
import type { OitPlan } from '@/schemas/oit';
import type { Reaction } from '@/schemas/reaction';

import type { DateFormatter } from './dateFormatter';
import { formatChildNames, joinDetails } from './formatters';
import { formatTrialTitle } from './trialsText';

/** A key from a later release is shown as stored, so that no symptom is hidden. */
export function formatSymptoms({ symptoms }: Pick<Reaction, 'symptoms'>): string {
  return symptoms.map(key => (isSymptomKey(key) ? t(`diary.symptoms.${key}`) : key)).join(', ');
}

export function formatReactionTitle({ food }: Reaction): string {
  return food || t('diary.unknownFood');
}

/** "Ada reacted to soya yogurt on 16 Jan 2027" */
export function formatReactionNote(
  { reaction }: SuspectedFood,
  profiles: ChildProfile[],
  dates: DateFormatter
): string {
  return t(reaction.isUncertain ? 'diary.suspects.uncertainNote' : 'diary.suspects.note', {
    name: formatChildNames(profiles, [reaction.childId]),
    food: reaction.food,
    date: dates.formatDate(reaction.occurredAt),
  });
}

/** Returns the distinct notes, since one reaction can have several suspects. */
export function formatReactionNotes(
  suspects: SuspectedFood[],
  profiles: ChildProfile[],
  dates: DateFormatter
): string[] {
  return [...new Set(suspects.map(suspect => formatReactionNote(suspect, profiles, dates)))];
}

/** "Yesterday, 17:30", or only the day when the time was never recorded. */
export function formatReactionTime(reaction: Reaction, dates: DateFormatter, now: Date): string {
  const format = hasKnownTime(reaction) ? dates.formatDateTime : dates.formatDay;
  return format(reaction.occurredAt, now);
}

type Exposure = Pick<Reaction, 'occurredAt' | 'eatenAt' | 'amountEaten' | 'isThroughBreastMilk'>;

/** "Two spoonfuls · Eaten at 12:25 · Through breast milk" */
export function formatExposure(exposure: Exposure, dates: DateFormatter): string {
  const { occurredAt, eatenAt, amountEaten, isThroughBreastMilk } = exposure;
  return joinDetails(
    amountEaten,
    eatenAt &&
      t(isSameDay(eatenAt, occurredAt) ? 'diary.exposure.atTime' : 'diary.exposure.onDate', {
        date: dates.formatDayAndMonth(eatenAt),
        time: dates.formatTime(eatenAt),
      }),
    isThroughBreastMilk && t('diary.exposure.breastMilk')
  );
}

/** On a ladder the amount includes the step, which says in what form the food was eaten. */
export function formatSourceAmount(record: SourceRecord, steps: LadderStep[]): string {
  switch (record.recordType) {
    case 'trialEntry':
      return joinDetails(steps.find(step => step.id === record.stepId)?.description, record.amount);
    case 'ladderStep':
      return record.description;
    case 'oitDose':
      return record.status === 'skipped' ? '' : t('oit.proteinAmount', { doseMg: record.doseMg });
  }
}

/** "Salmon trial", "Milk ladder" or "Peanut OIT" */
export function formatSourceTitle(parent: FoodTrial | OitPlan): string {
  const { food } = parent;
  if (parent.recordType === 'oitPlan') {
    return t('oit.planTitle', { food });
  }
  return parent.kind === 'ladder' ? formatTrialTitle(parent) : t('diary.link.trialTitle', { food });
}
