import { t } from 'i18next';

import { isPastDate } from '@/domain/dates/calendarDate';
import { isExposure } from '@/domain/trials/allergenHistory';
import type { FoodConflict } from '@/domain/trials/foodConflicts';
import type { LadderProgress } from '@/domain/trials/ladderProgress';
import type { FoodTrial, LadderStep, StepPause, TrialEntry } from '@/schemas/foodTrial';

import type { DateFormatter } from './dateFormatter';
import { formatAllergenList, joinDetails } from './formatters';

/** Returns "Milk ladder" or "Salmon". A food that was typed as "Milk ladder" is unchanged. */
export function formatTrialTitle({ kind, food }: FoodTrial): string {
  const affix = t(`trials.kinds.${kind}.title`, { food: '' }).trim();
  return food.toLowerCase().includes(affix) ? food : t(`trials.kinds.${kind}.title`, { food });
}

export function formatLadderProgress({ currentIndex, stepCount }: LadderProgress): string {
  if (currentIndex !== null) {
    return t('trials.ladder.progress', { number: currentIndex + 1, stepCount });
  }
  return stepCount === 0 ? t('trials.ladder.noSteps') : t('trials.ladder.allDone');
}

/** A past target has no relative day, because a step is never overdue. */
export function formatStepDate(step: LadderStep, dates: DateFormatter, now: Date): string {
  const { doneAt, targetDate } = step;
  if (doneAt !== null) {
    return t('trials.steps.done', { date: dates.formatDate(doneAt) });
  }
  if (targetDate === null) {
    return t('trials.steps.noTarget');
  }
  return joinDetails(
    t('trials.steps.target', { date: dates.formatDate(targetDate) }),
    !isPastDate(targetDate, now) && dates.formatRelativeDay(targetDate, now)
  );
}

/** Returns "Paused since 9 Jan 2027 · Illness · notes". */
export function formatPause(pause: StepPause, { formatDate }: DateFormatter): string {
  const date = formatDate(pause.pausedAt);
  return joinDetails(
    t(pause.resumedAt === null ? 'trials.pauses.open' : 'trials.pauses.closed', { date }),
    t(`trials.pauses.reasons.${pause.reason}`),
    pause.notes
  );
}

/** Returns "Contains milk and kiwi". */
export function formatConflict({ level, allergies }: FoodConflict): string {
  return t(`trials.conflict.${level}`, { allergens: formatAllergenList(allergies) });
}

type DatedOutcome = Pick<TrialEntry, 'date' | 'outcome'>;

/** Returns "Reaction on 9 Jan 2027". */
export function formatDatedOutcome(entry: DatedOutcome, { formatDate }: DateFormatter): string {
  return t('trials.entries.datedOutcome', {
    outcome: t(`trials.outcomes.${entry.outcome}`),
    date: formatDate(entry.date),
  });
}

/** Returns "Last tried 2 days ago". */
export function formatLastEntry(
  entry: DatedOutcome | undefined,
  { formatRelativeDay }: DateFormatter,
  now: Date
): string {
  if (!entry) {
    return t('trials.entries.none');
  }
  const time = formatRelativeDay(entry.date, now);
  return t(`trials.entries.${isExposure(entry) ? 'lastTried' : 'lastRefused'}`, { time });
}
