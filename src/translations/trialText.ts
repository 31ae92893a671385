import { t } from 'i18next';

import { toCalendarDate } from '@/domain/dates/calendarDate';
import type { LadderProgress } from '@/domain/trials/ladderProgress';
import type { FoodTrial, LadderStep, StepPause } from '@/schemas/foodTrial';

import type { DateFormatter } from './dateFormatter';
import { joinDetails } from './formatters';

/** Returns "Milk ladder" or "Trying Salmon". */
export function formatTrialTitle({ kind, food }: FoodTrial): string {
  return t(`trials.kinds.${kind}.title`, { food });
}

export function formatLadderProgress({ currentIndex, stepCount }: LadderProgress): string {
  if (currentIndex !== null) {
    return t('trials.ladder.progress', { number: currentIndex + 1, stepCount });
  }
  return stepCount === 0 ? t('trials.ladder.noSteps') : t('trials.ladder.allDone');
}

/** A past target has no relative day, because a step is never overdue. */
export function formatStepDate(step: LadderStep, formatter: DateFormatter, now: Date): string {
  const { doneAt, targetDate } = step;
  if (doneAt !== null) {
    return t('trials.steps.done', { date: formatter.formatDate(doneAt) });
  }
  if (targetDate === null) {
    return t('trials.steps.noTarget');
  }
  return joinDetails(
    t('trials.steps.target', { date: formatter.formatDate(targetDate) }),
    targetDate >= toCalendarDate(now) && formatter.formatRelativeDay(targetDate, now)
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
