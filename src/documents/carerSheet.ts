import { t } from 'i18next';

import { buildPictureSvg } from '@/assets/pictures';
import { getAllergenPicture } from '@/assets/pictures/pictureLookup';
import { sortBySeverity } from '@/domain/children/childProfile';
import { getCarerRules } from '@/domain/handover/carerRules';
import { getFieldValues } from '@/domain/records/fieldValues';
import { formatToleratedForm } from '@/presenters/allergyText';
import {
  formatAllergyClass,
  formatDisputedText,
  formatHomeAddress,
} from '@/presenters/emergencyText';
import { formatAllergen, formatList, joinDetails } from '@/presenters/formatters';
import { formatHiddenNames, formatSuggestionWarning } from '@/presenters/handoverText';
import type { Allergy } from '@/schemas/allergy';
import type { OitPlan } from '@/schemas/oit';
import type { PrintableDocument } from '@/services/emergency';
import { lightPalette } from '@/styles/palettes';

import { buildPages, renderHeader, renderNotice, renderTypedText } from './documentLayout';
import { html, type Content, type Markup } from './markup';
import {
  renderContacts,
  renderMedicines,
  renderPlan,
  type PlanDocumentSource,
} from './planDocument';
import { PLAN_STYLES } from './planStyles';

/** The largest text with which a sheet of up to `maxLineCount` variable lines fits one page. */
const TEXT_SIZES = [
  { maxLineCount: 14, fontSize: 15.5 },
  { maxLineCount: 22, fontSize: 13.5 },
  { maxLineCount: 32, fontSize: 12 },
];
const MIN_FONT_SIZE = 11;
const COLUMN_LINE_LENGTH = 50;

const CARER_SHEET_STYLES = `
  .carer { break-after: page; }
  .carer h2 { margin: 0.8em 0 0.25em; border-bottom: 2px solid ${lightPalette.brand}; font-size: 1.2em; }
  .carer td { padding: 0.3em 8px 0.3em 0; vertical-align: middle; }
  .carer svg { flex: none; height: 2.2em; }
  .carer ul { padding-left: 1.2em; list-style: disc; }
  .food { display: flex; gap: 8px; align-items: center; }
  .food b { display: block; font-size: 1.15em; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 0 20px; }
  .reaction { margin-top: 0.9em; padding: 0.5em 10px; border: 3px solid ${lightPalette.emergency}; break-inside: avoid; }
  .reaction h3 { font-size: 1.15em; }
  .columns section:only-child { grid-column: span 2; }
  .compact td { padding-block: 0.15em; }
`;

export type CarerSheetSource = PlanDocumentSource & { oitPlans: OitPlan[] };

function renderSection(title: string, content: Content): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function renderAllergyRow(
  allergy: Allergy,
  nameCount: number,
  { dateFormatter }: CarerSheetSource
): Markup {
  const hiddenNames = formatHiddenNames(allergy, nameCount);
  const forms = formatList(
    allergy.toleratedForms.map(form => formatToleratedForm(form, allergy, dateFormatter))
  );
  return html`<tr>
    <td style="width: 38%">
      <div class="food">
        ${{ escapedHtml: buildPictureSvg(getAllergenPicture(allergy)) }}
        <p><b>${formatAllergen(allergy)}</b>${formatAllergyClass(allergy, 'en')}</p>
      </div>
    </td>
    <td>
      <p>${hiddenNames && t('handover.sheet.hiddenNames', { names: hiddenNames })}</p>
      <p><b>${forms && t('handover.sheet.tolerated', { forms })}</b></p>
      <p><i>${renderTypedText(allergy.notes)}</i></p>
    </td>
  </tr>`;
}

function renderOitPlan(oitPlan: OitPlan): Markup {
  const restHours = Math.max(...getFieldValues(oitPlan, 'restHours').map(hours => hours ?? 0));
  return renderSection(t('handover.sheet.oitTitle', { food: oitPlan.food }), [
    html`<p>${t('handover.sheet.oitDescription')}</p>`,
    restHours ? html`<p><b>${t('handover.sheet.oitRest', { count: restHours })}</b></p>` : null,
    renderTypedText(formatDisputedText(getFieldValues(oitPlan, 'clinicRules'))),
  ]);
}

