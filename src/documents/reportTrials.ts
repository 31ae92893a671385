import { t } from 'i18next';

import { getStepAtEnd, groupOitDoses, isLadderInPeriod } from '@/domain/clinic/clinicReport';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { getFieldValues } from '@/domain/records/fieldValues';
import { sortByOrder } from '@/domain/records/recordOrder';
import { getLadderProgress } from '@/domain/trials/ladderProgress';
import { formatSourceAmount } from '@/presenters/diaryText';
import { formatAlternatives, joinDetails } from '@/presenters/formatters';
import {
  formatCofactors,
  formatOitDoseAmount,
  formatOitSchedule,
  formatPrescribedDose,
} from '@/presenters/oitText';
import {
  formatLadderProgress,
  formatPause,
  formatStepDate,
  formatTrialTitle,
} from '@/presenters/trialsText';
import type { FoodTrial, TrialEntry } from '@/schemas/foodTrial';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { renderLines } from './documentLayout';
import { html, type Content, type Markup } from './markup';
import { renderSubsection, renderTable, type ReportSource } from './reportLayout';

function renderEntries(
  entries: TrialEntry[],
  { ladderSteps, dateFormatter }: ReportSource
): Markup {
  const rows = entries.map(entry => [
    dateFormatter.formatDate(entry.date),
    formatSourceAmount(entry, ladderSteps),
    t(`trials.outcomes.${entry.outcome}`),
    entry.notes,
  ]);
  return renderTable(['date', 'amount', 'outcome', 'notes'], rows);
}

/** A ladder includes its steps from before the period, because they explain the current one. */
function renderLadder(trial: FoodTrial, entries: TrialEntry[], source: ReportSource): Markup[] {
  const { ladderSteps, period, dateFormatter, now } = source;
  const steps = sortByOrder(ladderSteps.filter(step => step.parentId === trial.id));
  if (entries.length === 0 && !isLadderInPeriod(trial, steps, period)) {
    return [];
  }
  const progress = getLadderProgress(trial, steps);
  const caption = joinDetails(
    t('documents.report.currentStatus', { status: t(`trials.statuses.${progress.status}`) }),
    formatLadderProgress(progress),
    trial.notes
  );
  const rows = steps
    .map(step => getStepAtEnd(step, period))
    .map((step, index) => [
      `${index + 1}. ${step.description}`,
      formatStepDate(step, dateFormatter, now),
      renderLines(step.pauses.map(pause => formatPause(pause, dateFormatter))),
    ]);
  const blocks = renderSubsection(
    formatTrialTitle(trial),
    caption,
    renderTable(['step', 'date', 'notes'], rows)
  );
  return entries.length > 0 ? [...blocks, renderEntries(entries, source)] : blocks;
}

export function renderTrial(trial: FoodTrial, source: ReportSource): Markup[] {
  const entries = source.trialEntries.filter(entry => entry.parentId === trial.id);
  if (trial.kind === 'ladder') {
    return renderLadder(trial, entries, source);
  }
  const caption = joinDetails(
    t('documents.report.currentStatus', { status: t(`trials.statuses.${trial.status}`) }),
    trial.notes
  );
  return entries.length > 0
    ? renderSubsection(formatTrialTitle(trial), caption, renderEntries(entries, source))
    : [];
}

/** "No reaction" beside a skipped dose would read as a dose that was tolerated. */
function renderDoseReaction({ reaction, status }: OitDose): Content {
  return reaction ? html`<b>${reaction}</b>` : status !== 'skipped' && t('oit.dose.noReaction');
}

export function renderOitPlan(
  plan: OitPlan,
  { oitDoses, period, dateFormatter }: ReportSource
): Markup[] {
  const runs = groupOitDoses(oitDoses.filter(dose => dose.parentId === plan.id));
  const isActiveInPeriod =
    plan.active && toCalendarDate(new Date(plan.createdAt)) <= period.endDate;
  if (runs.length === 0 && !isActiveInPeriod) {
    return [];
  }
  const rows = runs.map(({ firstDose, lastDose, doseCount }) => {
    const dates = new Set(
      [firstDose, lastDose].map(dose => dateFormatter.formatDate(dose.takenAt))
    );
    return [
      [...dates].join(' – '),
      joinDetails(
        formatOitDoseAmount(firstDose),
        doseCount > 1 && t('documents.report.doseCount', { doseCount })
      ),
      renderDoseReaction(firstDose),
      joinDetails(formatCofactors(firstDose), firstDose.notes),
    ];
  });
  const caption = joinDetails(
    t('documents.report.currentStatus', {
      status: t(plan.active ? 'oit.plan.active' : 'oit.plan.ended'),
    }),
    formatPrescribedDose(plan),
    formatAlternatives(getFieldValues(plan, 'measuredAmount')),
    formatOitSchedule(plan, dateFormatter)
  );
  const table = renderTable(['date', 'protein', 'reaction', 'notes'], rows);
  return renderSubsection(t('oit.planTitle', { food: plan.food }), caption, table);
}
