import { t } from 'i18next';

import { isSymptomKey } from '@/domain/diary/symptoms';
import type { Reaction } from '@/schemas/reaction';

/** A key from a later release is shown as stored, so that no symptom is hidden. */
export function formatSymptoms({ symptoms }: Reaction): string {
  return symptoms.map(key => (isSymptomKey(key) ? t(`diary.symptoms.${key}`) : key)).join(', ');
}

export function formatReactionTitle({ food }: Reaction): string {
  return food || t('diary.unknownFood');
}
