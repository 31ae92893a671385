import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import { isSymptomKey } from '@/domain/diary/symptoms';
import type { Reaction } from '@/schemas/reaction';

import type { DateFormatter } from './dateFormatter';
import { formatChildNames } from './formatters';

/** A key from a later release is shown as stored, so that no symptom is hidden. */
export function formatSymptoms({ symptoms }: Reaction): string {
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
  return t('diary.suspects.note', {
    name: formatChildNames(profiles, [reaction.childId]),
    food: reaction.food,
    date: dates.formatDate(reaction.occurredAt),
  });
}