function renderDetails(source: CarerSheetSource): Markup {
  const { profile, plan, oitPlans } = source;
  const { name } = profile.child;
  const { selfCareLevel } = getCarerRules(plan);
  const suggestionWarning = formatSuggestionWarning(plan.suggestedFoods, profile);
  const houseRules = t('handover.sheet.houseRules', { returnObjects: true }).map(
    rule => html`<li>${rule}</li>`
  );
  const sections = [
    renderSection(
      t('handover.sheet.houseRulesTitle'),
      html`<ul>
        ${houseRules}
      </ul>`
    ),
    plan.suggestedFoods &&
      renderSection(t('handover.fields.suggestedFoods'), [
        renderTypedText(plan.suggestedFoods),
        suggestionWarning && renderNotice(suggestionWarning),
      ]),
    oitPlans.filter(oitPlan => oitPlan.active).map(renderOitPlan),
    plan.carerNotes &&
      renderSection(t('handover.fields.carerNotes'), renderTypedText(plan.carerNotes)),
  ];
  return html`<div class="columns">${sections}</div>
    ${renderSection(t('plan.document.medicines'), [
      renderMedicines(source),
      source.medicines.length > 0 &&
        html`<p>${t(`handover.selfCareLevels.${selfCareLevel}.text`, { name })}</p>`,
    ])}`;
}

/** It names the child, because it ends a sheet that overflows, and WebKit prints no footer. */
function renderReactionAdvice(source: CarerSheetSource): Markup {
  const { profile, plan, emergencyNumber: number } = source;
  const address = formatHomeAddress(plan);
  return html`<div class="reaction">
    <h3>${t('handover.sheet.reactionTitle', { name: profile.child.name })}</h3>
    <p><b>${t('handover.sheet.reactionOrder', { number })}</b></p>
    <p>${address && t('handover.sheet.address', { address })}</p>
    ${renderContacts(source)}
  </div>`;
}

function getFontSize({ profile, plan, medicines, contacts, oitPlans }: CarerSheetSource): number {
  const activePlans = oitPlans.filter(oitPlan => oitPlan.active);
  const typedText = [
    plan.suggestedFoods,
    plan.carerNotes,
    ...activePlans.map(oitPlan => oitPlan.clinicRules),
    ...profile.allergies.map(allergy => allergy.notes),
  ].join('');
  const lineCount =
    3 * (profile.allergies.length + activePlans.length) +
    medicines.length +
    contacts.length +
    typedText.length / COLUMN_LINE_LENGTH;
  return TEXT_SIZES.find(size => lineCount <= size.maxLineCount)?.fontSize ?? MIN_FONT_SIZE;
}

/** The first page is about avoiding a reaction. The emergency plan follows it. */
export function buildCarerSheet(source: CarerSheetSource): PrintableDocument {
  const { profile, plan, emergencyNumber: number } = source;
  const title = t('handover.sheet.title');
  const numberText = t('plan.details.number', { number });
  const { mayContainRule } = getCarerRules(plan);
  const fontSize = getFontSize(source);
  const isCompact = fontSize === MIN_FONT_SIZE;
  const rows = sortBySeverity(profile.allergies).map(allergy =>
    renderAllergyRow(allergy, isCompact ? 4 : 6, source)
  );
  const sheet = html`<div class="carer ${isCompact && 'compact'}" style="font-size: ${fontSize}px">
    ${renderHeader(joinDetails(title, numberText), source)}
    ${source.hasUnreadableRecords && renderNotice(t('plan.document.unreadable'))}
    ${renderSection(
      t('handover.sheet.foodsTitle'),
      rows.length > 0
        ? html`<table>
            ${rows}
          </table>`
        : t('plan.document.noAllergies')
    )}
    ${rows.length > 0 && renderNotice(t(`handover.mayContainRules.${mayContainRule}.text`))}
    ${renderDetails(source)} ${renderReactionAdvice(source)}
  </div>`;

  return buildPages([sheet, renderPlan(source)], source, {
    title,
    footerNote: numberText,
    styles: PLAN_STYLES + CARER_SHEET_STYLES,
  });
}
