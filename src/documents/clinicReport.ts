import { t } from 'i18next';

import { hasKnownTime, isReactionUncertain } from '@/domain/diary/reactionSources';
import {
  formatExposure,
  formatReactionTitle,
  formatSourceTitle,
  formatSymptoms,
} from '@/presenters/diaryText';
import { joinDetails } from '@/presenters/formatters';
import { formatDose, formatLoggedAmount, formatLoggedDrug } from '@/presenters/medicinesText';
import type { Reaction } from '@/schemas/reaction';
import type { PrintableDocument } from '@/services/emergency';

import {
  buildDocument,
  renderFacts,
  renderLines,
  renderNotice,
  renderPhotos,
} from './documentLayout';
import { html, type Content, type Markup } from './markup';
import { formatInstant, renderSection, renderTable, type ReportSource } from './reportLayout';
import { renderProfileSections } from './reportProfile';
import { renderOitPlan, renderTrial } from './reportTrials';

function renderReaction(reaction: Reaction, source: ReportSource): Markup {
  const { id, occurredAt, severity, outcome, photoNames } = reaction;
  const notRecorded = t('diary.notRecorded');
  const photos = renderPhotos(photoNames, source);
  const omittedCount = photoNames.length - photos.length;
  const doseLines = source.reactionDoses
    .filter(dose => dose.reactionId === id)
    .map(dose => joinDetails(formatDose(dose), formatInstant(dose.givenAt, source)));
  const time = hasKnownTime(reaction)
    ? formatInstant(occurredAt, source)
    : source.dateFormatter.formatDate(occurredAt);
  const uncertainty = isReactionUncertain(reaction) && t('trials.outcomes.unsure');
  const parent = [...source.trials, ...source.oitPlans].find(
    record => record.id === reaction.source?.parentId
  );
  const facts: [string, Content][] = [
    [t('documents.report.during'), parent && formatSourceTitle(parent)],
    [t('diary.exposure.eaten'), formatExposure(reaction, source.dateFormatter)],
    [t('diary.severity'), severity ? t(`diary.severities.${severity}`) : notRecorded],
    [
      t('diary.symptomsTitle'),
      joinDetails(formatSymptoms(reaction), reaction.notes) || notRecorded,
    ],
    [t('diary.doses.title'), renderLines(doseLines, t('diary.doses.none'))],
    [t('diary.outcome'), outcome ? renderLines(outcome.split('\n')) : notRecorded],
  ];

  return html`
    <article>
      <h3>${joinDetails(time, formatReactionTitle(reaction), uncertainty)}</h3>
      ${renderFacts(facts.filter(([, value]) => value))}
      <div class="photos">${photos}</div>
      <p>${omittedCount > 0 && t('documents.report.omittedPhotos', { count: omittedCount })}</p>
    </article>
  `;
}

function renderDoses(source: ReportSource): Markup {
  const reactionNote = t('medicines.doseLog.duringReaction');
  const rows = source.doseLogs.map(({ givenAt, drug, isAdrenaline, reactionId, ...dose }) => [
    formatInstant(givenAt, source),
    isAdrenaline ? html`<b>${formatLoggedDrug(drug)}</b>` : drug,
    formatLoggedAmount(dose),
    reactionId !== null && reactionNote,
  ]);
  return renderTable(['date', 'medicine', 'amount', 'notes'], rows);
}

function formatPeriod({ period, dateFormatter: { formatDate } }: ReportSource): string {
  const endDate = formatDate(period.endDate);
  return period.startDate
    ? t('documents.report.period', { startDate: formatDate(period.startDate), endDate })
    : t('documents.report.wholePeriod', { endDate });
}

export function buildClinicReport(source: ReportSource): PrintableDocument {
  const reactions = source.reactions.map(reaction => renderReaction(reaction, source));
  const trials = source.trials.flatMap(trial => renderTrial(trial, source));
  const oitPlans = source.oitPlans.flatMap(plan => renderOitPlan(plan, source));
  const sections = [
    renderProfileSections(source),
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
