import { t } from 'i18next';

import { groupOitDoses, type ReportPeriod, type ReportRecords } from '@/domain/clinic/clinicReport';
import { sortByOrder } from '@/domain/records/recordOrder';
import { getLadderProgress } from '@/domain/trials/ladderProgress';
import { formatReactionTitle, formatSymptoms } from '@/presenters/diaryText';
import { formatAllergen, joinDetails } from '@/presenters/formatters';
import { formatDose } from '@/presenters/medicinesText';
import { formatCofactors, formatOitDoseAmount, formatOitSchedule } from '@/presenters/oitText';
import {
  formatLadderProgress,
  formatPause,
  formatStepDate,
  formatTrialTitle,
} from '@/presenters/trialsText';
import type { FoodTrial } from '@/schemas/foodTrial';
import type { OitPlan } from '@/schemas/oit';
import type { Reaction } from '@/schemas/reaction';
import type { PrintableDocument } from '@/services/emergency';
import type { documents } from '@/translations/en/documents';

import {
  buildDocument,
  renderFacts,
  renderLines,
  renderNotice,
  renderPhotos,
  type DocumentContext,
} from './documentLayout';
import { html, type Content, type Markup } from './markup';

export type ReportSource = DocumentContext & ReportRecords & { period: ReportPeriod };

type ColumnName = keyof typeof documents.report.columns;

function formatInstant(instant: string, { dateFormatter }: ReportSource): string {
  return `${dateFormatter.formatDate(instant)}, ${dateFormatter.formatTime(instant)}`;
}

function renderEmptyText(): Markup {
  return html`<p>${t('documents.report.empty')}</p>`;
}

function renderTable(columnNames: ColumnName[], rows: Content[][]): Markup {
  if (rows.length === 0) {
    return renderEmptyText();
  }
  const renderRow = (cells: Markup[]): Markup =>
    html`<tr>
      ${cells}
    </tr>`;
  const headings = columnNames.map(name => html`<th>${t(`documents.report.columns.${name}`)}</th>`);
  return html`
    <table>
      <thead>
        ${renderRow(headings)}
      </thead>
      <tbody>
        ${rows.map(row => renderRow(row.map(cell => html`<td>${cell}</td>`)))}
      </tbody>
    </table>
  `;
}

function renderSection(title: string, blocks: Markup[]): Content {
  return [html`<h2>${title}</h2>`, blocks.length > 0 ? blocks : renderEmptyText()];
}

function renderSubsection(title: string, caption: string, table: Markup): Markup[] {
  return [html`<h3>${title}</h3>`, html`<p class="caption">${caption}</p>`, table];
}

function renderAllergies({ profile: { allergies } }: ReportSource): Markup {
  if (allergies.length === 0) {
    return html`<p>${t('allergies.none')}</p>`;
  }
  const rows = allergies.map(allergy => [
    html`<b>${formatAllergen(allergy)}</b>`,
    t(`allergies.types.${allergy.type}`),
    t(`allergies.severities.${allergy.severity}`),
    t(allergy.confirmed ? 'allergies.confirmed' : 'allergies.unconfirmed'),
    allergy.notes,
  ]);
  return renderTable(['food', 'type', 'severity', 'status', 'notes'], rows);
}

function renderReaction(reaction: Reaction, source: ReportSource): Markup {
  const { id, occurredAt, severity, outcome, photoNames } = reaction;
  const notRecorded = t('diary.notRecorded');
  const photos = renderPhotos(photoNames, source);
  const omittedCount = photoNames.length - photos.length;
  const doseLines = source.reactionDoses
    .filter(dose => dose.reactionId === id)
    .map(dose => joinDetails(formatDose(dose), formatInstant(dose.givenAt, source)));
  const facts = renderFacts([
    [t('diary.severity'), severity ? t(`diary.severities.${severity}`) : notRecorded],
    [t('diary.symptomsTitle'), formatSymptoms(reaction) || notRecorded],
    [t('diary.doses.title'), renderLines(doseLines, t('diary.doses.none'))],
    [t('diary.outcome'), outcome ? renderLines(outcome.split('\n')) : notRecorded],
  ]);

  return html`
    <article>
      <h3>${joinDetails(formatInstant(occurredAt, source), formatReactionTitle(reaction))}</h3>
      ${facts}
      <div class="photos">${photos}</div>
      <p>${omittedCount > 0 && t('documents.report.omittedPhotos', { count: omittedCount })}</p>
    </article>
  `;
}

