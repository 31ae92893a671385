import { t } from 'i18next';

import { groupTestResults } from '@/domain/clinic/testSeries';
import { getFieldValues } from '@/domain/records/fieldValues';
import { formatAllergyStatus, formatToleratedForm } from '@/presenters/allergyText';
import { formatTestName, formatTestResult } from '@/presenters/clinicText';
import { formatAllergen, formatWeight, joinDetails } from '@/presenters/formatters';
import { formatExpiry } from '@/presenters/medicinesText';
import { getAllergyKind } from '@/schemas/allergy';
import { getWeightEntry } from '@/schemas/weight';

import { renderFacts, renderLines } from './documentLayout';
import { html, type Content, type Markup } from './markup';
import { renderSection, renderTable, type ReportSource } from './reportLayout';

function renderAllergies({ profile, dateFormatter }: ReportSource): Markup[] {
  const rows = profile.allergies.map(allergy => [
    html`<b>${formatAllergen(allergy)}</b>`,
    t(`allergies.kinds.${getAllergyKind(allergy)}`),
    t(`allergies.severities.${allergy.severity}`),
    t(allergy.confirmed ? 'allergies.confirmed' : 'allergies.unconfirmed'),
    renderLines(
      allergy.toleratedForms.map(form => formatToleratedForm(form, allergy, dateFormatter))
    ),
    allergy.notes,
  ]);
  return [
    rows.length > 0
      ? renderTable(['food', 'type', 'severity', 'status', 'tolerated', 'notes'], rows)
      : html`<p>${t('allergies.none')}</p>`,
    ...profile.outgrownAllergies.map(
      allergy =>
        html`<p>
          ${joinDetails(formatAllergen(allergy), formatAllergyStatus(allergy, dateFormatter))}
        </p>`
    ),
  ];
}

function renderWeight({ profile: { child }, dateFormatter }: ReportSource): Markup {
  const weight = formatWeight(child);
  const date = getFieldValues(child, 'weightKg').length === 1 && getWeightEntry(child)?.date;
  const dateText = date
    ? t('children.weightDate', { date: dateFormatter.formatDate(date) })
    : t('documents.report.undated');
  return renderFacts([
    [t('documents.report.weight'), weight ? joinDetails(weight, dateText) : t('diary.notRecorded')],
  ]);
}

function renderMedicines({ medicines, dateFormatter }: ReportSource): Markup {
  const rows = medicines
    .filter(medicine => medicine.usedAt === null)
    .map(medicine => [
      html`<b>${medicine.name}</b>`,
      t(`medicines.kinds.${medicine.kind}`),
      getFieldValues(medicine, 'prescribedDose').join(t('children.alternativeSeparator')) ||
        t('diary.notRecorded'),
      medicine.expiry &&
        t('clinic.medicineExpiry', { date: formatExpiry(medicine.expiry, dateFormatter) }),
    ]);
  return rows.length > 0
    ? renderTable(['medicine', 'type', 'strength', 'status'], rows)
    : html`<p>${t('documents.report.noMedicines')}</p>`;
}

function renderTests({ testResults, dateFormatter }: ReportSource): Markup {
  const rows = groupTestResults(testResults)
    .flatMap(group => group.seriesList.flat())
    .map(result => [
      html`<b>${result.food}</b>`,
      formatTestName(result),
      dateFormatter.formatDate(result.date),
      formatTestResult(result),
      result.notes,
    ]);
  return renderTable(['food', 'test', 'date', 'result', 'notes'], rows);
}

/** The sections that describe the child as a whole, as opposed to the events of the period. */
export function renderProfileSections(source: ReportSource): Content {
  const questions = source.questions
    .filter(({ isAsked }) => !isAsked)
    .map(({ question }, index) => html`<p>${index + 1}. ${question}</p>`);
  return [
    questions.length > 0 && renderSection(t('clinic.questions.title'), questions),
    renderSection(t('documents.report.allergies'), renderAllergies(source)),
    renderSection(t('documents.report.medicines'), [renderWeight(source), renderMedicines(source)]),
    renderSection(t('clinic.tests.title'), [renderTests(source)]),
  ];
}
