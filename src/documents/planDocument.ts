import { t } from 'i18next';

import { sortBySeverity } from '@/domain/children/childProfile';
import { getPlanMedicines } from '@/domain/emergency/planMedicines';
import { getSectionIds } from '@/domain/emergency/planSections';
import { getCustomSteps } from '@/domain/emergency/planSteps';
import { getFieldValues } from '@/domain/records/fieldValues';
import {
  formatAllergyClass,
  formatDisputedText,
  formatMedicineDetails,
  type PlanSource,
} from '@/presenters/emergencyText';
import { formatAllergenNames } from '@/presenters/foodTranslation';
import { joinDetails } from '@/presenters/formatters';
import { formatExpiry } from '@/presenters/medicinesText';
import type { Contact } from '@/schemas/actionPlan';
import type { Allergy } from '@/schemas/allergy';
import type { PlanLanguage } from '@/schemas/languages';
import type { Medicine } from '@/schemas/medicine';
import type { PrintableDocument } from '@/services/emergency';

import { formatBilingualLabel, renderBilingual } from './bilingualText';
import {
  buildPages,
  renderFacts,
  renderHeader,
  renderLines,
  renderNotice,
  renderTypedText,
  type DocumentContext,
} from './documentLayout';
import { html, type Content, type Markup } from './markup';
import { renderPlanSection } from './planSections';
import { PLAN_STYLES } from './planStyles';

/** Up to this many allergies, medicines and contacts leave room for larger text and drawings. */
const MAX_LARGE_LAYOUT_RECORD_COUNT = 5;

export type PlanDocumentSource = DocumentContext &
  PlanSource & { medicines: Medicine[]; contacts: Contact[] };

/** Allergies of one kind and severity share a line, unless their notes differ. */
function groupAllergies(allergies: Allergy[]): [Allergy, ...Allergy[]][] {
  const groups = new Map<string, [Allergy, ...Allergy[]]>();
  for (const allergy of sortBySeverity(allergies)) {
    const key = formatAllergyClass(allergy, 'en') + allergy.notes;
    const group = groups.get(key);
    groups.set(key, group ? [...group, allergy] : [allergy]);
  }
  return [...groups.values()];
}

function renderAllergyGroup(group: [Allergy, ...Allergy[]], language: PlanLanguage): Markup {
  const [allergy] = group;
  const englishText = joinDetails(
    formatAllergenNames(group, 'en'),
    formatAllergyClass(allergy, 'en')
  );
  return html`<p class="allergens">
    <b>${formatAllergenNames(group, language)}</b> ·
    ${joinDetails(formatAllergyClass(allergy, language), allergy.notes)}
    ${language !== 'en' && html`<small lang="en">${englishText}</small>`}
  </p>`;
}

/** Includes expiry dates, because a printed page cannot show that a medicine has since expired. */
export function renderMedicines(source: PlanDocumentSource): Content {
  const { medicines, language, dateFormatter, now } = source;
  const expiryLabel = formatBilingualLabel('plan.document.expiry', language);
  const lines = getPlanMedicines(medicines, now).map(medicine => {
    const expiry =
      medicine.expiry && `${expiryLabel} ${formatExpiry(medicine.expiry, dateFormatter)}`;
    return html`<b>${medicine.name}</b> ·
      ${joinDetails(formatMedicineDetails(medicine, source), expiry)}`;
  });
  return renderLines(lines, formatBilingualLabel('plan.document.noMedicines', language));
}

export function renderContacts({ contacts, language }: PlanDocumentSource): Content {
  const lines = contacts.map(
    ({ name, role, phone }) =>
      html`${joinDetails(name, role)} · <b class="phone" dir="ltr">${phone}</b>`
  );
  return renderLines(lines, formatBilingualLabel('plan.document.noContacts', language));
}

/** Includes the contacts, so that the first page has every number however long the plan is. */
function renderSummary(source: PlanDocumentSource): Markup {
  const { profile, language } = source;
  const allergyLines = groupAllergies(profile.allergies).map(group =>
    renderAllergyGroup(group, language)
  );
  return renderFacts([
    [
      formatBilingualLabel('plan.avoidLabel', language),
      allergyLines.length > 0
        ? allergyLines
        : formatBilingualLabel('plan.document.noAllergies', language),
    ],
    [formatBilingualLabel('plan.document.medicines', language), renderMedicines(source)],
    [
      formatBilingualLabel('plan.document.contacts', language),
      html`<div class="contacts">${renderContacts(source)}</div>`,
    ],
  ]);
}

function renderSignatureBlock({
  plan,
  language: lng,
  dateFormatter: { formatDate },
  now,
}: PlanSource): Markup {
  const reviewDate = plan.reviewDate && formatDate(plan.reviewDate);
  const instructions = formatDisputedText(getFieldValues(plan, 'doctorInstructions'), lng);
  const date = formatDate(now.toISOString());
  return html`
    <div class="instructions">
      <b>${formatBilingualLabel('plan.doctorInstructions', lng)}</b>
      <p>${renderTypedText(instructions)}</p>
    </div>
    <div class="signatures">
      <p>${formatBilingualLabel('plan.document.reviewDate', lng)}: <b>${reviewDate}</b></p>
      <p>${formatBilingualLabel('plan.document.prescriber', lng)}: <b>${plan.prescriber}</b></p>
      <p class="signature">${formatBilingualLabel('plan.document.parentSignature', lng)}</p>
      <p class="signature">${formatBilingualLabel('plan.document.clinicianSignature', lng)}</p>
    </div>
    <footer>
      ${renderBilingual(t('plan.document.footer', { lng, date }), t('plan.document.footer', { date }))}
    </footer>
  `;
}

/** Letter is too short for it, and so is A4 with a second medicine, which takes up to three lines. */
function fitsLargeLayout(source: PlanDocumentSource): boolean {
  const { profile, plan, medicines, contacts } = source;
  return (
    profile.allergies.length + medicines.length + contacts.length <=
      MAX_LARGE_LAYOUT_RECORD_COUNT &&
    medicines.length <= 1 &&
    source.paperSize === 'A4' &&
    source.language === 'en' &&
    getSectionIds(source).length <= 2 &&
    getCustomSteps(plan).length === 0 &&
    plan.doctorInstructions === ''
  );
}

/** The last section stays with the signatures, so that no page holds signatures alone. */
export function renderPlan(source: PlanDocumentSource): Markup {
  const { language } = source;
  const sections = getSectionIds(source).map(id => renderPlanSection(source, id));
  return html`<div class="plan ${fitsLargeLayout(source) && 'large'}">
    ${renderHeader(formatBilingualLabel('plan.document.title', language), source, language)}
    ${source.hasUnreadableRecords && renderNotice(formatBilingualLabel('plan.document.unreadable', language))}
    ${renderSummary(source)} ${sections.slice(0, -1)}
    <div class="keep-together">${sections.at(-1)}${renderSignatureBlock(source)}</div>
  </div>`;
}

export function buildPlanDocument(source: PlanDocumentSource): PrintableDocument {
  const { language: lng, emergencyNumber: number } = source;
  return buildPages(renderPlan(source), source, {
    title: t('plan.document.title', { lng }),
    footerNote: t('plan.details.number', { lng, number }),
    styles: PLAN_STYLES,
    language: lng,
  });
}