function renderDoses(source: ReportSource): Markup {
  const reactionNote = t('medicines.doseLog.duringReaction');
  const rows = source.doseLogs.map(({ givenAt, drug, amount, isAdrenaline, reactionId }) => [
    formatInstant(givenAt, source),
    isAdrenaline ? html`<b>${drug}</b>` : drug,
    amount,
    reactionId !== null && reactionNote,
  ]);
  return renderTable(['date', 'medicine', 'amount', 'notes'], rows);
}

/** A ladder is printed whole, because its earlier steps explain the current one. */
function renderLadder(
  trial: FoodTrial,
  { ladderSteps, dateFormatter, now }: ReportSource
): Markup[] {
  const steps = sortByOrder(ladderSteps.filter(step => step.parentId === trial.id));
  const progress = getLadderProgress(trial, steps);
  const caption = joinDetails(
    t('documents.report.currentStatus', { status: t(`trials.statuses.${progress.status}`) }),
    formatLadderProgress(progress),
    trial.notes
  );
  const rows = steps.map((step, index) => [
    `${index + 1}. ${step.description}`,
    formatStepDate(step, dateFormatter, now),
    renderLines(step.pauses.map(pause => formatPause(pause, dateFormatter))),
  ]);
  const table = renderTable(['step', 'date', 'notes'], rows);
  return renderSubsection(formatTrialTitle(trial), caption, table);
}

function renderIntroduction(
  trial: FoodTrial,
  { trialEntries, dateFormatter }: ReportSource
): Markup[] {
  const rows = trialEntries
    .filter(entry => entry.parentId === trial.id)
    .map(({ date, amount, outcome, notes }) => [
      dateFormatter.formatDate(date),
      amount,
      t(`trials.outcomes.${outcome}`),
      notes,
    ]);
  if (rows.length === 0) {
    return [];
  }
  const caption = joinDetails(
    t('documents.report.currentStatus', { status: t(`trials.statuses.${trial.status}`) }),
    trial.notes
  );
  const table = renderTable(['date', 'amount', 'outcome', 'notes'], rows);
  return renderSubsection(formatTrialTitle(trial), caption, table);
}

function renderOitPlan(plan: OitPlan, { oitDoses, dateFormatter }: ReportSource): Markup[] {
  const runs = groupOitDoses(oitDoses.filter(dose => dose.parentId === plan.id));
  if (runs.length === 0 && !plan.active) {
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
      firstDose.reaction ? html`<b>${firstDose.reaction}</b>` : t('oit.dose.noReaction'),
      joinDetails(formatCofactors(firstDose), firstDose.notes),
    ];
  });
  const caption = joinDetails(
    t('documents.report.currentStatus', {
      status: t(plan.active ? 'oit.plan.active' : 'oit.plan.ended'),
    }),
    t('oit.proteinAmount', { doseMg: plan.doseMg }),
    plan.measuredAmount,
    formatOitSchedule(plan, dateFormatter)
  );
  const table = renderTable(['date', 'protein', 'reaction', 'notes'], rows);
  return renderSubsection(t('oit.planTitle', { food: plan.food }), caption, table);
}

function formatPeriod({ period, dateFormatter: { formatDate } }: ReportSource): string {
  const endDate = formatDate(period.endDate);
  return period.startDate
    ? t('documents.report.period', { startDate: formatDate(period.startDate), endDate })
    : t('documents.report.wholePeriod', { endDate });
}

export function buildClinicReport(source: ReportSource): PrintableDocument {
  const reactions = source.reactions.map(reaction => renderReaction(reaction, source));
  const trials = source.trials.flatMap(trial =>
    trial.kind === 'ladder' ? renderLadder(trial, source) : renderIntroduction(trial, source)
  );
  const oitPlans = source.oitPlans.flatMap(plan => renderOitPlan(plan, source));
  const sections = [
    renderSection(t('documents.report.allergies'), [renderAllergies(source)]),
    renderSection(t('documents.report.reactions'), reactions),
    renderSection(t('documents.report.doses'), [renderDoses(source)]),
    renderSection(t('documents.report.trials'), trials),
    renderSection(t('documents.report.oit'), oitPlans),
  ];
  const body = html`
    <p><b>${formatPeriod(source)}</b></p>
    ${source.hasUnreadableRecords && renderNotice(t('documents.report.unreadable'))}
    <main class="report">${sections}</main>
    <footer>
      ${t('documents.report.footer', { date: source.dateFormatter.formatDate(source.now.toISOString()) })}
    </footer>
  `;
  return buildDocument(t('documents.report.title'), body, source);
}
