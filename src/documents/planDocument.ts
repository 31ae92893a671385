import { t } from 'i18next';

import { getPlanMedicines } from '@/domain/emergency/planMedicines';
import {
  formatMedicineDetails,
  formatPlanSection,
  formatPlanWarnings,
  type PlanSource,
  type StepText,
} from '@/presenters/emergencyText';
import { formatAllergen, joinDetails } from '@/presenters/formatters';
import { formatExpiry } from '@/presenters/medicinesText';
import type { Contact, StepListName } from '@/schemas/actionPlan';
import type { Allergy } from '@/schemas/allergy';
import type { Medicine } from '@/schemas/medicine';
import type { PrintableDocument } from '@/services/emergency';

import {
  buildDocument,
  renderFacts,
  renderLines,
  renderNotice,
  type DocumentContext,
} from './documentLayout';
import { html, type Markup } from './markup';

export type PlanDocumentSource = DocumentContext &
  PlanSource & { medicines: Medicine[]; contacts: Contact[]; hasUnreadableRecords: boolean };

function formatAllergy(allergy: Allergy): string {
  const name = formatAllergen(allergy);
  return allergy.confirmed ? name : t('documents.plan.unconfirmed', { name });
}

/** Includes the expiry date, because a printed plan cannot show that a medicine has since expired. */
function renderMedicine(medicine: Medicine, { dateFormatter, now }: PlanSource): Markup {
  const date = medicine.expiry && formatExpiry(medicine.expiry, dateFormatter);
  const details = joinDetails(
    formatMedicineDetails(medicine, now),
    date && t('documents.plan.expiry', { date })
  );
  return html`<b>${medicine.name}</b> · ${details}`;
}

function renderSummary(source: PlanDocumentSource): Markup {
  const { profile, medicines, now } = source;
  const allergens = profile.allergies.map(formatAllergy).join(', ') || t('allergies.none');
  const medicineLines = getPlanMedicines(medicines, now).map(medicine =>
    renderMedicine(medicine, source)
  );
  return renderFacts([
    [t('allergies.title'), html`<p class="allergens">${allergens}</p>`],
    [t('emergency.medicines.title'), renderLines(medicineLines, t('documents.plan.noMedicines'))],
  ]);
}

function renderStep({ title, details, note }: StepText): Markup {
  return html`<li>${title} ${renderLines(note ? [...details, note] : details)}</li>`;
}

function renderSection(source: PlanSource, listName: StepListName): Markup {
  const { title, signs, steps } = formatPlanSection(source, listName);
  return html`
    <section class="panel ${listName === 'severeSteps' && 'severe'}">
      <h2>${title}</h2>
      <div class="panel-body">
        <ul class="signs">
          ${signs.map(({ label, text }) => html`<li><b>${label}</b> ${text}</li>`)}
        </ul>
        <ol class="steps">
          ${steps.map(renderStep)}
        </ol>
      </div>
    </section>
  `;
}

function renderContacts(contacts: Contact[]): Markup {
  const lines = contacts.map(
    ({ name, role, phone }) => html`${joinDetails(name, role)} · <b>${phone}</b>`
  );
  return renderFacts([
    [t('emergency.contacts.title'), renderLines(lines, t('documents.plan.noContacts'))],
  ]);
}

function renderSignatures({ plan, dateFormatter: { formatDate }, now }: PlanSource): Markup {
  const reviewDate = plan.reviewDate && formatDate(plan.reviewDate);
  return html`
    <div class="closing">
      <div class="signatures">
        <p>${t('emergency.editor.reviewDate')}: <b>${reviewDate}</b></p>
        <p>${t('emergency.editor.prescriber')}: <b>${plan.prescriber}</b></p>
        <p class="signature">${t('documents.plan.parentSignature')}</p>
        <p class="signature">${t('documents.plan.clinicianSignature')}</p>
      </div>
      <footer>${t('documents.plan.footer', { date: formatDate(now.toISOString()) })}</footer>
    </div>
  `;
}

export function buildPlanDocument(source: PlanDocumentSource): PrintableDocument {
  const body = [
    source.hasUnreadableRecords && renderNotice(t('emergency.unreadable')),
    renderSummary(source),
    renderSection(source, 'severeSteps'),
    renderNotice(renderLines(formatPlanWarnings(source.plan.template))),
    renderSection(source, 'mildSteps'),
    renderContacts(source.contacts),
    renderSignatures(source),
  ];
  return buildDocument(t('documents.plan.title'), body, source);
}
